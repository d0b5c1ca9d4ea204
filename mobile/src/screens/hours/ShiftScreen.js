import { useMutation } from "@tanstack/react-query";
import { DUTY_STATUS_LABELS, formatDate, formatHours, isOnDuty, punchWords } from "@tih/rules";
import { DayList } from "../../components/hours/DayList.js";
import { NotAnEld } from "../../components/hours/DayParts.js";
import { HoursLeft } from "../../components/hours/HoursLeft.js";
import { HoursNotices } from "../../components/hours/HoursNotices.js";
import { MissedShiftButton } from "../../components/hours/MissedShift.js";
import { PriorHours } from "../../components/hours/PriorHours.js";
import { PunchButtons } from "../../components/hours/PunchButtons.js";
import { ShiftQuestions } from "../../components/hours/ShiftQuestions.js";
import { RecordsAhead } from "../../components/hours/RecordsAhead.js";
import { Button } from "../../components/ui/Button.js";
import { Card, LabelValue } from "../../components/ui/Card.js";
import { ErrorNotice, Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useDay, useHoursSummary } from "../../hooks/useHours.js";
import { useHoursActions } from "../../hooks/useHoursActions.js";

/** A driver switched from the logbook while on duty has no punch to close. */
function StatusLeftOn({ summary: { status, openPunch, location, ahead } }) {
  const { changeStatus } = useHoursActions();
  const ending = useMutation({ mutationFn: () => changeStatus({ status: "off", location }) });
  // A punch whose out time is still to come also shows as on duty.
  if (openPunch || ahead.punches.length > 0 || !isOnDuty(status)) return null;
  return (
    <Notice
      tone="caution"
      text={`Your logbook still shows ${DUTY_STATUS_LABELS[status]}. Punch in to go on working, or go off duty.`}
    >
      <Button
        label="Go off duty"
        look="outline"
        tone="caution"
        held={ending.isPending}
        onPress={() => ending.mutate()}
      />
      <ErrorNotice error={ending.error} />
    </Notice>
  );
}

function Today({ day }) {
  const shifts = day.punches
    .filter(({ state, moved }) => state !== "withdrawn" && !moved)
    .map((punch) => punchWords(punch, day));
  return (
    <Card title={`Today, ${formatDate(day.date)}`}>
      {shifts.length === 0 ? (
        <Text variant="detail">No shift yet today. Punch in when you start work.</Text>
      ) : (
        <>
          <LabelValue label="Start" value={shifts[0].start} />
          <LabelValue label="End" value={shifts[shifts.length - 1].end} />
          <LabelValue label="Total today" value={formatHours(day.punchedMin)} />
        </>
      )}
      <MissedShiftButton />
    </Card>
  );
}

export function ShiftScreen() {
  const summary = useHoursSummary();
  const today = useDay(summary.date);
  return (
    <Screen title="Shift" footer={<PunchButtons summary={summary} />}>
      <ShiftQuestions summary={summary} />
      <StatusLeftOn summary={summary} />
      <HoursNotices notices={summary.notices} />
      <RecordsAhead ahead={summary.ahead} />
      <HoursLeft summary={summary} />
      <Today day={today} />
      <PriorHours />
      <DayList
        title="14-day history"
        withToday
        empty="Your shifts are listed here once you punch in."
      />
      <NotAnEld />
    </Screen>
  );
}
