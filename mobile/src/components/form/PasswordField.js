import { useState } from "react";
import { IconButton } from "../ui/Button.js";
import { Row } from "../ui/Row.js";
import { Field } from "./Field.js";
import { Input } from "./TextField.js";

export function PasswordField({ label, hint, error, onChange, ...input }) {
  const [shown, setShown] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row style={{ columnGap: 0 }}>
        <Input
          aria-label={label}
          error={error}
          secureTextEntry={!shown}
          autoCapitalize="none"
          autoCorrect={false}
          style={{ flex: 1, minWidth: 0 }}
          onChangeText={onChange}
          {...input}
        />
        <IconButton
          icon={shown ? "eye-off" : "eye"}
          label={shown ? "Hide what I type" : "Show what I type"}
          onPress={() => setShown(!shown)}
        />
      </Row>
    </Field>
  );
}
