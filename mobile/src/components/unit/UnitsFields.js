import { defectsOn, isTrailer, LIMITS } from "@tih/rules";
import { Fragment, useState } from "react";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig } from "../../hooks/useUnits.js";
import { OpenDefectLines } from "../defect/OpenDefectLines.js";
import { PickerButton } from "../form/PickerField.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DropButton, HookButton } from "./HookButton.js";
import { TakeOverButton } from "./TakeOverButton.js";
import { UnitSheet, useUnitOption } from "./UnitSheet.js";

/** The vehicle of a new inspection and, behind a truck or bus, the trailers that are hooked. */
export function UnitsFields({ vehicle, onPick }) {
  const { trailers, hook, drop } = useRig();
  const unitOption = useUnitOption();
  const openDefects = useOpenDefects();
  const [picking, setPicking] = useState(false);
  const trailerOnly = vehicle && isTrailer(vehicle);
  const hasRoom = !trailerOnly || trailers.length < LIMITS.trailers;
  const defectLines = (unit) => <OpenDefectLines noted defects={defectsOn(openDefects, [unit])} />;
  return (
    <>
      <PickerButton
        label="Vehicle"
        hint={trailerOnly && "A trailer's own inspection has only the items that apply to it."}
        option={vehicle && unitOption(vehicle)}
        onPress={() => setPicking(true)}
      />
      {picking && <UnitSheet title="Vehicle" onPick={onPick} onClose={() => setPicking(false)} />}
      {vehicle && defectLines(vehicle)}
      {vehicle && hasRoom && <TakeOverButton unit={vehicle} />}
      {!trailerOnly &&
        trailers.map((trailer) => {
          const { title, detail, badges } = unitOption(trailer);
          return (
            <Fragment key={trailer.id}>
              <Row>
                <Fill>
                  <Text variant="strong">{title}</Text>
                  <Text variant="detail">{detail}</Text>
                  {badges}
                </Fill>
                <DropButton trailer={trailer} onPress={() => drop(trailer)} />
              </Row>
              {defectLines(trailer)}
            </Fragment>
          );
        })}
      {!trailerOnly && <HookButton trailers={trailers} onHook={hook} />}
    </>
  );
}
