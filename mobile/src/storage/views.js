import { EDITIONS, findEdition, signedReports } from "@tih/rules";
import { oncePerChange } from "./oncePerChange.js";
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

/** The reports that the user made or took over, newest first, each with the defects found after it. */
export const ownInspections = oncePerChange((records, session) => {
  const rows = rowsOf(records, session);
  const ofKind = (entity) => rows.filter((row) => row.entity === entity);
  const withStatus = (row) => ({ ...row.payload, status: isUnsent(row) ? "signed" : "synced" });
  return signedReports({
    inspections: ofKind("inspection").map(withStatus),
    countersignatures: ofKind("countersignature").map(withStatus),
    roadDefects: ofKind("defect").map((row) => row.payload),
  });
});
