import {
  defectsOf,
  defectState,
  isClosing,
  isDriversFix,
  majorFirst,
  onRosterUnit,
  toSharedDefect,
} from "@tih/rules";
import { oncePerChange } from "./oncePerChange.js";
import { isUnsent } from "./records.js";
import { fleetOf } from "./tables.js";
import { fleetData } from "./views.js";

/** What anyone in the fleet recorded on this device that its last download cannot include. */
export function rowsSinceDownload(records, fleets, session) {
  const fleet = fleetOf(session);
  const { seq } = fleetData(fleets, session);
  return Object.values(records)
    .filter((row) => row.fleet === fleet && (isUnsent(row) || row.sentSeq > seq))
    .sort((a, b) => a.seq - b.seq);
}

/**
 * One defect per open alert in the fleet: the server's list, plus what anyone signed on this phone
 * since. Of another driver's defect, only what every driver may see. Only the server clears a flag.
 */
export const openDefects = oncePerChange((records, fleets, session) => {
  const { openDefects: listed, vehicles } = fleetData(fleets, session);
  const downloaded = listed.map((defect) => onRosterUnit(defect, vehicles));
  const rows = rowsSinceDownload(records, fleets, session);
  const reports = rows.flatMap(defectsOf).map((report) => onRosterUnit(report, vehicles));
  const actions = rows
    .filter(({ entity, payload }) => entity === "defectAction" && !isClosing(payload))
    .map((row) => row.payload);

  // A large fleet's list is long, and this runs as the app starts: most of it stands as it is.
  const touched = new Set([
    ...reports.map((report) => report.vehicleId),
    ...downloaded.flatMap((it) => (actions.some((a) => a.defectId === it.id) ? it.vehicleId : [])),
  ]);
  const leads = downloaded.filter((defect) => touched.has(defect.vehicleId));
  const alerts = defectState(
    [...leads.map((lead) => ({ ...lead, alertId: lead.id })), ...reports],
    actions,
  ).map(toOpenDefect);
  return [...downloaded.filter((it) => !touched.has(it.vehicleId)), ...alerts].sort(majorFirst);
});

function toOpenDefect({ id, reports, progress }) {
  const lead = reports.find((report) => report.id === id);
  const isOutdated = isDriversFix(lead.progress) && reports.length > 1;
  return toSharedDefect(lead, progress ?? (isOutdated ? null : (lead.progress ?? null)));
}
