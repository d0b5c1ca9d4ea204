import { formatDate } from "@tih/rules";
import { CertifyButton } from "../../components/hours/CertifyButton.js";
import {
  CertificationBadge,
  DayGraph,
  DayParticulars,
  NotAnEld,
  Violations,
} from "../../components/hours/DayParts.js";
import { Entries } from "../../components/hours/Entries.js";
import { Card } from "../../components/ui/Card.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDay } from "../../hooks/useHours.js";

export function LogDayScreen({ route: { params } }) {
  const day = useDay(params.date);
  const title = formatDate(params.date);
  if (!day) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="time-outline"
          title="This day has not begun."
          text="Check this device's date and time."
        />
      </Screen>
    );
  }
  return (
    <Screen title={title} footer={day.needsCertifying && <CertifyButton day={day} />}>
      <Violations day={day} />
      <Card>
        <CertificationBadge day={day} />
        <DayGraph day={day} />
        <DayParticulars day={day} />
        <NotAnEld />
      </Card>
      <Entries day={day} />
    </Screen>
  );
}
