import { photosOf, RECORD_KINDS } from "@tih/rules";

const hasArrays = (value, ...keys) => keys.every((key) => Array.isArray(value?.[key]));

const isInspection = (payload) =>
  hasArrays(payload, "units", "results", "defects") && hasArrays(payload.signature, "strokes");

const isAccount = (row) => row.user?.id && row.fleet?.id && row.access;

/** Each table, with what a row must have for the screens to open it. */
const ROW_CHECKS = {
  // One row, "current": who is or was last signed in, and their cached access.
  session: isAccount,
  // Per user: the session row of each person who used this device before the present one.
  accounts: isAccount,
  // One row per signed record, holding its own place in the queue.
  records: (row) =>
    row.entity in RECORD_KINDS &&
    [row.key, row.owner, row.fleet, row.payload?.id].every(Boolean) &&
    [row.seq, row.sentSeq].every(Number.isInteger) &&
    hasArrays(row, "outbox") &&
    (row.entity !== "inspection" || isInspection(row.payload)) &&
    photosOf(row).every((photo) => photo.id),
  // Per driver: the inspection under way, and a road defect being written.
  drafts: (row) => row.marks && hasArrays(row, "units", "defects"),
  // Per photo: one that was taken for a form which is not a draft.
  heldPhotos: (row) => Number.isFinite(row.takenAt),
  // Per driver: the trailers that are hooked.
  rigs: (row) => hasArrays(row, "trailers"),
  // Per fleet: the vehicles and open defects as last downloaded.
  fleets: (row) => hasArrays(row, "vehicles", "openDefects") && Number.isInteger(row.seq),
  // Checklist versions newer than the bundled ones.
  editions: (row) => hasArrays(row, "checklist", "busChecklist"),
  // Rows that could not be read, kept as they were found.
  damaged: (row) => typeof row.text === "string",
};

export const TABLES = Object.keys(ROW_CHECKS);

export const isReadable = (table, row) => Boolean(ROW_CHECKS[table](row));

export const currentSession = (state) => state.session.current;

// Local records are keyed by server and user; what every driver may see, by server and fleet. A
// session that has come to a new address or a new id names the keys that it had before.
export const ownerOf = (session) => session.owner ?? `${session.server}|${session.user.id}`;
export const fleetOf = (session) => session.fleetKey ?? `${session.server}|${session.fleet.id}`;
