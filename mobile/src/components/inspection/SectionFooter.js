import { useNavigation } from "@react-navigation/native";
import {
  capitalize,
  draftProgress,
  isSectionDone,
  NO_BRAKES_MESSAGE,
  remainingAnswers,
} from "@tih/rules";
import { useDraft, useDraftActions } from "../../hooks/useDraft.js";
import { Button, ButtonRow } from "../ui/Button.js";
import { Text } from "../ui/Text.js";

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
            style={{ flex: 1, minWidth: 160, minHeight: 64 }}
            onPress={finishSection}
          />
        )}
      </ButtonRow>
    </>
  );
}
