import { useState } from "react";
import { AlertRow } from "../../components/admin/AlertRow.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { Screen } from "../../components/ui/Screen.js";
import { useDefectList } from "../../hooks/admin/useDefects.js";

const openOf = (severity) => ({ state: "open", severity });

const TABS = {
  open: { label: "Open", filters: openOf(), empty: "No open defects" },
  major: { label: "Major", filters: openOf("major"), empty: "No open major defects" },
  minor: { label: "Minor", filters: openOf("minor"), empty: "No open minor defects" },
  repaired: { label: "Repaired", filters: { state: "repaired" }, empty: "No repairs yet" },
};

/** `params` may give the first `tab`, or a `vehicleId` with its `name`. */
export function DefectAlertsScreen({ route: { params } }) {
  const [tab, setTab] = useState(params?.tab ?? "open");
  const { filters, empty } = TABS[tab];
  return (
    <Screen
      list
      title={params?.name ? `Defects: ${params.name}` : "Defect Alerts"}
      lead={params ? "back" : "menu"}
    >
      <PagedList
        list={useDefectList({ ...filters, vehicleId: params?.vehicleId })}
        searchLabel="Search by unit or defect"
        renderRow={(defect) => <AlertRow defect={defect} />}
        empty={{
          icon: "build-outline",
          title: empty,
          text: "A defect shows here once the driver's phone has sent it.",
        }}
      >
        <Tabs label="Defects to show" tabs={TABS} value={tab} onChange={setTab} />
      </PagedList>
    </Screen>
  );
}
