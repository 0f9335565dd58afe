import { useController } from "react-hook-form";
import Chips from "./Chips";
import Labelled from "./Labelled";

const ChoiceField = ({ form, name, label, hint, options }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Chips wraps label={label} options={options} value={field.value} onChange={field.onChange} />
    </Labelled>
  );
};

export default ChoiceField;
