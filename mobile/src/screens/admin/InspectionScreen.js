import { clockNote, formatDateTimeWithZone, walkAroundTime } from "@tih/rules";
import { LoadState } from "../../components/admin/LoadState.js";
import { asArrived, PhotosToCome } from "../../components/admin/PhotosToCome.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ResultList } from "../../components/record/ResultList.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspection } from "../../hooks/admin/useFleetInspections.js";
import { useTimezone } from "../../hooks/useSession.js";

function LockedRecord({ inspection }) {
  const timezone = useTimezone();
  const clock = clockNote(inspection);
  return (
    <>
      <Notice icon="lock-closed" title="Signed and locked" />
      {clock && <Notice tone="caution" icon="time" text={clock} />}
      <ReportView
        inspection={{
          ...inspection,
          defects: inspection.defects.map(asArrived),
          laterDefects: inspection.laterDefects.map(asArrived),
        }}
        extraFields={[
          ["Walk-around took", walkAroundTime(inspection)],
          ["Received", formatDateTimeWithZone(inspection.receivedAt, timezone)],
        ]}
        below={(defect) => <PhotosToCome defect={defect} />}
      />
      <ResultList inspection={inspection} />
    </>
  );
}

export function InspectionScreen({ route: { params } }) {
  const query = useInspection(params.id);
  return (
    <Screen title="Signed report">
      <LoadState query={query} />
      {query.data && <LockedRecord inspection={query.data} />}
    </Screen>
  );
}
