import { useNavigation } from "@react-navigation/native";
import { latestFor, unitName, unitPlate } from "@tih/rules";
import { useState } from "react";
import { useDraft, useDraftLifecycle } from "../../hooks/useDraft.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useRig } from "../../hooks/useUnits.js";
import { Sheet } from "../sheet/Sheet.js";
import { Button, share } from "../ui/Button.js";
import { ListRow } from "../ui/ListRow.js";

/** A defect found on the road goes under a signed report, so its unit must have one. */
export function ReportDefectButton() {
  const navigation = useNavigation();
  const inspections = useInspections();
  const { startRoadDefect } = useDraftLifecycle();
  const unfinished = useDraft("road", (draft) => draft.defects.length > 0);
  const units = useRig().units.filter((unit) => latestFor(inspections, unit.id));
  const [asking, setAsking] = useState(false);
  if (units.length === 0 && !unfinished) return null;

  function start(unit) {
    setAsking(false);
    startRoadDefect(latestFor(inspections, unit.id), unit);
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
        style={share}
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
              detail={unitPlate(unit)}
              onPress={() => start(unit)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
