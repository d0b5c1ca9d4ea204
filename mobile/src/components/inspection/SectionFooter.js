import { useNavigation } from "@react-navigation/native";
import {
  capitalize,
  draftProgress,
  isItemDone,
  isLoad,
  isSectionDone,
  lacksItsBrakes,
  markRemaining,
  NO_BRAKES_MESSAGE,
  plural,
  remainingAnswers,
  unansweredDefects,
} from "@tih/rules";
import { useSyncExternalStore } from "react";
import { StyleSheet } from "react-native";
import { useDraft, useDraftActions, useDraftSummary } from "../../hooks/useDraft.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

/** Says exactly what the stop's button will record, such as "Mark 3 OK, 2 not fitted". */
function describeAnswers(answers) {
  const words = answers.map(
    ([item, answer]) =>
      ({ ok: "OK", defect: "with a defect" })[answer] ?? item.absentLabel.toLowerCase(),
  );
  const parts = ["OK", "not fitted", "not carried", "with a defect"]
    .map((kind) => [words.filter((it) => it === kind).length, kind])
    .filter(([count]) => count > 0);
  return `Mark ${parts.map((part) => part.join(" ")).join(", ")}`;
}

/** The next stop after this one that is not done, going round; -1 if every other is. */
function nextSection(draft, sections) {
  const after = sections
    .map((_, step) => (draft.section + 1 + step) % sections.length)
    .slice(0, -1);
  return after.find((index) => !isSectionDone(draft, sections[index])) ?? -1;
}

/** What the button says of an item that only the driver can answer. */
function questionOn(draft, item) {
  if (unansweredDefects(draft, item.code).length > 0) {
    return { label: "Answer the open defect", detail: item.title };
  }
  if (draft.marks[item.code]) return { label: "Finish the defect", detail: item.title };
  if (isLoad(item)) return { label: "Answer if carried", detail: item.title };
  return { label: "Say what is fitted", detail: item.title, does: "ask" };
}

/**
 * What the stop's button `does` next, and its words: "scroll" to a `row` that has not been seen,
 * "mark" the rest and go on to the `next` stop or to a `row` that needs the driver, or "ask".
 */
function planFor(draft, sections, rows, unseen) {
  const items = rows.flatMap((row) => row.items);
  const remaining = remainingAnswers(draft, items);
  const rowOf = (item) => rows.find((row) => row.items.includes(item)).key;
  const hidden = remaining.filter(([item]) => unseen.includes(rowOf(item)));
  if (hidden.length > 0) {
    const label = `Scroll to ${plural(hidden.length, "more item")}`;
    return { does: "scroll", label, row: rowOf(hidden[0][0]) };
  }

  const answers = remaining.filter(([, answer]) => answer);
  const marked = markRemaining(draft, items, 0);
  const undone = items.find((item) => !isItemDone(marked, item));
  if (undone && answers.length === 0) return questionOn(draft, undone);
  const label = answers.length > 0 && describeAnswers(answers);
  if (undone) return { does: "mark", label, detail: `Then: ${undone.title}`, row: rowOf(undone) };

  const next = nextSection(draft, sections);
  const then = next >= 0 ? `Next: ${capitalize(sections[next].name)}` : "Then review";
  if (label) return { does: "mark", label, detail: then, next };
  return next >= 0 ? { does: "mark", label: then, next } : {};
}

export function SectionFooter({ items, sections, rows, seen, scrollTo, onAskEquipment }) {
  const navigation = useNavigation();
  const actions = useDraftActions("inspection");
  const unseen = useSyncExternalStore(seen.subscribe, seen.unseen);
  const canSign = useDraft("inspection", (draft) => draftProgress(draft, items).canSign);
  const { noBrakes, ...plan } =
    useDraftSummary("inspection", (draft) => ({
      noBrakes: lacksItsBrakes(draft, items),
      ...planFor(draft, sections, rows, unseen ?? []),
    })) ?? {};

  function markAndGoOn() {
    // For a moment after the stop changes, nothing of it is on screen yet.
    if (!seen.unseen()) return;
    const draft = actions.markRemaining(rows.flatMap((row) => row.items));
    if (plan.row) scrollTo(plan.row);
    else if (plan.next >= 0) actions.set({ section: plan.next });
    else if (draftProgress(draft, items).canSign) navigation.navigate("Sign");
  }
  const onPress = { scroll: () => scrollTo(plan.row), mark: markAndGoOn, ask: onAskEquipment };

  return (
    <>
      {noBrakes && (
        <Text role="alert" variant="label" tone="danger">
          {NO_BRAKES_MESSAGE}
        </Text>
      )}
      <ButtonRow>
        <Button
          label="Sign"
          disabled={!canSign}
          style={!plan.label && styles.alone}
          onPress={() => navigation.navigate("Sign")}
        />
        {plan.label && (
          <Button
            label={plan.label}
            detail={plan.detail}
            icon={plan.does === "scroll" ? "arrow-down" : undefined}
            disabled={!plan.does}
            style={styles.main}
            onPress={onPress[plan.does]}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  alone: { flexGrow: 1 },
  main: { flex: 1, minWidth: 160, paddingHorizontal: 6, paddingVertical: 4 },
});
