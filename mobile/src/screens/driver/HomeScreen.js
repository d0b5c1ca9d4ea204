import { defectsOn } from "@tih/rules";
import { RoadsideButton } from "../../components/account/RoadsideButton.js";
import { OperatingNotices } from "../../components/defect/DefectNotices.js";
import { ReportDefectButton } from "../../components/defect/ReportDefectButton.js";
import { ForgottenPunch } from "../../components/hours/ForgottenPunch.js";
import { HoursCard } from "../../components/hours/HoursCard.js";
import { HoursNotices } from "../../components/hours/HoursNotices.js";
import { DraftCard } from "../../components/inspection/DraftCard.js";
import { Button, ButtonRow, share } from "../../components/ui/Button.js";
import { Screen } from "../../components/ui/Screen.js";
import { SyncBanner } from "../../components/ui/SyncBanner.js";
import { NoVehicles } from "../../components/unit/NoVehicles.js";
import { RigCard } from "../../components/unit/RigCard.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useHoursSummary } from "../../hooks/useHours.js";
import { useOpenDefects } from "../../hooks/useOpenDefects.js";
import { useRig, useVehicles } from "../../hooks/useUnits.js";

export function HomeScreen({ navigation }) {
  const hasDraft = useDraft("inspection", () => true);
  const { units } = useRig();
  const vehicles = useVehicles();
  const hours = useHoursSummary();
  const openDefects = useOpenDefects();
  return (
    <Screen
      title="Home"
      lead="menu"
      footer={
        <>
          <ButtonRow>
            <ReportDefectButton />
            <RoadsideButton icon={null} style={share} />
          </ButtonRow>
          <Button
            label={hasDraft ? "Resume Inspection" : "Start Inspection"}
            icon="clipboard"
            style={{ minHeight: 64 }}
            onPress={() => navigation.navigate(hasDraft ? "Checklist" : "StartInspection")}
          />
        </>
      }
    >
      <SyncBanner />
      <OperatingNotices defects={defectsOn(openDefects, units)} />
      <HoursNotices notices={hours.notices} />
      <ForgottenPunch punch={hours.forgottenPunch} />
      {hasDraft && <DraftCard />}
      {vehicles.length + units.length > 0 ? <RigCard canInspect={!hasDraft} /> : <NoVehicles />}
      <HoursCard summary={hours} />
    </Screen>
  );
}
