import { can, fleetChangeSchema } from "@tih/rules";
import { useState } from "react";
import { FormSheet } from "../../components/sheet/FormSheet.js";
import { FormField } from "../../components/form/FormField.js";
import { Button } from "../../components/ui/Button.js";
import { Card, LabelValue } from "../../components/ui/Card.js";
import { useFleet } from "../../hooks/admin/useFleet.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";

function DispatchSheet({ dispatchPhone, onSave, onClose }) {
  const form = useSchemaForm(fleetChangeSchema, { dispatchPhone }, async (fields) => {
    await onSave(fields);
    onClose();
  });
  return (
    <FormSheet title="Dispatch" form={form} error={form.error} onClose={onClose}>
      <FormField
        form={form}
        name="dispatchPhone"
        label="Dispatch number"
        hint="Drivers get a button that calls it when they record a defect."
        inputMode="tel"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function FleetCard() {
  const { user } = useSession();
  const { fleet, save } = useFleet();
  const [editing, setEditing] = useState(false);
  return (
    <Card title="Fleet">
      <LabelValue label="Operator" value={fleet.name} />
      <LabelValue label="Time zone" value={fleet.timezone} />
      <LabelValue label="Dispatch number" value={fleet.dispatchPhone ?? "Not set"} />
      {can(user, "changeSettings") && (
        <Button
          label="Set dispatch number"
          icon="call-outline"
          look="outline"
          onPress={() => setEditing(true)}
        />
      )}
      {editing && (
        <DispatchSheet
          dispatchPhone={fleet.dispatchPhone ?? ""}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
