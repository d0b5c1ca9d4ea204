import { ACCESS_LABELS } from "@tih/rules";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";

export const AccessField = ({ form }) => (
  <FormField
    form={form}
    as={ChoiceField}
    name="access"
    label="Access"
    hint="Shop access is for a mechanic: defects, vehicles and inspections, with no drivers' licences, hours, audit reports or settings."
    choices={ACCESS_LABELS}
  />
);
