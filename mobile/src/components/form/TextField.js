import { TextInput } from "react-native";
import { useColors } from "../../styles/theme.js";
import { Field, useInputStyles } from "./Field.js";

export function Input({ error, style, ...props }) {
  const styles = useInputStyles();
  return (
    <TextInput
      aria-invalid={Boolean(error)}
      // iOS brings a multiline field out from under the keyboard only if it does not scroll itself.
      scrollEnabled={props.multiline ? false : undefined}
      placeholderTextColor={useColors().muted}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.tall,
        error && styles.wrong,
        style,
      ]}
      {...props}
    />
  );
}

export const TextField = ({ label, hint, error, value, onChange, ...input }) => (
  <Field label={label} hint={hint} error={error}>
    <Input
      aria-label={label}
      error={error}
      value={value ?? ""}
      onChangeText={onChange}
      {...input}
    />
  </Field>
);
