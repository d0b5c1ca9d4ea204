import { toMs } from "../time.js";
import { byCaution } from "./evaluate.js";

export const recordedMs = ({ recordedAt, receivedAt, at, inAt }) =>
  toMs(recordedAt ?? receivedAt ?? at ?? inAt);

/** Groups each record with its corrections, also when the original is not among the records. */
function chainsOf(records) {
  const parents = new Map(records.map((record) => [record.id, record.editedFrom]));
  const replaced = new Set(records.map((record) => record.editedFrom).filter(Boolean));
  const chains = new Map();
  for (const record of records) {
    const seen = new Set();
    let root = record.id;
    for (; parents.get(root) && !seen.has(root); root = parents.get(root)) seen.add(root);
    const key = record.editedFrom || replaced.has(record.id) ? root : record;
    if (!chains.has(key)) chains.set(key, []);
    chains.get(key).push(record);
  }
  return { chains: [...chains.values()], replaced };
}

/** For each record `[version, originals]`: the one that stands, and those it replaced, oldest first. */
function standingVersions(records) {
  const { chains, replaced } = chainsOf(records);
  // A correction outranks what it corrects even if the phone's clock went back in between.
  const byStanding = (a, b) =>
    replaced.has(b.id) - replaced.has(a.id) ||
    Boolean(a.editedFrom) - Boolean(b.editedFrom) ||
    recordedMs(a) - recordedMs(b) ||
    (a.id < b.id ? -1 : 1);
  return chains.map((versions) => [versions.sort(byStanding).pop(), versions]);
}

/** The log as it stands, withdrawn entries included, in order of time: `{at, event, originals}`. */
export const standingEntries = (dutyEvents) =>
  standingVersions(dutyEvents)
    .map(([event, originals]) => ({ at: toMs(event.at), event, originals }))
    .sort(
      (a, b) =>
        a.at - b.at || recordedMs(a.event) - recordedMs(b.event) || byCaution(a.event, b.event),
    );

/** The same for punches, in order of their in time: `{from, punch, originals}`. */
export const standingPunches = (shiftPunches) =>
  standingVersions(shiftPunches)
    .map(([punch, originals]) => ({ from: toMs(punch.inAt), punch, originals }))
    .sort((a, b) => a.from - b.from || Boolean(a.punch.outAt) - Boolean(b.punch.outAt));
