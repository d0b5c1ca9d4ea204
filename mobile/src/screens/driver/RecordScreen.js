import { defectsOn, walkAroundTime } from "@tih/rules";
import { DefectLine } from "../../components/defect/DefectLine.js";
import { OperatingNotices, ReportNowNotice } from "../../components/defect/DefectNotices.js";
import { ReportView } from "../../components/record/ReportView.js";
import { ResultList } from "../../components/record/ResultList.js";
import { ShareButton } from "../../components/record/ShareButton.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { Card } from "../../components/ui/Card.js";
import { EmptyState } from "../../components/ui/EmptyState.js";
import { Notice } from "../../components/ui/Notice.js";
import { Screen } from "../../components/ui/Screen.js";
import { useInspections } from "../../hooks/useInspections.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";

/** A locked record. `params.just` is "signed" or "reported" straight after the driver added to it. */
export function RecordScreen({ navigation, route: { params } }) {
  const inspection = useInspections().find(({ id }) => id === params.id);
  const openDefects = useOpenDefects();
  if (!inspection) {
    return (
      <Screen title="Signed report">
        <EmptyState icon="clipboard-outline" title="This report is no longer on this device." />
      </Screen>
    );
  }

  const { units, status, defects, laterDefects } = inspection;
  const reported = params.just === "reported" && laterDefects[laterDefects.length - 1];
  const whereabouts =
    status === "synced" ? "Sent to your fleet." : "Saved on this device, and waiting to send.";
  return (
    <Screen
      title="Signed report"
      footer={
        <ButtonRow>
          <ShareButton inspections={[inspection]} />
          {params.just && <Button label="Done" style={share} onPress={() => navigation.goBack()} />}
        </ButtonRow>
      }
    >
      {params.just && <OperatingNotices defects={defectsOn(openDefects, units)} />}
      {(reported || (params.just && defects.length > 0)) && <ReportNowNotice />}
      {reported ? (
        <Card title="Defect recorded">
          <DefectLine timed defect={reported} />
        </Card>
      ) : (
        <Notice icon="lock-closed" title="Signed and locked" text={whereabouts} />
      )}
      <ReportView
        inspection={inspection}
        extraFields={[["Walk-around took", walkAroundTime(inspection)]]}
      />
      <ResultList inspection={inspection} />
    </Screen>
  );
}
