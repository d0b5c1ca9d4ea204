import { useNavigation } from "@react-navigation/native";
import { roadDefectFiling, unitName, unitPlate } from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftActions, useDraftLifecycle } from "../../hooks/useDraft.js";
import { useEquipped } from "../../hooks/useEquipment.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useRig } from "../../hooks/useUnits.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button } from "../ui/Button.js";
import { ListRow } from "../ui/ListRow.js";

/** A defect found on the road goes under a signed report. With none, the inspection records it. */
export function ReportDefectButton({ style }) {
  const navigation = useNavigation();
  const inspections = useInspections();
  const { startRoadDefect } = useDraftLifecycle();
  const actions = useDraftActions("road");
  const unfinished = useDraft("road", (draft) => draft.defects.length > 0);
  const isInspecting = useDraft("inspection", () => true);
  const units = useEquipped(useRig().units);
  const [asking, setAsking] = useState(false);
  const filingOf = (unit) => roadDefectFiling(inspections, units, unit);
  if (!units.some(filingOf) && !unfinished) return null;

  function start(unit) {
    setAsking(false);
    const filing = filingOf(unit);
    if (!filing) return navigation.navigate(isInspecting ? "Checklist" : "StartInspection");
    startRoadDefect({ ...filing.report, units: filing.units }, filing.unit);
    actions.set({ offReport: filing.offReport });
    navigation.navigate("RoadDefect");
  }

  function press() {
    if (unfinished) navigation.navigate("RoadDefect");
    else if (units.length === 1) start(units[0]);
    else setAsking(true);
  }

  return (
    <>
      <Button
        label="Report a defect"
        detail={unfinished && "Started, not yet recorded"}
        style={style}
        look={unfinished ? "filled" : "outline"}
        tone="caution"
        onPress={press}
      />
      {asking && (
        <Sheet flush title="Which unit has the defect?" onClose={() => setAsking(false)}>
          {units.map((unit) => (
            <ListRow
              key={unit.id}
              title={unitName(unit)}
              detail={filingOf(unit) ? unitPlate(unit) : "No report yet: record it as you inspect"}
              onPress={() => start(unit)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
