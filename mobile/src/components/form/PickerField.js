import { JURISDICTIONS } from "@tih/rules";
import { useState } from "react";
import { SearchSheet } from "../sheet/SearchSheet.js";
import { Icon } from "../ui/Icon.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { Touch } from "../ui/Touch.js";
import { Field, useInputStyles } from "./Field.js";

/** Looks like an input, and opens something. `option` is `{title, detail?, badges?, badgeText?}` or absent. */
export function PickerButton({ label, hint, error, option, placeholder = "Choose", onPress }) {
  const styles = useInputStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <Touch
        aria-label={[`${label}:`, option?.title ?? placeholder, option?.detail, option?.badgeText]
          .filter(Boolean)
          .join(" ")}
        onPress={onPress}
        style={[styles.box, { justifyContent: "center" }, error && styles.wrong]}
      >
        <Row>
          <Fill>
            <Text variant={option ? "strong" : "body"}>{option?.title ?? placeholder}</Text>
            {option?.detail ? <Text variant="detail">{option.detail}</Text> : null}
            {option?.badges}
          </Fill>
          <Icon name="chevron-down" />
        </Row>
      </Touch>
    </Field>
  );
}

/** One of many, from a searchable sheet. `value` is the `key` of one of `options`. */
export function PickerField({ options, value, onChange, ...button }) {
  const [open, setOpen] = useState(false);
  const pick = (option) => {
    setOpen(false);
    onChange(option.key);
  };
  return (
    <>
      <PickerButton
        option={options.find((option) => option.key === value)}
        onPress={() => setOpen(true)}
        {...button}
      />
      {open && (
        <SearchSheet
          title={button.label}
          options={options}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const JURISDICTION_OPTIONS = Object.entries(JURISDICTIONS).map(([key, title]) => ({
  key,
  title,
  keywords: key,
}));

export const JurisdictionField = (props) => (
  <PickerField label="Plate's province or state" options={JURISDICTION_OPTIONS} {...props} />
);
