import { formatDate } from "@tih/rules";
import { DayList } from "../../components/hours/DayList.js";
import { DayGraph, NotAnEld } from "../../components/hours/DayParts.js";
import { Entries } from "../../components/hours/Entries.js";
import { ForgottenPunch } from "../../components/hours/ForgottenPunch.js";
import { HoursLeft } from "../../components/hours/HoursLeft.js";
import { HoursNotices } from "../../components/hours/HoursNotices.js";
import { PriorHours } from "../../components/hours/PriorHours.js";
import { StatusButtons } from "../../components/hours/StatusButtons.js";
import { Card } from "../../components/ui/Card.js";
import { Screen } from "../../components/ui/Screen.js";
import { useHoursSummary, useListedDays } from "../../hooks/useHours.js";

export function LogScreen() {
  const summary = useHoursSummary();
  const [today, ...past] = useListedDays();
  return (
    <Screen title="Log" footer={<StatusButtons summary={summary} />}>
      <ForgottenPunch punch={summary.forgottenPunch} />
      <HoursNotices notices={summary.notices} />
      <HoursLeft summary={summary} />
      <Card title={`Today, ${formatDate(today.date)}`}>
        <DayGraph day={today} />
        <NotAnEld />
      </Card>
      <PriorHours />
      <Entries day={today} />
      <DayList
        title="Past days"
        days={past.filter(({ kind }) => kind !== "nothing")}
        empty="Each day is listed here once it has ended, for you to certify."
      />
    </Screen>
  );
}
