import { useMutation } from "@tanstack/react-query";
import {
  expiresAt,
  formatSoon,
  looksSigned,
  TAKE_OVER_STATEMENT,
  unitName,
  unitsTakenWith,
} from "@tih/rules";
import { useRef, useState } from "react";
import { Notices } from "../../components/defect/DefectNotices.js";
import { ChoiceField } from "../../components/form/ChoiceField.js";
import { OnDutyPrompt } from "../../components/hours/OnDutyPrompt.js";
import { ReportView } from "../../components/record/ReportView.js";
import { SignaturePad } from "../../components/record/SignaturePad.js";
import { SigningFooter } from "../../components/record/SigningFooter.js";
import { ClockNotice } from "../../components/sending/ClockNotice.js";
import { Button, share } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useReportModel } from "../../hooks/useReportModel.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useReportsToTakeOver, useTakeOver } from "../../hooks/useTakeOver.js";

const TITLE = "Take over";

const HOOKED_OR_NOT = { hooked: "Still hooked", dropped: "Dropped" };

/** A truck may have changed trailers since its report. `answers` has a choice by trailer id. */
const StillHooked = ({ trailers, answers, onChange }) => (
  <Card>
    {trailers.map((trailer) => (
      <ChoiceField
        key={trailer.id}
        label={unitName(trailer)}
        choices={HOOKED_OR_NOT}
        value={answers[trailer.id] ?? "hooked"}
        onChange={(answer) => onChange({ ...answers, [trailer.id]: answer })}
      />
    ))}
  </Card>
);

/** The pad is below the report, so that the driver passes all that they sign for. */
function Offer({ report, unit, signing, afresh }) {
  const timezone = useTimezone();
  const now = useNow();
  const [answers, setAnswers] = useState({});
  const offered = unitsTakenWith(unit, report);
  const units = offered.filter(({ id }) => answers[id] !== "dropped");
  const model = useReportModel({
    inspections: [report],
    unitsInUse: units,
    openDefects: useOpenDefects(),
  });
  const pad = useRef(null);
  const scroll = useRef(null);
  const [drawing, setDrawing] = useState(false);
  const submit = () =>
    signing.mutate(
      { report, units, signature: pad.current.read() },
      { onError: () => scroll.current?.scrollToEnd() },
    );
  return (
    <Screen
      title={TITLE}
      detail={model.units.map(({ name }) => name).join(" + ")}
      scrollRef={scroll}
      scrollProps={{ scrollEnabled: !drawing }}
      footer={
        <SigningFooter signing={signing} onSubmit={submit}>
          {afresh}
        </SigningFooter>
      }
    >
      {offered.length > 1 && (
        <StillHooked trailers={offered.slice(1)} answers={answers} onChange={setAnswers} />
      )}
      <Notices notices={model.notices} />
      <ClockNotice />
      <Notice
        icon="time"
        title={`Valid until ${formatSoon(expiresAt(report), now, timezone)}`}
        text="Read the report, then sign at its end. Your signature does not extend it."
      />
      <OnDutyPrompt />
      <ReportView foldItems model={model} />
      <Card title="Your signature">
        <Text>{TAKE_OVER_STATEMENT}</Text>
        <SignaturePad ref={pad} onDrawing={setDrawing} />
        <Button
          label="Clear"
          aria-label="Clear signature"
          look="plain"
          onPress={() => pad.current.clear()}
        />
      </Card>
    </Screen>
  );
}

/** Someone else's valid report of `params.unit`, to sign instead of inspecting again. */
export function TakeOverScreen({ navigation, route: { params } }) {
  const { unit } = params;
  const report = useReportsToTakeOver()(unit);
  const takeOver = useTakeOver();
  const signing = useMutation({
    async mutationFn(signed) {
      if (!looksSigned(signed.signature.strokes)) {
        throw new Error("Sign in the box at the end of the report.");
      }
      await takeOver(signed);
      navigation.popTo("Home");
    },
  });
  const afresh = (
    <Button
      label="Inspect afresh"
      look="outline"
      style={share}
      onPress={() => navigation.popTo("StartInspection", { unit })}
    />
  );
  // A newer report may arrive while this one is read. It comes with an empty pad.
  if (report) return <Offer key={report.id} {...{ report, unit, signing, afresh }} />;
  if (signing.isPending || signing.isSuccess) return null;
  return (
    <Screen title={TITLE} footer={afresh}>
      <EmptyState
        icon="clipboard-outline"
        title={`${unitName(unit)} no longer has a report to take over.`}
      />
    </Screen>
  );
}
