import {
  formatDistance,
  isTrailer,
  KIND_LABELS,
  LIMITS,
  odometerDoubt,
  odometerReadings,
  unitName,
} from "@tih/rules";
import { useEffect, useState } from "react";
import {
  OdometerUnitChoice,
  useOdometerUnit,
} from "../../components/equipment/OdometerUnitChoice.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { FormField } from "../../components/form/FormField.js";
import { OnDutyPrompt } from "../../components/hours/OnDutyPrompt.js";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet.js";
import { Sheet } from "../../components/sheet/Sheet.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { ErrorNotice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { NoVehicles } from "../../components/unit/NoVehicles.js";
import { PlaceField } from "../../components/unit/PlaceField.js";
import { TrailersCard, VehicleField } from "../../components/unit/UnitsFields.js";
import { useDraft, useDraftActions, useDraftLifecycle } from "../../hooks/useDraft.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useStartForm } from "../../hooks/useStartForm.js";
import { useSync } from "../../hooks/useSync.js";
import { useRig, useVehicles } from "../../hooks/useUnits.js";

/** A trailer can be inspected for someone else to pull. */
function HookQuestion({ trailer, onAnswer, onClose }) {
  const { trailers, hook } = useRig();
  const isFull = trailers.length >= LIMITS.trailers;
  function hookIt() {
    hook(trailer);
    onAnswer();
  }
  return (
    <Sheet title={`Are you hooking ${unitName(trailer)}?`} onClose={onClose}>
      <Button
        label="Yes, I am pulling it"
        detail={isFull && "Drop a trailer first"}
        icon="link"
        look="outline"
        disabled={isFull}
        onPress={hookIt}
      />
      <Button label="No, it stays here" icon="location" look="outline" onPress={onAnswer} />
    </Sheet>
  );
}

/** With `params.unit` it starts from that unit; with `params.amend` it changes the draft's details. */
export function StartInspectionScreen({ navigation, route: { params } }) {
  const { refresh } = useSync();
  const rig = useRig();
  const vehicles = useVehicles();
  const inspections = useInspections();
  const { startInspection } = useDraftLifecycle();
  const actions = useDraftActions("inspection");
  const amended = useDraft("inspection", (draft) => (params?.amend ? draft : undefined));
  const [picked, setPicked] = useState(params?.unit);
  // Details that wait for an answer: to a `doubt` of the odometer, or else to whether it is hooked.
  const [asking, setAsking] = useState(null);

  // Another driver may have reported a defect since the last download.
  useEffect(() => void refresh(), [refresh]);

  const vehicle = amended?.units[0] ?? picked ?? rig.nextPower;
  const hasOdometer = !vehicle || !isTrailer(vehicle);
  const [chosenUnit, chooseOdometerUnit] = useOdometerUnit(vehicle);
  const odometerUnit = amended ? (amended.odometerUnit ?? "km") : chosenUnit;
  const standsInYard =
    !amended && !hasOdometer && !rig.trailers.some(({ id }) => id === vehicle.id);
  const units = vehicle ? [vehicle, ...(hasOdometer ? rig.trailers : [])] : [];
  const readings = vehicle
    ? odometerReadings(inspections, vehicles.find(({ id }) => id === vehicle.id) ?? vehicle)
    : [];

  function begin(details) {
    setAsking(null);
    if (amended) {
      actions.set(details);
      navigation.goBack();
    } else {
      startInspection({ units, ...details });
      navigation.replace("Checklist");
    }
  }

  const values = amended && {
    kind: amended.kind,
    location: amended.location,
    odometerKm: hasOdometer
      ? formatDistance(amended.odometerKm, odometerUnit).replace(/\D/g, "")
      : "",
  };
  const form = useStartForm({ unit: vehicle, hasOdometer, odometerUnit, values }, (typed) => {
    const details = hasOdometer ? { ...typed, odometerUnit } : typed;
    const doubt =
      hasOdometer && odometerDoubt(details.odometerKm, readings, Date.now(), odometerUnit);
    if (doubt || standsInYard) setAsking({ doubt, details });
    else begin(details);
  });

  if (!vehicle && vehicles.length === 0) {
    return (
      <Screen title="Start Inspection">
        <NoVehicles />
      </Screen>
    );
  }

  return (
    <Screen
      title={amended ? unitName(vehicle) : "Start Inspection"}
      detail={!amended && units.length > 1 && units.map(unitName).join(" + ")}
      footer={
        <Button
          label={amended ? "Save" : vehicle ? "Begin walk-around" : "Choose a vehicle first"}
          disabled={!vehicle}
          style={{ minHeight: 64 }}
          onPress={form.submit}
        />
      }
    >
      {!amended && <OnDutyPrompt />}
      <Card>
        {!amended && <VehicleField vehicle={vehicle} onPick={setPicked} />}
        {hasOdometer && (
          <FormField
            form={form}
            name="odometerKm"
            label={`Odometer (${odometerUnit})`}
            hint={readings[0] && `Last reading: ${formatDistance(readings[0].km, odometerUnit)}`}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={vehicle && form.submit}
          />
        )}
        {hasOdometer && !amended && (
          <OdometerUnitChoice unit={vehicle} value={odometerUnit} onChange={chooseOdometerUnit} />
        )}
        <PlaceField form={form} />
        <FormField
          form={form}
          name="kind"
          as={ChoiceField}
          label="Inspection"
          choices={KIND_LABELS}
        />
        <ErrorNotice error={form.error} />
      </Card>
      {!amended && hasOdometer && <TrailersCard />}
      {asking?.doubt && (
        <ConfirmSheet
          title="Check the odometer"
          text={asking.doubt}
          cancelLabel="Change it"
          confirmLabel="It is right"
          onConfirm={() => begin(asking.details)}
          onClose={() => setAsking(null)}
        />
      )}
      {asking && !asking.doubt && (
        <HookQuestion
          trailer={vehicle}
          onAnswer={() => begin(asking.details)}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
