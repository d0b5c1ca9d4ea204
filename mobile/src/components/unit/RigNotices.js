import {
  expiresAt,
  firstToRunOut,
  formatMinutes,
  formatSoon,
  INSPECTION_REQUIRED,
  inspectionNotices,
  rigNotices,
  unitName,
} from "@tih/rules";
import { useEffect } from "react";
import { useNow } from "../../hooks/useNow.js";
import { useTimezone } from "../../hooks/useSession.js";
import { useRig, useStandings } from "../../hooks/useUnits.js";
import { Notices } from "../defect/DefectNotices.js";
import { Button } from "../ui/Button.js";
import { Notice } from "../ui/Notice.js";

const RUNNING_OUT_MIN = 120;

const NO_VEHICLE = {
  tone: "caution",
  icon: "clipboard",
  title: INSPECTION_REQUIRED,
  text: "You have no report for a truck or bus.",
};

/** What the records hold against driving the rig. Nothing, if they hold nothing. */
export function DrivingWarning() {
  const { power, units } = useRig();
  const notices = rigNotices(useStandings(units), useTimezone());
  const isSaid = notices.some(({ title }) => title === INSPECTION_REQUIRED);
  return <Notices notices={power || isSaid ? notices : [...notices, NO_VEHICLE]} />;
}

/** A driver who backs out of a major defect must not be met by a green Home. */
export const UnrecordedMajor = () => (
  <Notice
    tone="danger"
    icon="hand-left"
    title="Major defect not recorded yet"
    text="Do not drive. Finish what you started, so that your fleet gets it."
  />
);

/** Shows unless a valid report covers the unit. */
export const InspectionRequired = ({ unit }) => (
  <Notices notices={inspectionNotices(useStandings([unit]), useTimezone())} />
);

/** Until when the whole rig is covered, unless something stands against driving it. */
export function ValidUntil({ standings }) {
  const timezone = useTimezone();
  const now = useNow();
  const { unit, report, minutesLeft } = firstToRunOut(standings);
  const whose = standings.some((other) => other.report !== report) ? ` for ${unitName(unit)}` : "";
  return (
    <Notice
      loud
      tone={minutesLeft > RUNNING_OUT_MIN ? "good" : "caution"}
      icon="time"
      title={`Valid until ${formatSoon(expiresAt(report), now, timezone)}`}
      text={`Report${whose}: ${formatMinutes(minutesLeft)} left`}
    />
  );
}

/** Says why the roster took a unit out of the rig, until the driver has read it. */
export function LeftTheRig() {
  const { left, isSeen, markSeen } = useRig();
  const hasNews = left.length > 0;
  useEffect(() => {
    if (!hasNews && !isSeen) markSeen();
  }, [hasNews, isSeen, markSeen]);
  if (!hasNews) return null;
  return (
    <Notice title="Taken out of your rig" text={left.join(" ")}>
      <Button label="Got it" look="outline" onPress={() => markSeen()} />
    </Notice>
  );
}
