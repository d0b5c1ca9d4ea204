import { useClosedAlertList, useOpenAlerts } from "../../hooks/admin/useDefects.js";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { ALERT_COLUMNS, AlertRow, useOpenAlert } from "../admin/AlertRow.js";
import { LoadState } from "../admin/LoadState.js";
import { Table } from "../admin/Table.js";
import { Button } from "../ui/Button.js";
import { Card } from "../ui/Card.js";
import { Text } from "../ui/Text.js";

const REPAIRS_AT_A_TIME = 5;

const COLUMNS = ALERT_COLUMNS.filter(({ title }) => title !== "Unit");

function Alerts({ label, items, empty }) {
  const open = useOpenAlert();
  const atDesk = useHasSidebar();
  if (items.length === 0) return <Text variant="detail">{empty}</Text>;
  if (atDesk) return <Table label={label} columns={COLUMNS} items={items} onOpen={open} />;
  return items.map((alert) => <AlertRow flush key={alert.id} alert={alert} />);
}

export function UnitOpenDefects({ vehicleId }) {
  const alerts = useOpenAlerts().filter((alert) => alert.vehicleId === vehicleId);
  return (
    <Card title="Open defects">
      <Alerts label="Open defects" items={alerts} empty="No open defects" />
    </Card>
  );
}

/** One unit's repairs, from the latest back. */
export function UnitRepairs({ vehicleId }) {
  const { query, items } = useClosedAlertList({ vehicleId, limit: REPAIRS_AT_A_TIME });
  return (
    <Card title="Repairs">
      <LoadState query={query} />
      {items && <Alerts label="Repairs" items={items} empty="No defect is closed yet" />}
      {query.hasNextPage && (
        <Button
          label="Show earlier repairs"
          look="plain"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
