import { useNavigation } from "@react-navigation/native";
import { latestFor, unitName } from "@tih/rules";
import { Fragment } from "react";
import { useInspections } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig } from "../../hooks/useUnits.js";
import { Button } from "../ui/Button.js";
import { Card, Divider } from "../ui/Card.js";
import { Badge } from "../ui/Badge.js";
import { Text } from "../ui/Text.js";
import { DropButton, HookButton } from "./HookButton.js";
import { UnitStatus } from "./UnitStatus.js";

/** The units in use. With `canInspect`, a trailer without a report offers its own inspection. */
export function RigCard({ canInspect }) {
  const navigation = useNavigation();
  const { power, assigned, trailers, hook, drop } = useRig();
  const inspections = useInspections();
  const openDefects = useOpenDefects();
  const status = (unit) => ({ unit, openDefects, report: latestFor(inspections, unit.id) });
  return (
    <Card>
      {power ? (
        <UnitStatus {...status(power)} />
      ) : (
        <>
          <Text variant="heading">No vehicle yet</Text>
          <Badge tone="caution" icon="alert-circle" label="Inspection required" />
        </>
      )}
      {assigned && assigned.id !== power?.id && (
        <Text variant="label">Assigned to you: {unitName(assigned)}</Text>
      )}
      {trailers.map((trailer) => (
        <Fragment key={trailer.id}>
          <Divider />
          <UnitStatus
            {...status(trailer)}
            action={<DropButton name={unitName(trailer)} onPress={() => drop(trailer)} />}
            inspectButton={
              canInspect && (
                <Button
                  label="Inspect this trailer"
                  aria-label={`Inspect this trailer: ${unitName(trailer)}`}
                  look="outline"
                  onPress={() => navigation.navigate("StartInspection", { trailer })}
                />
              )
            }
          />
        </Fragment>
      ))}
      <HookButton trailers={trailers} onHook={hook} />
    </Card>
  );
}
