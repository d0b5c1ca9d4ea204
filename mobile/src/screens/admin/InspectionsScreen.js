import { addDays, dateOf } from "@tih/rules";
import { DateFilter } from "../../components/admin/DateFilter.js";
import { FleetInspectionRow, inspectionColumns } from "../../components/admin/InspectionRows.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDateFilter, useTab } from "../../hooks/admin/useFilter.js";
import { useInspectionList } from "../../hooks/admin/useFleetInspections.js";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";

const TABS = { all: { label: "Any date" }, today: { label: "Today" }, range: { label: "Dates" } };

/** `params` may give a `vehicleId` or a `driverId`, with its `name`. */
export function InspectionsScreen({ navigation, route: { params } }) {
  const { name, vehicleId, driverId } = params ?? {};
  const timezone = useTimezone();
  const today = dateOf(useNow(), timezone);
  const [tab, setTab] = useTab(TABS);
  const from = useDateFilter("from", addDays(today, -6));
  const to = useDateFilter("to", today);
  const open = ({ id }) => navigation.navigate("Inspection", { id });
  const dates = { today: { from: today, to: today }, range: { from: from.date, to: to.date } }[tab];
  return (
    <Screen
      list
      wide
      title={name ? `Inspections: ${name}` : "Inspections"}
      lead={name ? "back" : "menu"}
    >
      <PagedList
        list={useInspectionList({ vehicleId, driverId, ...dates })}
        searchLabel="Search by unit, plate or driver"
        renderRow={(inspection) => (
          <FleetInspectionRow inspection={inspection} onPress={() => open(inspection)} />
        )}
        table={{ label: "Inspections", columns: inspectionColumns(timezone), onOpen: open }}
        empty={{
          icon: "clipboard-outline",
          title: dates ? "No inspections on these dates" : "No inspections yet",
          text: "A report shows here once the driver's phone has sent it.",
        }}
      >
        <Tabs label="Dates to show" tabs={TABS} value={tab} onChange={setTab} />
        {tab === "range" && <DateFilter from={from} to={to} />}
      </PagedList>
    </Screen>
  );
}
