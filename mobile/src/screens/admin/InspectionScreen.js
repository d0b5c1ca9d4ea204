import { clockNote } from "@tih/rules";
import { LoadState } from "../../components/admin/LoadState.js";
import { asArrived, PhotosToCome } from "../../components/admin/PhotosToCome.js";
import { Notices } from "../../components/defect/DefectNotices.js";
import { ReportView } from "../../components/record/ReportView.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspection } from "../../hooks/admin/useFleetInspections.js";
import { useReportModel } from "../../hooks/useReportModel.js";

function LockedRecord({ inspection }) {
  const clock = clockNote(inspection);
  const model = useReportModel({
    inspections: [
      {
        ...inspection,
        defects: inspection.defects.map(asArrived),
        laterDefects: inspection.laterDefects.map(asArrived),
      },
    ],
  });
  return (
    <>
      <Notices notices={model.notices} />
      <Notice icon="lock-closed" title="Signed and locked" />
      {clock && <Notice tone="caution" icon="time" text={clock} />}
      <ReportView model={model} below={(defect) => <PhotosToCome defect={defect} />} />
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
