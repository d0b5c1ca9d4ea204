import { inspectionNotices, standingsOf } from "@tih/rules";
import { Notices, ReportNowNotice } from "../../components/defect/DefectNotices.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ShareButton } from "../../components/record/ShareButton.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useNow } from "../../hooks/useNow.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useReportModel } from "../../hooks/useReportModel.js";
import { useTimezone } from "../../hooks/useSession.js";

/** Filing a defect under a report does not make that report cover its unit. */
function InspectionStillRequired({ unit }) {
  const known = { inspections: useInspections(), openDefects: [], now: useNow() };
  const standings = standingsOf({ units: [unit], ...known });
  return <Notices notices={inspectionNotices(standings, useTimezone())} />;
}

function SignedReport({ inspection, just, onDone }) {
  const model = useReportModel({ inspections: [inspection], openDefects: useOpenDefects() });
  const { status, defects, laterDefects } = inspection;
  const reported = just === "reported" && laterDefects[laterDefects.length - 1];
  const whereabouts =
    status === "synced" ? "Sent to your fleet." : "Saved on this device, and waiting to send.";
  return (
    <Screen
      title="Signed report"
      footer={
        <ButtonRow>
          <ShareButton model={model} />
          {just && <Button label="Done" style={share} onPress={onDone} />}
        </ButtonRow>
      }
    >
      <Notices notices={model.notices} />
      {reported && <InspectionStillRequired unit={reported.unit} />}
      {(reported || (just && defects.length > 0)) && <ReportNowNotice />}
      {reported ? (
        <Notice icon="lock-closed" title="Defect recorded" />
      ) : (
        <Notice icon="lock-closed" title="Signed and locked" text={whereabouts} />
      )}
      <ReportView model={model} />
    </Screen>
  );
}

/** A locked record. `params.just` is "signed" or "reported" straight after the driver added to it. */
export function RecordScreen({ navigation, route: { params } }) {
  const inspection = useInspections().find(({ id }) => id === params.id);
  if (!inspection) {
    return (
      <Screen title="Signed report">
        <EmptyState icon="clipboard-outline" title="This report is no longer on this device." />
      </Screen>
    );
  }
  return (
    <SignedReport inspection={inspection} just={params.just} onDone={() => navigation.goBack()} />
  );
}
