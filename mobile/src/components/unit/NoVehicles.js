import { useSync } from "../../hooks/useSync.js";
import { Button } from "../ui/Button.js";
import { EmptyState, Loading } from "../ui/EmptyState.js";
import { NO_VEHICLES } from "./UnitSheet.js";

/** An empty fleet, or one that has yet to reach this device. */
export function NoVehicles() {
  const { busy, downloaded, refreshError, refresh } = useSync();
  if (!downloaded && !refreshError) return <Loading />;
  return (
    <EmptyState
      icon="bus-outline"
      title={downloaded ? NO_VEHICLES : "Connect once to get your fleet's vehicles."}
      text={refreshError?.message}
    >
      <Button label="Check again" look="outline" busy={busy} onPress={refresh} />
    </EmptyState>
  );
}
