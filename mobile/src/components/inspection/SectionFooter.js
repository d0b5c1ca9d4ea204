import { useNavigation } from "@react-navigation/native";
import {
  capitalize,
  draftProgress,
  isSectionDone,
  NO_BRAKES_MESSAGE,
  remainingAnswers,
} from "@tih/rules";
import { useEffect, useState } from "react";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

// A glove often lands twice, and the second tap would pass a section that nobody has looked at.
const SETTLE_MS = 350;

/** False for a moment after the section changes or a sheet closes over the button. */
function useSettled(section) {
  const view = useDraft("inspection", ({ editing }) => (editing ? "sheet" : section));
  const [settledOn, setSettledOn] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(view), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);
  return settledOn === section;
}

/** Says exactly what the section's button will record, such as "Mark 3 OK, 2 not fitted". */
function describeRemaining(draft, items) {
  const answers = remainingAnswers(draft, items).map(([, answer]) => answer);
  const parts = Object.entries({ ok: "OK", absent: "not fitted", defect: "with a defect" })
    .map(([answer, words]) => [answers.filter((given) => given === answer).length, words])
    .filter(([count]) => count > 0)
    .map((part) => part.join(" "));
  return parts.length > 0 ? `Mark ${parts.join(", ")}` : null;
}

/** The next section after this one that is not done, going round; -1 if every other is. */
function nextSection(draft, sections) {
  const after = sections
    .map((_, step) => (draft.section + 1 + step) % sections.length)
    .slice(0, -1);
  return after.find((index) => !isSectionDone(draft, sections[index])) ?? -1;
}

export function SectionFooter({ items, sections, section }) {
  const navigation = useNavigation();
  const actions = useDraftActions("inspection");
  const settled = useSettled(section);
  const { canSign, noBrakes, remaining, next } =
    useDraft("inspection", (draft) => {
      const { canSign, noBrakes } = draftProgress(draft, items);
      const remaining = describeRemaining(draft, sections[section].items);
      return { canSign, noBrakes, remaining, next: nextSection(draft, sections) };
    }) ?? {};

  function finishSection() {
    const marked = actions.markRemaining(sections[section].items);
    if (next >= 0) actions.set({ section: next });
    else if (draftProgress(marked, items).canSign) navigation.navigate("Sign");
  }

  const hasWork = Boolean(remaining) || next >= 0;
  const then = next >= 0 ? `Next: ${capitalize(sections[next].name)}` : "Then review";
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
          style={!hasWork && { flexGrow: 1 }}
          onPress={() => navigation.navigate("Sign")}
        />
        {hasWork && (
          <Button
            label={remaining ?? then}
            detail={remaining && then}
            held={!settled}
            style={{ flex: 1, minWidth: 160, minHeight: 64 }}
            onPress={finishSection}
          />
        )}
      </ButtonRow>
    </>
  );
}
