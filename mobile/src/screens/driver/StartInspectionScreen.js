import {
  defectsOn,
  formatKm,
  isTrailerOnly,
  KIND_LABELS,
  LIMITS,
  odometerDoubt,
  odometerReadings,
  startFormSchema,
  unitName,
} from "@tih/rules";
import { useEffect, useState } from "react";
import { DefectList } from "../../components/defect/DefectList.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { FormField } from "../../components/form/FormField.js";
import { OnDutyPrompt } from "../../components/hours/OnDutyPrompt.js";
import { ConfirmSheet } from "../../components/sheet/ConfirmSheet.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { ErrorNotice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { NoVehicles } from "../../components/unit/NoVehicles.js";
import { UnitsFields } from "../../components/unit/UnitsFields.js";
import { useDraft, useDraftActions, useDraftLifecycle } from "../../hooks/useDraft.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useSchemaForm } from "../../hooks/useSchemaForm.js";
import { useSession } from "../../hooks/useSession.js";
import { useSync } from "../../hooks/useSync.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig, useVehicles } from "../../hooks/useUnits.js";

/** With `params.trailer` it starts that trailer's own inspection; with `params.amend` it changes the draft's details. */
export function StartInspectionScreen({ navigation, route: { params } }) {
  const { user } = useSession();
  const { refresh } = useSync();
  const rig = useRig();
  const vehicles = useVehicles();
  const inspections = useInspections();
  const openDefects = useOpenDefects();
  const { startInspection } = useDraftLifecycle();
  const actions = useDraftActions("inspection");
  const amended = useDraft("inspection", (draft) => (params?.amend ? draft : undefined));
  const [picked, setPicked] = useState(params?.trailer);
  const [doubt, setDoubt] = useState(null);

  // Another driver may have reported a defect since the last download.
  useEffect(() => void refresh(), [refresh]);

  const vehicle = amended?.units[0] ?? picked ?? rig.nextPower;
  const hasOdometer = !vehicle || !isTrailerOnly([vehicle]);
  const units = amended?.units ?? (vehicle ? [vehicle, ...(hasOdometer ? rig.trailers : [])] : []);
  const readings = vehicle
    ? odometerReadings(inspections, vehicles.find(({ id }) => id === vehicle.id) ?? vehicle)
    : [];

  function begin(details) {
    if (amended) {
      actions.set(details);
      navigation.goBack();
    } else {
      startInspection({ units, ...details });
      navigation.replace("Checklist");
    }
  }

  const last = amended ?? inspections[0];
  const form = useSchemaForm(
    startFormSchema(hasOdometer),
    {
      kind: params?.trailer ? "pre" : (last?.kind ?? "pre"),
      location: last?.location ?? user.homeTerminal ?? "",
      odometerKm: String(amended?.odometerKm ?? ""),
    },
    (details) => {
      const text = hasOdometer && odometerDoubt(details.odometerKm, readings, Date.now());
      if (text) setDoubt({ text, details });
      else begin(details);
    },
  );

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
        {!amended && <UnitsFields vehicle={vehicle} onPick={setPicked} />}
        {hasOdometer && (
          <FormField
            form={form}
            name="odometerKm"
            label="Odometer (km)"
            hint={readings[0] && `Last reading: ${formatKm(readings[0].km)}`}
            inputMode="numeric"
            autoComplete="off"
            onSubmitEditing={vehicle && form.submit}
          />
        )}
        <FormField
          form={form}
          name="kind"
          as={ChoiceField}
          label="Inspection"
          choices={KIND_LABELS}
        />
        <FormField
          form={form}
          name="location"
          label="Place"
          placeholder="Town or highway location"
          maxLength={LIMITS.locationChars}
          selectTextOnFocus
        />
        <ErrorNotice error={form.error} />
      </Card>
      <DefectList timed title="Open defects" defects={defectsOn(openDefects, units)} />
      {doubt && (
        <ConfirmSheet
          title="Check the odometer"
          text={doubt.text}
          cancelLabel="Change it"
          confirmLabel="It is right"
          onConfirm={() => begin(doubt.details)}
          onClose={() => setDoubt(null)}
        />
      )}
    </Screen>
  );
}
