import { useMutation } from "@tanstack/react-query";
import {
  defectsOn,
  describeDefect,
  draftProgress,
  firstUndoneSection,
  LIMITS,
  looksSigned,
  SIGNED_STATEMENT,
} from "@tih/rules";
import { useRef, useState } from "react";
import { DefectList } from "../../components/defect/DefectList.js";
import { OperatingNotices } from "../../components/defect/DefectNotices.js";
import { TextField } from "../../components/form/TextField.js";
import { DraftSummary } from "../../components/inspection/DraftSummary.js";
import { LeftBehindNotice } from "../../components/inspection/LeftBehindNotice.js";
import { NoDraft } from "../../components/inspection/NoDraft.js";
import { StaleNotice } from "../../components/inspection/StaleNotice.js";
import { SignaturePad } from "../../components/record/SignaturePad.js";
import { SigningFooter } from "../../components/record/SigningFooter.js";
import { ClockNotice } from "../../components/sending/ClockNotice.js";
import { Button } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useDraft, useDraftActions, useDraftLifecycle } from "../../hooks/useDraft.js";
import { useChecklistOf } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { showSignedRecord } from "../../navigation/showSignedRecord.js";

export function SignScreen({ navigation }) {
  const draft = useDraft("inspection");
  const { sign } = useDraftLifecycle();
  const signing = useMutation({
    async mutationFn(signature) {
      if (!looksSigned(signature.strokes)) {
        throw new Error("Sign in the signature box. A dot or an empty box is not a signature.");
      }
      showSignedRecord(navigation, await sign(signature), "signed");
    },
  });
  if (!draft) return signing.isIdle ? <NoDraft /> : null;
  return <SignForm draft={draft} signing={signing} onBack={() => navigation.goBack()} />;
}

function SignForm({ draft, signing, onBack }) {
  const actions = useDraftActions("inspection");
  const items = useChecklistOf(draft);
  const openDefects = defectsOn(useOpenDefects(), draft.units);
  const pad = useRef(null);
  const scroll = useRef(null);
  const [drawing, setDrawing] = useState(false);
  const defects = draft.defects.map((defect) => describeDefect(defect, items, draft.units));

  if (!draftProgress(draft, items).canSign) {
    const backToFirstUndone = () => {
      actions.set({ section: firstUndoneSection(draft, items) });
      onBack();
    };
    return (
      <Screen
        title="Sign"
        footer={<Button label="Back to the checklist" onPress={backToFirstUndone} />}
      >
        <StaleNotice />
        <Text>Every item must be marked, and each open defect answered, before you sign.</Text>
      </Screen>
    );
  }

  function explainRefusal() {
    // A mark may have passed its hour since the last look at the clock.
    actions.expireMarks();
    scroll.current?.scrollToEnd();
  }
  const submit = () => signing.mutate(pad.current.read(), { onError: explainRefusal });

  return (
    <Screen
      title="Sign"
      scrollRef={scroll}
      scrollProps={{ scrollEnabled: !drawing }}
      footer={
        <SigningFooter signing={signing} onSubmit={submit}>
          <Button
            label="Clear"
            aria-label="Clear signature"
            look="outline"
            tone="neutral"
            onPress={() => pad.current.clear()}
          />
        </SigningFooter>
      }
    >
      <StaleNotice />
      <OperatingNotices defects={[...defects, ...openDefects]} />
      <ClockNotice />
      <DraftSummary draft={draft} defects={defects} />
      <DefectList localOnly title="Defects on this report" defects={defects} />
      <DefectList
        timed
        title="Open, and not on this report"
        defects={openDefects.filter(
          (open) => !defects.some((defect) => defect.continuesDefectId === open.id),
        )}
      />
      <LeftBehindNotice draft={draft} />
      <Card>
        <Text>{SIGNED_STATEMENT}</Text>
        <SignaturePad ref={pad} onDrawing={setDrawing} />
        <Text variant="detail">Sign above. A submitted report cannot be changed.</Text>
      </Card>
      <Card>
        <TextField
          label="Remarks (optional)"
          maxLength={LIMITS.remarksChars}
          multiline
          style={{ minHeight: 56 }}
          value={draft.remarks}
          onChange={(remarks) => actions.set({ remarks })}
        />
      </Card>
    </Screen>
  );
}
