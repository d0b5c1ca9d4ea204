import { addDays, formatDate, PREVIOUS_DAYS } from "@tih/rules";
import { LoadState } from "../../components/admin/LoadState.js";
import { DateTimeField } from "../../components/form/DateTimeField.js";
import { NotAnEld, Violations } from "../../components/hours/DayParts.js";
import { DayRecord } from "../../components/hours/DayRecord.js";
import { Card } from "../../components/ui/Card.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useDateFilter } from "../../hooks/admin/useFilter.js";
import { useUser } from "../../hooks/admin/useUsers.js";
import { useDriverDays, useToday } from "../../hooks/useDriverDays.js";

/** For an admin: a driver's day `params.date`, today by default, and the 14 days before it. */
export function DriverDaysScreen({ route: { params } }) {
  const today = useToday();
  const { date, field } = useDateFilter("date", today);
  const to = date < today ? date : today;
  const query = useDriverDays(params.id, { from: addDays(to, -PREVIOUS_DAYS), to });
  const days = query.data?.items.filter(({ kind }) => kind !== "nothing").reverse();
  const name = useUser(params.id).data?.name;
  return (
    <Screen title="Hours" detail={name}>
      <DateTimeField
        {...field}
        label="Day"
        hint={field.hint || `Shows this day and the ${PREVIOUS_DAYS} days before it.`}
      />
      <LoadState query={query} />
      {days?.length === 0 && (
        <EmptyState icon="time-outline" title="No hours in these days" text="Choose another day." />
      )}
      {days?.map((day) => (
        <Card key={day.date} title={formatDate(day.date)}>
          <Violations day={day} />
          <DayRecord day={day} />
        </Card>
      ))}
      <Text variant="detail">Records that are still waiting on a phone are not shown.</Text>
      <NotAnEld />
    </Screen>
  );
}
