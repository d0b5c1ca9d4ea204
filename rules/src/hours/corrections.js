import { toMs } from "../time.js";
import { byCaution } from "./evaluate.js";

export const recordedMs = (event) => toMs(event.recordedAt ?? event.receivedAt ?? event.at);

const byRecording = (a, b) => recordedMs(a) - recordedMs(b) || byCaution(a, b);

/** Groups each event with its corrections, also when the original is not among the events. */
function chainsOf(dutyEvents) {
  const parents = new Map(dutyEvents.map((event) => [event.id, event.editedFrom]));
  const replaced = new Set(dutyEvents.map((event) => event.editedFrom).filter(Boolean));
  const chains = new Map();
  for (const event of dutyEvents) {
    const seen = new Set();
    let root = event.id;
    for (; parents.get(root) && !seen.has(root); root = parents.get(root)) seen.add(root);
    const key = event.editedFrom || replaced.has(event.id) ? root : event;
    if (!chains.has(key)) chains.set(key, []);
    chains.get(key).push(event);
  }
  return { chains: [...chains.values()], replaced };
}

/**
 * The log as it stands, in order of time: `{at, event, originals}`, where `event` is the version
 * that counts and `originals` are those that it replaced, oldest first.
 */
export function standingEntries(dutyEvents) {
  const { chains, replaced } = chainsOf(dutyEvents);
  // A correction outranks what it corrects even if the phone's clock went back in between.
  const byStanding = (a, b) =>
    replaced.has(b.id) - replaced.has(a.id) || byRecording(a, b) || (a.id < b.id ? -1 : 1);
  return chains
    .map((versions) => {
      const event = versions.sort(byStanding).pop();
      return { at: toMs(event.at), event, originals: versions };
    })
    .sort((a, b) => a.at - b.at || byRecording(a.event, b.event));
}
