import { unitName } from "@tih/rules";
import { useState } from "react";
import { useRig } from "../../hooks/useUnits.js";
import { PickerButton } from "../form/PickerField.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DropButton, HookButton } from "./HookButton.js";
import { UnitSheet, useUnitOption } from "./UnitSheet.js";

/** The vehicle of a new inspection and, behind a truck or bus, the trailers that are hooked. */
export function UnitsFields({ vehicle, onPick }) {
  const { trailers, hook, drop } = useRig();
  const unitOption = useUnitOption();
  const [picking, setPicking] = useState(false);
  const trailerOnly = vehicle?.type === "trailer";
  return (
    <>
      <PickerButton
        label="Vehicle"
        hint={trailerOnly && "A trailer's own inspection has only the items that apply to it."}
        option={vehicle && unitOption(vehicle)}
        onPress={() => setPicking(true)}
      />
      {picking && <UnitSheet onPick={onPick} onClose={() => setPicking(false)} />}
      {!trailerOnly &&
        trailers.map((trailer) => {
          const { title, detail, badges } = unitOption(trailer);
          return (
            <Row key={trailer.id}>
              <Fill>
                <Text variant="strong">{title}</Text>
                <Text variant="detail">{detail}</Text>
                {badges}
              </Fill>
              <DropButton name={unitName(trailer)} onPress={() => drop(trailer)} />
            </Row>
          );
        })}
      {!trailerOnly && <HookButton trailers={trailers} onHook={hook} />}
    </>
  );
}
