import { useState } from "react";
import { useUnitEquipment } from "../../hooks/useEquipment.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";
import { EquipmentSheet } from "./EquipmentSheet.js";
import { EquipmentView } from "./EquipmentView.js";

function sourceOf({ equipment, byAdmin }) {
  if (!equipment) return "Not set. The first driver to inspect this unit will be asked.";
  return byAdmin
    ? "Set by an admin. Drivers cannot change it."
    : "Answered by a driver. Drivers can change it until an admin saves it.";
}

/** What a unit is fitted with, on the admin's page for it. */
export function EquipmentCard({ vehicle }) {
  const stored = useUnitEquipment(vehicle);
  const { equipment } = stored;
  const [editing, setEditing] = useState(false);
  return (
    <Card title="Equipment">
      {equipment && <EquipmentView unit={{ ...vehicle, equipment }} />}
      <Text variant="detail">{sourceOf(stored)}</Text>
      <Button
        label={equipment ? "Change equipment" : "Set equipment"}
        icon="construct-outline"
        look="outline"
        onPress={() => setEditing(true)}
      />
      {editing && <EquipmentSheet unit={vehicle} onClose={() => setEditing(false)} />}
    </Card>
  );
}
