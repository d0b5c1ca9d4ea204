import { DateTimeInput } from "../../device/index.js";
import { Field, useInputStyles } from "./Field.js";

/** Wall-clock text: "YYYY-MM-DD" in mode "date", "HH:mm" in mode "time". */
export function DateTimeField({ label, hint, error, mode, value, onChange }) {
  const styles = useInputStyles();
  const style = [styles.box, styles.text, { paddingVertical: 15 }, error && styles.wrong];
  return (
    <Field label={label} hint={hint} error={error}>
      <DateTimeInput label={label} mode={mode} value={value} onChange={onChange} style={style} />
    </Field>
  );
}
