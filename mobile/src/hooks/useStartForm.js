import { parseOdometer, presetKind, presetPlace, startFormSchema } from "@tih/rules";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useInspections } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useSchemaForm } from "./useSchemaForm.js";
import { useSession } from "./useSession.js";

/** Keeps a field at its preset, until the driver makes it something else. */
function usePreset({ getValues, setValue }, name, preset) {
  const given = useRef(getValues(name));
  useEffect(() => {
    if (preset === undefined || getValues(name) !== given.current) return;
    given.current = preset;
    setValue(name, preset);
  }, [getValues, setValue, name, preset]);
}

/**
 * The form before a walk-around of `unit`. Its presets follow the unit and the odometer as typed.
 * With `values`, it changes those of a draft and presets nothing.
 */
export function useStartForm({ unit, hasOdometer, odometerUnit, values }, save) {
  const { user, fleet } = useSession();
  const known = {
    inspections: useInspections(),
    unit,
    now: useNow(),
    timezone: fleet.timezone,
    homeTerminal: user.homeTerminal,
  };
  const form = useSchemaForm(
    startFormSchema(hasOdometer, odometerUnit),
    values ?? { kind: presetKind(known), location: presetPlace(known), odometerKm: "" },
    save,
  );
  const typed = useWatch({ control: form.control, name: "odometerKm" });
  const odometerKm = hasOdometer ? parseOdometer(typed, odometerUnit).km : undefined;
  usePreset(form, "kind", values ? undefined : presetKind(known));
  usePreset(form, "location", values ? undefined : presetPlace({ ...known, odometerKm }));
  return form;
}
