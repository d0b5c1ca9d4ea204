import { formatDate } from "@tih/rules";
import { DayList } from "../../components/hours/DayList.js";
import { DayGraph, DayParticulars, NotAnEld } from "../../components/hours/DayParts.js";
import { Entries } from "../../components/hours/Entries.js";
import { HoursLeft } from "../../components/hours/HoursLeft.js";
import { HoursNotices } from "../../components/hours/HoursNotices.js";
import { PriorHours } from "../../components/hours/PriorHours.js";
import { ShiftQuestions } from "../../components/hours/ShiftQuestions.js";
import { RecordsAhead } from "../../components/hours/RecordsAhead.js";
import { StatusButtons } from "../../components/hours/StatusButtons.js";
import { Card } from "../../components/ui/Card.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDay, useHoursSummary } from "../../hooks/useHours.js";

export function LogScreen() {
  const summary = useHoursSummary();
  const today = useDay(summary.date);
  return (
    <Screen title="Log" footer={<StatusButtons summary={summary} />}>
      <ShiftQuestions summary={summary} />
      <HoursNotices notices={summary.notices} />
      <RecordsAhead ahead={summary.ahead} />
      <HoursLeft summary={summary} />
      <Card title={`Today, ${formatDate(today.date)}`}>
        <DayGraph day={today} />
        <DayParticulars day={today} />
        <NotAnEld />
      </Card>
      <PriorHours />
      <Entries day={today} />
      <DayList
        title="Past days"
        empty="Each day is listed here once it has ended, for you to certify."
      />
    </Screen>
  );
}
