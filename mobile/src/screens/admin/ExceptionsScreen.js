import { EXCEPTION_LABELS, exceptionDetail, exceptionSubject, formatDate } from "@tih/rules";
import { DateFilter } from "../../components/admin/DateFilter.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { Badge } from "../../components/ui/Badge.js";
import { ListRow } from "../../components/ui/ListRow.js";
import { Screen } from "../../components/ui/Screen.js";
import { Text } from "../../components/ui/Text.js";
import { useAuditPeriod, useExceptionList } from "../../hooks/admin/useExceptions.js";
import { useDateFilter, useTab } from "../../hooks/admin/useFilter.js";
import { useTimezone } from "../../hooks/useSession.js";

const TABS = {
  open: { label: "No note", noted: false, empty: "No exception is without a note" },
  all: { label: "All", empty: "No exceptions on these dates" },
};

const noteBadge = ({ notes }) =>
  notes.length > 0 ? (
    <Badge quiet tone="good" icon="checkmark" label="Noted" />
  ) : (
    <Badge quiet tone="caution" label="No note" />
  );

const columnsIn = (timezone) => [
  { title: "Driver or unit", share: 2, cell: exceptionSubject },
  { title: "Day", share: 1.7, cell: ({ date }) => formatDate(date) },
  {
    title: "Exception",
    share: 2,
    cell: ({ kind }) => <Text variant="label">{EXCEPTION_LABELS[kind]}</Text>,
  },
  { title: "Found", share: 4, cell: (exception) => exceptionDetail(exception, timezone) },
  { title: "Note", share: 1.2, cell: noteBadge },
];

export function ExceptionsScreen({ navigation }) {
  const timezone = useTimezone();
  const period = useAuditPeriod();
  const [tab, setTab] = useTab(TABS);
  const from = useDateFilter("from", period.from);
  const to = useDateFilter("to", period.to);
  const { noted, empty } = TABS[tab];
  const open = ({ id, date, driverId, vehicleId }) =>
    navigation.navigate("Exception", { id, date, ...(driverId ? { driverId } : { vehicleId }) });
  return (
    <Screen list wide title="Exceptions" lead="menu">
      <PagedList
        list={useExceptionList({ from: from.date, to: to.date, noted })}
        searchLabel="Search by driver or unit"
        renderRow={(exception) => (
          <ListRow
            title={exceptionSubject(exception)}
            detail={`${EXCEPTION_LABELS[exception.kind]}\n${formatDate(exception.date)}`}
            badges={noteBadge(exception)}
            onPress={() => open(exception)}
          />
        )}
        table={{ label: "Exceptions", columns: columnsIn(timezone), onOpen: open }}
        empty={{
          icon: "checkmark-circle-outline",
          title: empty,
          text: "Records that are still waiting on a phone are not counted.",
        }}
      >
        <Tabs label="Exceptions to show" tabs={TABS} value={tab} onChange={setTab} />
        <DateFilter from={from} to={to} />
      </PagedList>
    </Screen>
  );
}
