import { formatDateTime, KIND_LABELS, signersOf, unitName, walkAroundTime } from "@tih/rules";
import { DefectSummaryBadge, InspectionRow } from "../record/InspectionRow.js";

export const FleetInspectionRow = ({ inspection, onPress }) => (
  <InspectionRow
    inspection={inspection}
    detail={`${signersOf(inspection)} · Walk-around: ${walkAroundTime(inspection)}`}
    onPress={onPress}
  />
);

export const inspectionColumns = (timezone) => [
  { title: "Units", share: 3, cell: ({ units }) => units.map(unitName).join(" + ") },
  { title: "Signed", share: 3, cell: ({ signedAt }) => formatDateTime(signedAt, timezone) },
  { title: "Trip", share: 1.6, cell: ({ kind }) => KIND_LABELS[kind] },
  { title: "Driver", share: 3, cell: signersOf },
  { title: "Walk-around", share: 2, cell: walkAroundTime },
  {
    title: "Defects",
    share: 3,
    cell: ({ defects, laterDefects }) => (
      <DefectSummaryBadge defects={[...defects, ...laterDefects]} />
    ),
  },
];
