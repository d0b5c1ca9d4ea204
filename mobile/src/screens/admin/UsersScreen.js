import { useState } from "react";
import { PagedList } from "../../components/admin/PagedList.js";
import { UserRow } from "../../components/admin/RosterRows.js";
import { Tabs } from "../../components/admin/Tabs.js";
import { UserSheet } from "../../components/admin/UserSheet.js";
import { Button } from "../../components/ui/Button.js";
import { Screen } from "../../components/ui/Screen.js";
import { useUserActions, useUserList } from "../../hooks/admin/useUsers.js";

const TABS = {
  drivers: {
    label: "Drivers",
    filters: { role: "driver", active: true },
    empty: { title: "No drivers yet", text: "Add a driver to give them a sign-in." },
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
  const [tab, setTab] = useState("drivers");
  const [adding, setAdding] = useState(false);
  const { filters, empty } = TABS[tab];
  const role = filters.role ?? "driver";

  async function save(fields) {
    const { id, temporaryPassword } = await add(fields);
    navigation.navigate("User", { id, temporaryPassword });
  }

  return (
    <Screen
      list
      title="Drivers"
      lead="menu"
      footer={<Button label={`Add ${role}`} icon="person-add" onPress={() => setAdding(true)} />}
    >
      <PagedList
        list={useUserList(filters)}
        searchLabel="Search by name, e-mail or licence"
        renderRow={(user) => (
          <UserRow user={user} onPress={() => navigation.navigate("User", { id: user.id })} />
        )}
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
