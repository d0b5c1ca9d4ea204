import { airTestSteps, countAirTrailers } from "@tih/rules";
import { useState } from "react";
import { AIR_TEST_STEPS } from "../../components/airTest/steps.js";
import { DefectSheet } from "../../components/defect/DefectSheet.js";
import { NoDraft } from "../../components/inspection/NoDraft.js";
import { useScreenAwake } from "../../device/index.js";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { useEquipped } from "../../hooks/useEquipment.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useRig } from "../../hooks/useUnits.js";

export function AirTestScreen({ navigation }) {
  const page = useDraft("inspection", ({ units, checklistVersion }) => ({
    units,
    checklistVersion,
  }));
  return page ? <AirTest {...page} onFinish={() => navigation.goBack()} /> : <NoDraft />;
}

function AirTest({ units, checklistVersion, onFinish }) {
  useScreenAwake();
  const actions = useDraftActions("inspection");
  const items = useChecklistOf({ units, checklistVersion });
  const [index, setIndex] = useState(0);
  // A trailer that is inspected alone is still tested with whatever else is on the air lines.
  const hooked = useEquipped(useRig().trailers);
  const trailers = Math.max(countAirTrailers(hooked), countAirTrailers(units));

  const names = airTestSteps(items, units);
  const name = names[index];
  const record = (value) => actions.recordAirReading(items, { name, value, trailers });
  function onDone(value) {
    if (value !== undefined) record(value);
    if (index + 1 < names.length) setIndex(index + 1);
    else onFinish();
  }

  const Step = AIR_TEST_STEPS[name];
  const place = { number: index + 1, count: names.length };
  return (
    <>
      <Step step={{ name, ...place, trailers, onDone, onForget: () => record(undefined) }} />
      <DefectSheet items={items} />
    </>
  );
}
