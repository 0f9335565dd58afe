import { useController } from "react-hook-form";
import Labelled from "./Labelled";
import WhenPicker from "./WhenPicker";

/** A day as `YYYY-MM-DD`, or with `mode="time"` a time as `HH:mm`. `min` and `max` are days. */
const WhenField = ({ form, name, label, hint, mode = "date", min, max }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <WhenPicker
        label={label}
        mode={mode}
        min={min}
        max={max}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
};

export default WhenField;
