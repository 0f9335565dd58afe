import { useController } from "react-hook-form";
import Labelled from "./Labelled";
import TextBox from "./TextBox";

const TextField = ({ form, name, label, hint, ...rest }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        label={label}
        value={field.value ?? ""}
        isInvalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...rest}
      />
    </Labelled>
  );
};

export default TextField;
