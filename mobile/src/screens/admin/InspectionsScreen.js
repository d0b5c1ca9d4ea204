import { addDays, dateOf, walkAroundTime } from "@tih/rules";
import { useState } from "react";
import { DateRow } from "../../components/admin/DateRow.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { DateTimeField } from "../../components/form/DateTimeField.js";
import { InspectionRow } from "../../components/record/InspectionRow.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspectionList } from "../../hooks/admin/useFleetInspections.js";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";

const TABS = { all: { label: "Any date" }, today: { label: "Today" }, range: { label: "Dates" } };

/** `params` may give a `vehicleId` or a `driverId`, with its `name`. */
export function InspectionsScreen({ navigation, route: { params } }) {
  const { name, ...whose } = params ?? {};
  const today = dateOf(useNow(), useTimezone());
  const [tab, setTab] = useState("all");
  const [from, setFrom] = useState(addDays(today, -6));
  const [to, setTo] = useState(today);
  const dates = { today: { from: today, to: today }, range: { from, to } }[tab];
  return (
    <Screen
      list
      title={name ? `Inspections: ${name}` : "Inspections"}
      lead={name ? "back" : "menu"}
    >
      <PagedList
        list={useInspectionList({ ...whose, ...dates })}
        searchLabel="Search by unit, plate or driver"
        renderRow={(inspection) => (
          <InspectionRow
            inspection={inspection}
            detail={`${inspection.driverName} · took ${walkAroundTime(inspection)}`}
            onPress={() => navigation.navigate("Inspection", { id: inspection.id })}
          />
        )}
        empty={{
          icon: "clipboard-outline",
          title: dates ? "No inspections on these dates" : "No inspections yet",
          text: "A report shows here once the driver's phone has sent it.",
        }}
      >
        <Tabs label="Dates to show" tabs={TABS} value={tab} onChange={setTab} />
        {tab === "range" && (
          <DateRow
            from={<DateTimeField mode="date" label="From" value={from} onChange={setFrom} />}
            to={
              <DateTimeField
                mode="date"
                label="To"
                error={to && to < from && "This is before the first date."}
                value={to}
                onChange={setTo}
              />
            }
          />
        )}
      </PagedList>
    </Screen>
  );
}
