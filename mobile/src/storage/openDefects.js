import { defectsOf, majorFirst } from "@tih/rules";
import { isUnsent } from "./records.js";
import { fleetOf } from "./tables.js";
import { fleetData } from "./views.js";

/**
 * One defect per open alert in the fleet: the server's list, plus what anyone signed on this phone
 * that the list cannot include yet. Of another driver's defect, only what every driver may see.
 */
export function openDefects(records, fleets, session) {
  const downloaded = fleetData(fleets, session);
  const fleet = fleetOf(session);
  const rows = Object.values(records).filter((row) => row.fleet === fleet);
  const local = rows
    .filter((row) => isUnsent(row) || row.sentSeq > downloaded.seq)
    .sort((a, b) => a.seq - b.seq)
    .flatMap(defectsOf)
    .map(({ photoIds, inspectionId, driverId, driverName, ...shared }) => shared);
  const continued = new Map(rows.flatMap(defectsOf).map((it) => [it.id, it.continuesDefectId]));
  const alerts = new Map();
  for (const defect of [...downloaded.openDefects, ...local]) {
    const original = originalOf(defect.id, continued);
    if (!alerts.has(original)) alerts.set(original, defect);
  }
  return [...alerts.values()].sort(majorFirst);
}

/** Follows "Still there" back to the first report, as far as this phone knows the way. */
function originalOf(id, continued) {
  const chain = new Set([id]);
  for (const link of chain) chain.add(continued.get(link) ?? link);
  return [...chain].pop();
}
