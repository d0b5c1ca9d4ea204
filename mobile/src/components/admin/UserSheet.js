import {
  ACCESS_LABELS,
  can,
  CYCLE_NAMES,
  LOG_MODE_LABELS,
  newUserSchema,
  NOT_AN_ELD,
  unitName,
  unitPlate,
} from "@tih/rules";
import { useAssignableVehicles } from "../../hooks/admin/useFleetVehicles.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { ChoiceField } from "../form/ChoiceField.js";
import { FormField } from "../form/FormField.js";
import { PickerField } from "../form/PickerField.js";
import { WhenChangesCount } from "../hours/WhenChangesCount.js";
import { FormSheet } from "../sheet/FormSheet.js";

const NO_VEHICLE = { key: "", title: "None", detail: "The unit that the driver last inspected" };

function AssignedVehicleField({ value, onChange, ...field }) {
  const options = useAssignableVehicles().map((vehicle) => ({
    key: vehicle.id,
    title: unitName(vehicle),
    detail: unitPlate(vehicle),
  }));
  return (
    <PickerField
      label="Assigned vehicle"
      options={[NO_VEHICLE, ...options]}
      value={value ?? NO_VEHICLE.key}
      onChange={(id) => onChange(id || null)}
      {...field}
    />
  );
}

const DrivingFields = ({ form, user }) => (
  <>
    <FormField
      form={form}
      name="licenceNumber"
      label="Licence number"
      autoCapitalize="characters"
      autoCorrect={false}
    />
    <FormField form={form} name="homeTerminal" label="Home terminal" />
    <FormField
      form={form}
      as={ChoiceField}
      name="logMode"
      label="Log mode"
      hint={`${NOT_AN_ELD} Where the law requires one, this logbook does not replace it.`}
      choices={LOG_MODE_LABELS}
    />
    <FormField form={form} as={ChoiceField} name="cycle" label="Cycle" choices={CYCLE_NAMES} />
    {user.id && <WhenChangesCount form={form} user={user} />}
    <FormField form={form} as={AssignedVehicleField} name="assignedVehicleId" />
  </>
);

const AccessField = ({ form }) => (
  <FormField
    form={form}
    as={ChoiceField}
    name="access"
    label="Access"
    hint="Shop access is for a mechanic: defects, vehicles and inspections, with no drivers' licences, hours, audit reports or settings."
    choices={ACCESS_LABELS}
  />
);

const BLANK = {
  name: "",
  email: "",
  role: "driver",
  access: "full",
  licenceNumber: null,
  homeTerminal: "",
  logMode: "logbook",
  cycle: "c1_70_7",
  assignedVehicleId: null,
};

// No more than these, so that a refusal which names another field is still shown.
const formValues = (user) =>
  Object.fromEntries(Object.entries(BLANK).map(([name, blank]) => [name, user[name] ?? blank]));

/** Adds or edits a user. A new `user` has only a role. */
export function UserSheet({ title, user, onSave, onClose }) {
  const form = useSchemaForm(newUserSchema, formValues(user), async (fields, changes) => {
    await onSave(fields, changes);
    onClose();
  });
  return (
    <FormSheet title={title} form={form} error={form.error} onClose={onClose}>
      <FormField form={form} name="name" label="Name" autoCapitalize="words" autoComplete="off" />
      <FormField
        form={form}
        name="email"
        label="E-mail"
        hint="Used to sign in. No mail is sent."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {can(user, "drive") ? <DrivingFields form={form} user={user} /> : <AccessField form={form} />}
    </FormSheet>
  );
}
