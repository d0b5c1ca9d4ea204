import { useNavigation } from "@react-navigation/native";
import { defectPlace, formatDateTime } from "@tih/rules";
import { useQueuedRepair } from "../../hooks/admin/useRepairs.js";
import { useTimezone } from "../../hooks/useSession.js";
import { Badge, SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";

const REPAIR_BADGES = {
  waiting: { label: "Repair waiting to send", icon: "time", quiet: true },
  refused: { label: "Repair refused", icon: "alert-circle", tone: "danger", quiet: true },
  sent: { label: "Repaired", icon: "build", tone: "good" },
};

export function AlertRow({ defect }) {
  const navigation = useNavigation();
  const timezone = useTimezone();
  const queued = useQueuedRepair(defect.id);
  const repair = REPAIR_BADGES[defect.state === "repaired" ? "sent" : queued?.status];
  const found = [formatDateTime(defect.foundAt, timezone), defect.driverName].filter(Boolean);
  return (
    <ListRow
      title={defect.text}
      detail={`${defectPlace(defect)}\n${found.join(" · ")}`}
      badges={
        <>
          <SeverityBadge severity={defect.severity} />
          {defect.timesReported > 1 && (
            <Badge quiet label={`Reported ${defect.timesReported} times`} />
          )}
          {repair && <Badge {...repair} />}
        </>
      }
      onPress={() => navigation.navigate("Defect", { defect })}
    />
  );
}
