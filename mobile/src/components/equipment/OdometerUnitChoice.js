import { EQUIPMENT_CHOICES } from "@tih/rules";
import { useState } from "react";
import { useUnitEquipment } from "../../hooks/useEquipment.js";
import { ChoiceField } from "../form/ChoiceField.js";

/** `[odometerUnit, choose]`: what this unit's odometer is known to read in, until the driver says. */
export function useOdometerUnit(unit) {
  const { equipment } = useUnitEquipment(unit);
  const [chosen, setChosen] = useState({});
  const choose = (odometerUnit) => setChosen({ ...chosen, [unit.id]: odometerUnit });
  return [chosen[unit?.id] ?? equipment?.odometerUnit ?? "km", choose];
}

/**
 * Asks beside the first reading of a unit, which is typed before its equipment is asked for. After
 * that the equipment says, and nothing is shown.
 */
export function OdometerUnitChoice({ unit, value, onChange }) {
  const { equipment } = useUnitEquipment(unit);
  if (!unit || equipment) return null;
  return (
    <ChoiceField
      label="The odometer reads in"
      choices={EQUIPMENT_CHOICES.odometerUnit}
      value={value}
      onChange={onChange}
    />
  );
}
