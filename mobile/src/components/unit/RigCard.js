import { useNavigation } from "@react-navigation/native";
import { isPowerUnit, isTrailer, unitName } from "@tih/rules";
import { Fragment } from "react";
import { useRig, useStandings, useVehicles } from "../../hooks/useUnits.js";
import { useValidReports } from "../../hooks/useInspections.js";
import { useReportsToTakeOver } from "../../hooks/useTakeOver.js";
import { Button } from "../ui/Button.js";
import { Card, Divider } from "../ui/Card.js";
import { Fill, Row } from "../ui/Row.js";
import { Text } from "../ui/Text.js";
import { ChangeVehicleButton, DropButton, HookButton, SwapButton } from "./HookButton.js";
import { TakeOverButton } from "./TakeOverButton.js";
import { UnitStatus } from "./UnitStatus.js";

/** The units in use. With `canInspect`, a trailer without a report offers its own inspection. */
export function RigCard({ canInspect }) {
  const navigation = useNavigation();
  const { power, assigned, trailers, units, hook, drop, swap, pick } = useRig();
  const standings = useStandings(units);
  const validReportFor = useValidReports();
  const offerFor = useReportsToTakeOver();
  const hasOthers = useVehicles().some((unit) => isPowerUnit(unit) && unit.id !== power?.id);
  const changeVehicle = hasOthers && <ChangeVehicleButton power={power} onPick={pick} />;
  // Behind a truck that needs an inspection too, one walk-around does for both.
  const isTrailersTurn = canInspect && power && Boolean(validReportFor(power));
  const inspect = (trailer) => navigation.navigate("StartInspection", { unit: trailer });

  function swapFor(old, trailer) {
    swap(old, trailer);
    if (isTrailersTurn && !validReportFor(trailer) && !offerFor(trailer)) inspect(trailer);
  }

  return (
    <Card>
      {power ? (
        <UnitStatus standing={standings[0]} actions={changeVehicle}>
          {canInspect && <TakeOverButton unit={power} />}
        </UnitStatus>
      ) : (
        <Row>
          <Fill>
            <Text variant="heading">No vehicle yet</Text>
          </Fill>
          {changeVehicle}
        </Row>
      )}
      {assigned && assigned.id !== power?.id && (
        <Text variant="label">Assigned to you: {unitName(assigned)}</Text>
      )}
      {standings
        .filter(({ unit }) => isTrailer(unit))
        .map(({ unit: trailer, ...standing }) => (
          <Fragment key={trailer.id}>
            <Divider />
            <UnitStatus
              standing={{ unit: trailer, ...standing }}
              actions={
                <>
                  <SwapButton
                    trailer={trailer}
                    trailers={trailers}
                    onPick={(next) => swapFor(trailer, next)}
                  />
                  <DropButton trailer={trailer} onPress={() => drop(trailer)} />
                </>
              }
            >
              {canInspect && <TakeOverButton unit={trailer} />}
              {canInspect && standing.minutesLeft === 0 && (
                <Button
                  label="Inspect this trailer"
                  aria-label={`Inspect this trailer: ${unitName(trailer)}`}
                  look="outline"
                  onPress={() => inspect(trailer)}
                />
              )}
            </UnitStatus>
          </Fragment>
        ))}
      <HookButton trailers={trailers} onHook={hook} />
    </Card>
  );
}
