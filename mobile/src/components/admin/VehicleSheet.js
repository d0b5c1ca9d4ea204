import { capitalize, newVehicleSchema, UNIT_TYPES } from "@tih/rules";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { JurisdictionField } from "../form/PickerField.js";
import { FormSheet } from "../sheet/FormSheet.js";

const NEW_VEHICLE = { type: "truck", unitNumber: "", plate: "", jurisdiction: "ON", vin: "" };
export const TYPE_LABELS = Object.fromEntries(UNIT_TYPES.map((type) => [type, capitalize(type)]));
const CODE = { autoCapitalize: "characters", autoComplete: "off", autoCorrect: false };

export function VehicleSheet({ title, vehicle = NEW_VEHICLE, onSave, onClose }) {
  const form = useSchemaForm(newVehicleSchema, vehicle, async (fields, changes) => {
    await onSave(fields, changes);
    onClose();
  });
  return (
    <FormSheet title={title} form={form} error={form.error} onClose={onClose}>
      <FormField form={form} as={ChoiceField} name="type" label="Type" choices={TYPE_LABELS} />
      <FormField form={form} name="unitNumber" label="Unit number" {...CODE} />
      <FormField form={form} name="plate" label="Plate" {...CODE} />
      <FormField form={form} as={JurisdictionField} name="jurisdiction" />
      <FormField
        form={form}
        name="vin"
        label="VIN"
        hint="For an older or home-built trailer, its serial number."
        onSubmitEditing={form.submit}
        {...CODE}
      />
    </FormSheet>
  );
}
