import { can } from "@tih/rules";
import { useState } from "react";
import {
  ALERT_COLUMNS,
  AlertRow,
  GroupHeading,
  useOpenAlert,
} from "../../components/admin/AlertRow.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { SecondClosingNotice } from "../../components/alert/HistoryNotices.js";
import { Screen } from "../../components/ui/Screen.js";
import { useAskToNotify } from "../../hooks/admin/useAlertNews.js";
import { useClosedAlertList, useOpenAlertList } from "../../hooks/admin/useDefects.js";
import { useTab } from "../../hooks/admin/useFilter.js";
import { useSession } from "../../hooks/useSession.js";

const TABS = {
  open: { label: "Open", empty: "No open defects" },
  units: { label: "By unit", filters: { byUnit: true }, empty: "No open defects" },
  major: { label: "Major", filters: { severity: "major" }, empty: "No open major defects" },
  minor: { label: "Minor", filters: { severity: "minor" }, empty: "No open minor defects" },
  repaired: { label: "Repaired", empty: "No repairs yet" },
};

const NOTIFY = { text: "Notify me", icon: "notifications-outline" };

/** `params` may give the first `tab`. */
export function DefectAlertsScreen({ navigation, route: { params } }) {
  // The shop works through one unit at a time.
  const usualTab = can(useSession().user, "audit") ? "open" : "units";
  const [tab, setTab] = useTab(TABS, usualTab);
  const [lead] = useState(params && navigation.canGoBack() ? "back" : "menu");
  const { filters, empty } = TABS[tab];
  const openList = useOpenAlertList(filters);
  const closedList = useClosedAlertList(tab === "repaired" && {});
  const open = useOpenAlert();
  const askToNotify = useAskToNotify();
  return (
    <Screen
      list
      wide
      title="Defect Alerts"
      lead={lead}
      action={askToNotify && { ...NOTIFY, onPress: askToNotify }}
    >
      <SecondClosingNotice />
      <PagedList
        list={tab === "repaired" ? closedList : openList}
        searchLabel="Search by unit or defect"
        renderAbove={({ group }) => <GroupHeading group={group} />}
        renderRow={(alert) => <AlertRow alert={alert} />}
        table={{ label: "Defects", columns: ALERT_COLUMNS, onOpen: open }}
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
