import { defectsOn, isTrailer, LIMITS } from "@tih/rules";
import { Fragment, useState } from "react";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig } from "../../hooks/useUnits.js";
import { OpenDefectLines } from "../defect/OpenDefectLines.js";
import { PickerButton } from "../form/PickerField.js";
import { Card } from "../ui/Card.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { DropButton, HookButton } from "./HookButton.js";
import { TakeOverButton } from "./TakeOverButton.js";
import { UnitSheet, useUnitOption } from "./UnitSheet.js";

const OpenOn = ({ unit }) => (
  <OpenDefectLines noted defects={defectsOn(useOpenDefects(), [unit])} />
);

/** The vehicle of a new inspection. */
export function VehicleField({ vehicle, onPick }) {
  const { trailers } = useRig();
  const unitOption = useUnitOption();
  const [picking, setPicking] = useState(false);
  const trailerOnly = vehicle && isTrailer(vehicle);
  const hasRoom = !trailerOnly || trailers.length < LIMITS.trailers;
  return (
    <>
      <PickerButton
        label="Vehicle"
        hint={trailerOnly && "A trailer's own inspection has only the items that apply to it."}
        option={vehicle && unitOption(vehicle)}
        onPress={() => setPicking(true)}
      />
      {picking && <UnitSheet title="Vehicle" onPick={onPick} onClose={() => setPicking(false)} />}
      {vehicle && <OpenOn unit={vehicle} />}
      {vehicle && hasRoom && <TakeOverButton unit={vehicle} />}
    </>
  );
}

/** The trailers that a truck's or a bus's inspection takes in. */
export function TrailersCard() {
  const { trailers, hook, drop } = useRig();
  const unitOption = useUnitOption();
  return (
    <Card>
      {trailers.map((trailer) => {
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
            <OpenOn unit={trailer} />
          </Fragment>
        );
      })}
      <HookButton trailers={trailers} onHook={hook} />
    </Card>
  );
}
