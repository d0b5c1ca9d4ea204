import { defectsOfReport } from "@tih/rules";
import { FlagNews } from "../../components/alert/FlagNews.js";
import { Notices, ReportNowNotice } from "../../components/defect/DefectNotices.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ShareButton } from "../../components/record/ShareButton.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { InspectionRequired } from "../../components/unit/RigNotices.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useReportModel } from "../../hooks/useReportModel.js";
import { useShareReports } from "../../hooks/useShare.js";

function SignedReport({ inspection, just, onDone }) {
  const model = useReportModel({ inspections: [inspection], openDefects: useOpenDefects() });
  const sharing = useShareReports(model);
  const { status, laterDefects } = inspection;
  const reported = just === "reported" && laterDefects[laterDefects.length - 1];
  const toPhoneIn = reported ? [reported] : just ? defectsOfReport(inspection) : [];
  const whereabouts =
    status === "synced" ? "Sent to your fleet." : "Saved on this device, and waiting to send.";
  return (
    <Screen
      title="Signed report"
      footer={
        <ButtonRow>
          <ShareButton sharing={sharing} />
          {just && <Button label="Done" style={share} onPress={onDone} />}
        </ButtonRow>
      }
    >
      <Notices notices={model.notices} />
      {just && <FlagNews />}
      {reported && <InspectionRequired unit={reported.unit} />}
      {toPhoneIn.length > 0 && <ReportNowNotice defects={toPhoneIn} />}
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
