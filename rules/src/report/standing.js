import { expiresAt, majorFirst, minutesValid } from "../inspection/validity.js";
import { DO_NOT_OPERATE, INSPECTION_REQUIRED, MUST_NOT_OPERATE } from "../inspection/wording.js";
import { defectsOn } from "../defects/units.js";
import { latestFor } from "../rig.js";
import { formatDateTime } from "../time.js";
import { unitName } from "../units.js";

// How the units in use stand now. A notice is `{tone, icon?, loud?, title, text}`.

/** For each unit: its latest report if any, what is left of its 24 hours, and its open defects. */
export const standingsOf = ({ units, inspections, openDefects, now }) =>
  units.map((unit) => {
    const report = latestFor(inspections, unit);
    return {
      unit,
      report,
      minutesLeft: report ? minutesValid(report, now) : 0,
      defects: defectsOn(openDefects, [unit]).sort(majorFirst),
    };
  });

const unitNames = (defects) => [...new Set(defects.map(({ unit }) => unitName(unit)))].join(", ");

/** What these open defects forbid: all driving, or driving under some condition. */
export function operatingNotices(openDefects) {
  const placed = openDefects.filter((defect) => defect.unit);
  const majors = placed.filter((defect) => defect.severity === "major");
  const grounding = majors.length > 0 && {
    tone: "danger",
    icon: "hand-left",
    loud: true,
    title: MUST_NOT_OPERATE,
    text: `${DO_NOT_OPERATE}: major defect on ${unitNames(majors)}.`,
  };
  const conditions = [...new Set(placed.flatMap((defect) => defect.warning ?? []))].map(
    (warning) => ({
      tone: "caution",
      title: warning,
      text: unitNames(placed.filter((defect) => defect.warning === warning)),
    }),
  );
  return grounding ? [grounding, ...conditions] : conditions;
}

/** One notice for all the units that no valid report covers, or none. */
export function inspectionNotices(standings, timezone) {
  const reasons = standings
    .filter(({ minutesLeft }) => minutesLeft === 0)
    .map(({ unit, report }) =>
      report
        ? `The report for ${unitName(unit)} ran out ${formatDateTime(expiresAt(report), timezone)}.`
        : `No report for ${unitName(unit)}.`,
    );
  if (reasons.length === 0) return [];
  return [
    { tone: "caution", icon: "clipboard", title: INSPECTION_REQUIRED, text: reasons.join(" ") },
  ];
}

/** All that the records hold against driving these units, the gravest first. */
export const rigNotices = (standings, timezone) => [
  ...operatingNotices(standings.flatMap((standing) => standing.defects)),
  ...inspectionNotices(standings, timezone),
];

/** The standing whose report runs out first, or undefined with no units. */
export const firstToRunOut = (standings) =>
  [...standings].sort((a, b) => a.minutesLeft - b.minutesLeft)[0];
