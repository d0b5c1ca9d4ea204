import { formatDate } from "@tih/rules";
import { StyleSheet, View } from "react-native";
import { AlertRow } from "../../components/admin/AlertRow.js";
import { DeletionRequestsButton } from "../../components/admin/DeletionRequestsButton.js";
import { LoadState } from "../../components/admin/LoadState.js";
import { Tile } from "../../components/admin/Tile.js";
import { TakeOvers } from "../../components/record/TakeOvers.js";
import { RefusedRecords } from "../../components/sending/RefusedRecords.js";
import { Button } from "../../components/ui/Button.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { SyncBanner } from "../../components/ui/SyncBanner.js";
import { Text } from "../../components/ui/Text.js";
import { useDashboard } from "../../hooks/admin/useDashboard.js";
import { useOpenAlerts } from "../../hooks/admin/useDefects.js";
import { useExceptionCount } from "../../hooks/admin/useExceptions.js";
import { usePendingCount, useSync } from "../../hooks/useSync.js";
import { useVehicles } from "../../hooks/useUnits.js";
import { RADIUS } from "../../styles/theme.js";

const ALERTS_SHOWN = 4;

const TILES = {
  noInspection: {
    label: "No inspection today",
    icon: "clipboard",
    tone: "primary",
    opens: ["Compliance", { tile: "noInspection" }],
  },
  openMajor: {
    label: "Open major defects",
    icon: "hand-left",
    tone: "danger",
    opens: ["DefectAlerts", { tab: "major" }],
  },
  openMinor: {
    label: "Open minor defects",
    icon: "warning",
    tone: "caution",
    opens: ["DefectAlerts", { tab: "minor" }],
  },
  overHours: {
    label: "Over their hours",
    icon: "time",
    tone: "danger",
    opens: ["Compliance", { tile: "overHours" }],
  },
};

/** Its count takes longer than the others, and comes after them. */
function ExceptionsTile({ onPress }) {
  const count = useExceptionCount().data?.withoutNote;
  return (
    <Tile
      label="Exceptions with no note"
      icon="flag"
      tone="caution"
      count={count}
      onPress={onPress}
    />
  );
}

function UrgentAlerts() {
  const urgent = useOpenAlerts().slice(0, ALERTS_SHOWN);
  if (urgent.length === 0) return null;
  return (
    <>
      <Text variant="heading">Most urgent defects</Text>
      <View style={styles.rows}>
        {urgent.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </View>
    </>
  );
}

export function DashboardScreen({ navigation }) {
  const dashboard = useDashboard();
  const { downloaded } = useSync();
  const pending = usePendingCount();
  const vehicles = useVehicles();
  const { date, counts, pendingDeletionRequests = 0 } = dashboard.data ?? {};
  return (
    <Screen wide title="Dashboard" lead="menu">
      {pending > 0 && <SyncBanner />}
      <LoadState query={dashboard} />
      {counts && (
        <>
          <Text variant="heading">{formatDate(date)}</Text>
          <View style={styles.tiles}>
            {Object.entries(TILES).map(([name, { opens, ...tile }]) => (
              <Tile
                key={name}
                {...tile}
                count={counts[name]}
                onPress={() => navigation.navigate(...opens)}
              />
            ))}
            <ExceptionsTile onPress={() => navigation.navigate("Exceptions")} />
          </View>
        </>
      )}
      {downloaded && vehicles.length === 0 && (
        <Notice
          title="Set up your fleet"
          text="Import or add your vehicles first, and then your drivers."
        >
          <Button label="Go to Vehicles" onPress={() => navigation.navigate("Vehicles")} />
        </Notice>
      )}
      <RefusedRecords />
      <DeletionRequestsButton waiting={pendingDeletionRequests} />
      <UrgentAlerts />
      <TakeOvers takeOvers={dashboard.data?.takeOvers} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  rows: { overflow: "hidden", borderRadius: RADIUS.card },
});
