import {
  defectsOn,
  expiresAt,
  formatDateTime,
  latestFor,
  minutesValid,
  roadsideReports,
  unitName,
  unitPlate,
} from "@tih/rules";
import { Fragment, useDeferredValue, useState } from "react";
import { DefectList } from "../../components/defect/DefectList.js";
import { OperatingNotices } from "../../components/defect/DefectNotices.js";
import { RoadsideHours } from "../../components/hours/RoadsideHours.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ResultList } from "../../components/record/ResultList.js";
import { ScheduleSheet } from "../../components/record/ScheduleSheet.js";
import { ShareButton } from "../../components/record/ShareButton.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig } from "../../hooks/useUnits.js";
import { useWayBack } from "../../navigation/useWayBack.js";

function Validity({ report }) {
  const timezone = useTimezone();
  const valid = minutesValid(report, useNow()) > 0;
  const until = formatDateTime(expiresAt(report), timezone);
  return (
    <Notice
      loud
      tone={valid ? "primary" : "caution"}
      icon="time"
      title={valid ? "Within 24 hours" : "Over 24 hours old"}
      text={`${report.units.map(unitName).join(" + ")}: ${valid ? "until" : "ran out"} ${until}`}
    />
  );
}

function Items({ report }) {
  const [shown, setShown] = useState(false);
  if (shown) return <ResultList inspection={report} />;
  return <Button label="Show the items inspected" look="outline" onPress={() => setShown(true)} />;
}

/** Reads only what is on this device. */
export function RoadsideScreen() {
  useWayBack();
  const inspections = useInspections();
  const { units } = useRig();
  const reports = roadsideReports(inspections, units);
  const open = defectsOn(useOpenDefects(), units.length > 0 ? units : (reports[0]?.units ?? []));
  const [showSchedule, setShowSchedule] = useState(false);
  // The hours are far below the report, so they are drawn just after it.
  const reportShown = useDeferredValue(true, false);
  const schedule = reports[0]?.schedule ?? 1;
  const onReports = reports.flatMap(({ defects, laterDefects }) => [...defects, ...laterDefects]);
  const elsewhere = open.filter(
    ({ id }) =>
      !onReports.some((defect) =>
        [defect.id, defect.continuesDefectId, defect.alertId].includes(id),
      ),
  );
  const uninspected =
    reports.length > 0 ? units.filter(({ id }) => !latestFor(inspections, id)) : [];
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
          {reports.length > 0 && <ShareButton inspections={reports} />}
        </ButtonRow>
      }
    >
      {reports.length === 0 && (
        <EmptyState icon="clipboard-outline" title="No signed inspection on this device." />
      )}
      <OperatingNotices defects={open} />
      {uninspected.map((unit) => (
        <Notice
          key={unit.id}
          tone="caution"
          title={`No report for ${unitName(unit)}`}
          text={unitPlate(unit)}
        />
      ))}
      {reports.map((report) => (
        <Fragment key={report.id}>
          <Validity report={report} />
          <ReportView large localOnly inspection={report} />
          <Items report={report} />
        </Fragment>
      ))}
      <DefectList large timed title="Open from other reports" defects={elsewhere} />
      {reportShown && <RoadsideHours />}
      {showSchedule && <ScheduleSheet schedule={schedule} onClose={() => setShowSchedule(false)} />}
    </Screen>
  );
}
