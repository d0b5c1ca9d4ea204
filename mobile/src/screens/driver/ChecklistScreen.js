import { capitalize, sectionsFor, unitName } from "@tih/rules";
import { useEffect, useMemo, useRef } from "react";
import { DefectSheet } from "../../components/defect/DefectSheet.js";
import { ItemRow } from "../../components/inspection/ItemRow.js";
import { NoDraft } from "../../components/inspection/NoDraft.js";
import { ProgressBar } from "../../components/inspection/ProgressBar.js";
import { SectionFooter } from "../../components/inspection/SectionFooter.js";
import { StaleNotice } from "../../components/inspection/StaleNotice.js";
import { WalkMap } from "../../components/inspection/WalkMap.js";
import { Row } from "../../components/ui/Row.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useDraft, useDraftActions, useResumable } from "../../hooks/useDraft.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";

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
  const openDefects = useOpenDefects();
  const scroll = useRef(null);
  useEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [section]);

  const { name, items: rows } = sections[section];
  return (
    <Screen
      title={unitName(units[0]) + (units.length > 1 ? ` +${units.length - 1}` : "")}
      action={{ icon: "search", label: "Find a defect", onPress: actions.search }}
      scrollRef={scroll}
      pinned={<ProgressBar items={items} />}
      footer={<SectionFooter items={items} sections={sections} section={section} />}
    >
      <WalkMap units={units} sections={sections} current={section} />
      <Row wrap spread>
        <Text aria-live="polite" variant="title">
          {capitalize(name)}
        </Text>
        <Text variant="detail">{`Stop ${section + 1} of ${sections.length}`}</Text>
      </Row>
      <StaleNotice />
      {rows.map((item) => (
        <ItemRow key={item.code} item={item} units={units} openDefects={openDefects} />
      ))}
      <DefectSheet items={items} />
    </Screen>
  );
}
