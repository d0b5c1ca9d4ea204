import {
  defectSummary,
  formatDateTime,
  hasMajor,
  KIND_LABELS,
  NO_DEFECTS,
  unitName,
} from "@tih/rules";
import { useTimezone } from "../../hooks/useSession.js";
import { Badge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";

export function DefectSummaryBadge({ defects }) {
  if (defects.length === 0) return <Badge quiet tone="good" label={NO_DEFECTS} />;
  return (
    <Badge quiet tone={hasMajor(defects) ? "danger" : "caution"} label={defectSummary(defects)} />
  );
}

/** An inspection in a list. `detail` adds to its grey line. */
export function InspectionRow({ inspection, detail, onPress }) {
  const timezone = useTimezone();
  const { units, kind, signedAt, defects, laterDefects, status } = inspection;
  const when = formatDateTime(signedAt, timezone);
  return (
    <ListRow
      title={units.map(unitName).join(" + ")}
      detail={[when, KIND_LABELS[kind], detail].filter(Boolean).join(" · ")}
      badges={
        <>
          <DefectSummaryBadge defects={[...defects, ...laterDefects]} />
          {status === "signed" && <Badge quiet icon="time" label="Waiting to send" />}
        </>
      }
      onPress={onPress}
    />
  );
}
