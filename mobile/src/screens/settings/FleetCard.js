import { can, fleetChangeSchema } from "@tih/rules";
import { useState } from "react";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet.js";
import { FormSheet } from "../../components/sheet/FormSheet.js";
import { FormField } from "../../components/form/FormField.js";
import { Button } from "../../components/ui/Button.js";
import { Card, Divider, LabelValue } from "../../components/ui/Card.js";
import { Text } from "../../components/ui/Text.js";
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

const HAND_OVER =
  "A driver who picks a unit sees its current report, with the inspector's name, signature and photos, and may sign it instead of inspecting again.";

function HandOverSetting({ isOn, onSave }) {
  const [asking, setAsking] = useState(false);
  const turn = `Turn ${isOn ? "off" : "on"}`;
  return (
    <>
      <Divider />
      <LabelValue label="Hand-over of inspected units" value={isOn ? "On" : "Off"} />
      <Text variant="detail">{HAND_OVER}</Text>
      <Button
        label={`${turn} hand-over`}
        icon="swap-horizontal"
        look="outline"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`${turn} hand-over?`}
          text={
            isOn
              ? "Drivers keep the reports that they have already taken over."
              : "Every driver's phone will hold each unit's current report."
          }
          confirmLabel={turn}
          onConfirm={() => onSave({ handOver: !isOn })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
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
      {can(user, "changeSettings") && <HandOverSetting isOn={fleet.handOver} onSave={save} />}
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
