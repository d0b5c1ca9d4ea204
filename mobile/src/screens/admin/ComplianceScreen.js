import { formatDateTime, HOURS_LIMIT_LABELS, VIOLATION_LABELS } from "@tih/rules";
import { PagedList } from "../../components/admin/PagedList.js";
import { Badge } from "../../components/ui/Badge.js";
import { ListRow } from "../../components/ui/ListRow.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDashboardList } from "../../hooks/admin/useDashboard.js";
import { useTimezone } from "../../hooks/useSession.js";

const LISTS = {
  noInspection: {
    title: "No inspection today",
    opens: "User",
    empty: "No driver is without an inspection today",
    describe: ({ workedToday, lastInspectionAt }, timezone) => ({
      detail: lastInspectionAt
        ? `Last inspection ${formatDateTime(lastInspectionAt, timezone)}`
        : "No inspection on record",
      badges: workedToday && <Badge tone="caution" icon="warning" label="Worked today" />,
    }),
  },
  overHours: {
    title: "Over their hours",
    opens: "DriverDays",
    empty: "No driver is over their hours",
    describe: ({ exceeded, violationsToday }) => ({
      detail: [
        ...violationsToday.map((kind) => VIOLATION_LABELS[kind]),
        ...exceeded
          .filter((kind) => !violationsToday.includes(kind))
          .map((kind) => `Past ${HOURS_LIMIT_LABELS[kind]}`),
      ].join("\n"),
      badges: (
        <>
          {violationsToday.length > 0 && <Badge tone="danger" label="Violation today" />}
          {exceeded.length > 0 && <Badge quiet tone="danger" label="Over the limit now" />}
        </>
      ),
    }),
  },
};

/** The drivers behind the dashboard's tile `params.tile`. */
export function ComplianceScreen({ navigation, route: { params } }) {
  const timezone = useTimezone();
  const { title, opens, empty, describe } = LISTS[params.tile];
  const open = ({ id }) => navigation.navigate(opens, { id });
  const columns = [
    { title: "Driver", cell: (driver) => driver.name },
    { title: "Detail", share: 2, cell: (driver) => describe(driver, timezone).detail },
    { title: "Status", cell: (driver) => describe(driver, timezone).badges },
  ];
  return (
    <Screen list wide title={title}>
      <PagedList
        list={useDashboardList(params.tile)}
        searchLabel="Search by name"
        empty={{
          icon: "checkmark-circle-outline",
          title: empty,
          text: "Records that are still waiting on a phone are not counted.",
        }}
        table={{ label: title, columns, onOpen: open }}
        renderRow={(driver) => (
          <ListRow
            title={driver.name}
            {...describe(driver, timezone)}
            onPress={() => open(driver)}
          />
        )}
      />
    </Screen>
  );
}
