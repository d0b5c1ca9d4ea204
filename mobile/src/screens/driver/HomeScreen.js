import { hasMajor } from "@tih/rules";
import { useEffect, useRef } from "react";
import { FlagNews } from "../../components/alert/FlagNews.js";
import { HoursCard } from "../../components/hours/HoursCard.js";
import { HoursNotices } from "../../components/hours/HoursNotices.js";
import { ShiftQuestions } from "../../components/hours/ShiftQuestions.js";
import { DraftCard } from "../../components/inspection/DraftCard.js";
import { Screen } from "../../components/ui/Screen.js";
import { StorageNotice } from "../../components/ui/StorageNotice.js";
import { SyncBanner, useSyncAction } from "../../components/ui/SyncBanner.js";
import { HomeButtons } from "../../components/unit/HomeButtons.js";
import { NoVehicles } from "../../components/unit/NoVehicles.js";
import { RigCard } from "../../components/unit/RigCard.js";
import {
  DrivingWarning,
  LeftTheRig,
  UnrecordedMajor,
  ValidUntil,
} from "../../components/unit/RigNotices.js";
import { useDraft } from "../../hooks/useDraft.js";
import { useDraftedMajor } from "../../hooks/useDraftedMajor.js";
import { useHoursSummary } from "../../hooks/useHours.js";
import { useReportPhotos } from "../../hooks/useReportPhotos.js";
import { useRig, useStandings, useVehicles } from "../../hooks/useUnits.js";

/** From the top: what stands against driving, until when the rig is covered, and its units. */
export function HomeScreen() {
  const hasDraft = useDraft("inspection", () => true);
  const { power, units } = useRig();
  const standings = useStandings(units);
  useReportPhotos(standings.flatMap(({ report }) => report ?? []));
  const hasUnits = useVehicles().length + units.length > 0;
  const hours = useHoursSummary();
  const syncAction = useSyncAction();
  const isGrounded = standings.some(({ defects }) => hasMajor(defects));
  const hasDraftedMajor = useDraftedMajor(units);
  const isCovered = power && standings.every(({ minutesLeft }) => minutesLeft > 0);

  // A flagged trailer is hooked further down, out of sight of its warning.
  const scroll = useRef(null);
  useEffect(() => {
    if (isGrounded) scroll.current?.scrollTo({ y: 0 });
  }, [isGrounded]);

  return (
    <Screen
      title="Home"
      lead="menu"
      action={syncAction}
      scrollRef={scroll}
      footer={<HomeButtons hasDraft={hasDraft} standings={standings} />}
    >
      {hasUnits && <DrivingWarning />}
      {hasDraftedMajor && !isGrounded && <UnrecordedMajor />}
      <FlagNews />
      <HoursNotices notices={hours.notices} />
      <ShiftQuestions summary={hours} />
      {isCovered && !isGrounded && !hasDraftedMajor && <ValidUntil standings={standings} />}
      <SyncBanner onlyTrouble />
      <LeftTheRig />
      {hasDraft && <DraftCard />}
      {hasUnits ? <RigCard canInspect={!hasDraft} /> : <NoVehicles />}
      <HoursCard summary={hours} />
      <StorageNotice />
    </Screen>
  );
}
