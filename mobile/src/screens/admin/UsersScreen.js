import { useState } from "react";
import { Actions } from "../../components/admin/Actions.js";
import { PagedList } from "../../components/admin/PagedList.js";
import { DRIVER_COLUMNS, USER_COLUMNS, UserRow } from "../../components/admin/RosterRows.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { UserSheet } from "../../components/admin/UserSheet.js";
import { Screen } from "../../components/ui/Screen.js";
import { useTab } from "../../hooks/admin/useFilter.js";
import { useUserActions, useUserList } from "../../hooks/admin/useUsers.js";

const TABS = {
  drivers: {
    label: "Drivers",
    filters: { role: "driver", active: true },
    empty: { title: "No drivers yet", text: "Import your list, or add them one at a time." },
  },
  admins: { label: "Admins", filters: { role: "admin", active: true } },
  deactivated: {
    label: "Deactivated",
    filters: { active: false },
    empty: { title: "Nobody is deactivated" },
  },
};

export function UsersScreen({ navigation }) {
  const { add } = useUserActions();
  const [tab, setTab] = useTab(TABS);
  const [adding, setAdding] = useState(false);
  const { label, filters, empty } = TABS[tab];
  const role = filters.role ?? "driver";

  async function save(fields) {
    const issued = await add(fields);
    navigation.navigate("User", { id: issued.id, issued });
  }
  const open = ({ id }) => navigation.navigate("User", { id });

  const buttons = [
    {
      label: "Import",
      icon: "download-outline",
      look: "outline",
      onPress: () => navigation.navigate("ImportDrivers"),
    },
    { label: `Add ${role}`, icon: "person-add", onPress: () => setAdding(true) },
  ];
  return (
    <Screen list wide title="Drivers" lead="menu" footer={<Actions buttons={buttons} />}>
      <PagedList
        list={useUserList(filters)}
        searchLabel="Search by name, e-mail or licence"
        renderRow={(user) => <UserRow user={user} onPress={() => open(user)} />}
        table={{ label, columns: tab === "drivers" ? DRIVER_COLUMNS : USER_COLUMNS, onOpen: open }}
        empty={{ icon: "people-outline", ...empty }}
      >
        <Tabs label="People to show" tabs={TABS} value={tab} onChange={setTab} />
      </PagedList>
      {adding && (
        <UserSheet
          title={`New ${role}`}
          user={{ role }}
          onSave={save}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
