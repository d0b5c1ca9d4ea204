import { useIsFocused } from "@react-navigation/native";
import { capitalize, sectionsFor, unitName } from "@tih/rules";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { DefectSheet } from "../../components/defect/DefectSheet.js";
import { EquipmentSheet } from "../../components/equipment/EquipmentSheet.js";
import { AirTestRow } from "../../components/inspection/AirTestRow.js";
import { ItemRow } from "../../components/inspection/ItemRow.js";
import { NoDraft } from "../../components/inspection/NoDraft.js";
import { NotFittedLine } from "../../components/inspection/NotFittedLine.js";
import { ProgressBar } from "../../components/inspection/ProgressBar.js";
import { SectionFooter } from "../../components/inspection/SectionFooter.js";
import { StaleNotice } from "../../components/inspection/StaleNotice.js";
import { WalkMap } from "../../components/inspection/WalkMap.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDraft, useDraftActions, useResumable } from "../../hooks/useDraft.js";
import { useDraftFollowsRig } from "../../hooks/useFollowRig.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useSeenRows } from "../../hooks/useSeenRows.js";
import { useStopRows } from "../../hooks/useStopRows.js";

const TOP = "top";

export function ChecklistScreen() {
  useResumable("inspection");
  // Only what changes the page as a whole: each row follows its own mark.
  const page = useDraft("inspection", ({ units, checklistVersion, section }) => ({
    units,
    checklistVersion,
    section,
  }));
  return page ? <Checklist {...page} /> : <NoDraft />;
}

function Checklist({ units, checklistVersion, section }) {
  const actions = useDraftActions("inspection");
  const items = useChecklistOf({ units, checklistVersion });
  const sections = useMemo(() => sectionsFor(items, units), [items, units]);
  const stop = sections[section];
  const rows = useStopRows(stop);
  const { seen, scroll, scrollTo } = useSeenRows(
    useMemo(() => [TOP, ...rows.map((row) => row.key)], [rows]),
  );
  // "undescribed" asks about each unit that nobody has described; a unit asks about that one.
  const [asking, setAsking] = useState("undescribed");

  return (
    <Screen
      flush
      title={`Stop ${section + 1} of ${sections.length}: ${capitalize(stop.name)}`}
      detail={units.map(unitName).join(" + ")}
      action={{ icon: "search", label: "Find a defect", onPress: actions.search }}
      pinned={<ProgressBar items={items} />}
      footer={
        <SectionFooter
          {...{ items, sections, rows, seen, scrollTo }}
          onAskEquipment={() => setAsking("undescribed")}
        />
      }
      {...scroll}
    >
      <View testID="row" onLayout={seen.measure(TOP)}>
        <WalkMap units={units} items={items} sections={sections} current={section} />
        <StaleNotice inset />
        <AirTestRow stop={stop} units={units} />
      </View>
      {rows.map((row) => (
        <View key={row.key} testID="row" onLayout={seen.measure(row.key)}>
          {row.folded ? (
            <NotFittedLine items={row.items} units={units} onChangeEquipment={setAsking} />
          ) : (
            <ItemRow item={row.items[0]} units={units} onChangeEquipment={setAsking} />
          )}
        </View>
      ))}
      <Sheets items={items} units={units} asking={asking} onAsked={() => setAsking(null)} />
    </Screen>
  );
}

/** One sheet at a time, and none over a screen that covers this one. */
function Sheets({ items, units, asking, onAsked }) {
  const current = useDraftFollowsRig(units, items);
  const isFocused = useIsFocused();
  const { isEditing, odometerUnit } =
    useDraft("inspection", (draft) => ({
      isEditing: Boolean(draft.editing),
      odometerUnit: draft.odometerUnit,
    })) ?? {};
  const isFirstTime = asking === "undescribed";
  const unit = isFirstTime ? current.find(({ equipment }) => !equipment) : asking;
  if (!isFocused) return null;
  if (isEditing || !unit) return <DefectSheet items={items} />;
  return (
    <EquipmentSheet
      unit={unit}
      odometerUnit={isFirstTime && unit.id === units[0].id ? odometerUnit : undefined}
      onClose={onAsked}
      onSaved={isFirstTime ? () => {} : onAsked}
    />
  );
}
