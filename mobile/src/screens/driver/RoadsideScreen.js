import { useState } from "react";
import { Notices } from "../../components/defect/DefectNotices.js";
import { RoadsideHours } from "../../components/hours/RoadsideHours.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ScheduleSheet } from "../../components/record/ScheduleSheet.js";
import { ShareButton } from "../../components/record/ShareButton.js";
import { UnitsInUse } from "../../components/record/UnitsInUse.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Screen } from "../../components/ui/Screen.js";
import { useAfterPaint } from "../../hooks/useAfterPaint.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useReportModel } from "../../hooks/useReportModel.js";
import { useShareRoadside } from "../../hooks/useShare.js";
import { useRig } from "../../hooks/useUnits.js";
import { useWayBack } from "../../navigation/useWayBack.js";

// The hours are far below the report, so they are drawn just after it.
const HoursBelow = (props) => useAfterPaint() && <RoadsideHours {...props} />;

/** Reads only what is on this device. */
export function RoadsideScreen() {
  useWayBack();
  const inspections = useInspections();
  const model = useReportModel({
    inspections,
    unitsInUse: useRig().units,
    openDefects: useOpenDefects(),
  });
  const sharing = useShareRoadside(model);
  const [showSchedule, setShowSchedule] = useState(false);
  const schedule = model.reports[0]?.report.schedule ?? 1;
  return (
    <Screen
      title="Roadside View"
      footer={
        <ButtonRow>
          <Button
            label={`Schedule ${schedule}`}
            look="outline"
            style={share}
            onPress={() => setShowSchedule(true)}
          />
          {model.reports.length > 0 && <ShareButton sharing={sharing} />}
        </ButtonRow>
      }
    >
      <Notices notices={model.notices.filter((notice) => notice.loud)} />
      {model.units.length > 0 && <UnitsInUse units={model.units} />}
      <Notices notices={model.notices.filter((notice) => !notice.loud)} />
      {inspections.length === 0 && (
        <EmptyState icon="clipboard-outline" title="No signed inspection on this device." />
      )}
      <ReportView large localOnly foldItems model={model} />
      <HoursBelow nameOf={model.nameOf} />
      {showSchedule && <ScheduleSheet schedule={schedule} onClose={() => setShowSchedule(false)} />}
    </Screen>
  );
}
