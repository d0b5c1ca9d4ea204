import { EDITIONS, findEdition, newestFirst } from "@tih/rules";
import { isUnsent, rowsOf } from "./records.js";
import { fleetOf } from "./tables.js";

// What the screens show, worked out from the stored tables. Pure, so that it is all there offline.

const NO_DOWNLOAD = { vehicles: [], openDefects: [], seq: 0 };

export const fleetData = (fleets, session) => fleets[fleetOf(session)] ?? NO_DOWNLOAD;

/** Every checklist version at hand, oldest first. */
export const knownEditions = (editions, session) =>
  [...EDITIONS, ...Object.values(editions).filter(({ server }) => server === session.server)].sort(
    (a, b) => a.checklistVersion - b.checklistVersion,
  );

/** A new phone may hold a record of a version that it never saw; the newest then gives the titles. */
export const editionOf = (record, known) =>
  findEdition(record.checklistVersion, known) ?? known[known.length - 1];

/** The user's signed inspections, newest first, each with the defects found after it. */
export function ownInspections(records, session) {
  const rows = rowsOf(records, session);
  const later = rows.filter((row) => row.entity === "defect").map((row) => row.payload);
  return rows
    .filter((row) => row.entity === "inspection")
    .map((row) => ({
      ...row.payload,
      status: isUnsent(row) ? "signed" : "synced",
      laterDefects: later
        .filter((defect) => defect.inspectionId === row.payload.id)
        .sort((a, b) => a.foundAt.localeCompare(b.foundAt)),
    }))
    .sort(newestFirst);
}
