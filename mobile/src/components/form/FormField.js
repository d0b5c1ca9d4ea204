import { useController } from "react-hook-form";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { TextField } from "./TextField.js";

/** Binds a field component (`as`) to the value `name` of a form made by `useSchemaForm`. */
export function FormField({ form, name, as: Component = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const isText = Component === TextField;
  const enterSaves = useHasSidebar() && isText && !props.multiline;
  return (
    <Component
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      // With its ref, the form moves to a text field that is wrong.
      {...(isText && { ref: field.ref })}
      {...(enterSaves && { onSubmitEditing: form.submit })}
      {...props}
    />
  );
}
