import { asksLampFirst, canAdd, descriptionsAt, positionFor, onlyUnitWith } from "@tih/rules";
import { useState } from "react";
import { View } from "react-native";
import { useDefectScene } from "../../hooks/useDefectScene.js";
import { themed } from "../../styles/theme.js";
import { SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";
import { SpotField } from "./SpotField.js";

/**
 * What can be wrong with an item on one of `units`, each with its class. For lamps it first asks
 * which. `defect` is the one being changed, if any, and `onPick` gets the fields to give it.
 */
export function DescriptionList({ slot, item, defect, units, onPick }) {
  const styles = useStyles();
  const scene = useDefectScene(slot, defect);
  const [spot, setSpot] = useState({ vehicleId: defect?.vehicleId, position: defect?.position });
  const offered = descriptionsAt(item, spot, scene).filter((description) =>
    canAdd(scene.draft, item, description, defect),
  );
  const pick = ({ id }) =>
    onPick({
      itemCode: item.code,
      defectId: id,
      vehicleId: spot.vehicleId ?? onlyUnitWith(item, scene.inRig(units)),
      position: positionFor(item, id, spot.position),
    });

  const rows = offered.map((description) => (
    <ListRow
      key={description.id}
      title={description.text}
      detail={description.noteRequired ? "Not on the schedule. You add a note." : description.hint}
      badges={<SeverityBadge severity={description.severity} />}
      icon={null}
      onPress={() => pick(description)}
    />
  ));
  if (!asksLampFirst(item)) return rows;
  return (
    <>
      <View style={styles.lamp}>
        <SpotField
          item={item}
          kind="lamp"
          units={units}
          others={scene.others}
          value={spot}
          onChange={setSpot}
        />
      </View>
      {spot.position !== undefined && rows}
    </>
  );
}

const useStyles = themed((colors) => ({
  lamp: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
