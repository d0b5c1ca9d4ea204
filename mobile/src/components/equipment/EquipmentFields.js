import { EQUIPMENT_CHOICES, EQUIPMENT_LABELS, EQUIPMENT_RANGE } from "@tih/rules";
import { ChoiceField } from "../form/ChoiceField.js";
import { AxlesField } from "./AxlesField.js";

/** A field for each of `parts` of the equipment of a unit of this type. */
export function EquipmentFields({ type, parts, value: equipment, onChange }) {
  const range = EQUIPMENT_RANGE[type];
  return parts.map((part) => {
    const field = {
      label: EQUIPMENT_LABELS[part],
      value: equipment[part],
      onChange: (value) => onChange({ ...equipment, [part]: value }),
    };
    if (part === "axles") return <AxlesField key={part} {...field} least={range.leastAxles} />;
    if (part === "lift") {
      return (
        <ChoiceField
          key={part}
          label={field.label}
          choices={{ fitted: "Fitted", none: "None" }}
          value={equipment.lift ? "fitted" : "none"}
          onChange={(choice) => field.onChange(choice === "fitted")}
        />
      );
    }
    const choices = Object.entries(EQUIPMENT_CHOICES[part]).filter(
      ([choice]) => range[part]?.includes(choice) ?? true,
    );
    return <ChoiceField key={part} {...field} choices={Object.fromEntries(choices)} />;
  });
}
