import { appliesTo } from "../checklist.js";
import { isFitted } from "../equipment/fitted.js";
import { isTrailer } from "../units.js";

// The air-brake test of the ministry's handbooks. A report's `airTest` is
// `{warningPsi?, buildUpSeconds?, lossPsi?, trailers?}`, where `trailers` sets the limit on air loss.

export const MOST_GAUGE_PSI = 200;
export const MOST_TEST_SECONDS = 3600;

const LOSS_LIMITS_PSI = [3, 4, 6];
const TRAILER_WORDS = ["no trailer", "one trailer", "two or more trailers"];
const byTrailers = (values, trailers = 0) => values[Math.min(trailers, values.length - 1)];

/** 125 is "2:05". */
export const formatSeconds = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

/** The steps in order, by the name of their reading. `descriptionIds` has one for each schedule. */
export const AIR_TEST = {
  warningPsi: {
    title: "Low-air warning",
    descriptionIds: ["1-major-d", "bus-2-major-d"],
    limit: () => "On by 55 psi, 380 kPa",
    isPast: (psi) => psi < 55,
    words: (psi) => (psi === 0 ? "Did not come on" : `Came on at ${psi} psi`),
  },
  buildUpSeconds: {
    title: "Pressure build-up",
    descriptionIds: ["1-minor-b", "bus-2-minor-b"],
    timerSeconds: 120,
    limit: () => "85 to 100 psi within 2 minutes",
    isPast: (seconds) => seconds > 120,
    words: (seconds) => `Took ${formatSeconds(seconds)}`,
  },
  lossPsi: {
    title: "Air loss",
    descriptionIds: ["1-major-b", "bus-2-major-b"],
    timerSeconds: 60,
    limit: (trailers) =>
      `At most ${byTrailers(LOSS_LIMITS_PSI, trailers)} psi in 1 minute, with ${byTrailers(TRAILER_WORDS, trailers)}`,
    isPast: (psi, trailers) => psi > byTrailers(LOSS_LIMITS_PSI, trailers),
    words: (psi) => `Lost ${psi} psi`,
  },
};

/** A trailer with other brakes, or none, takes no air. */
export const countAirTrailers = (units) =>
  units.filter((unit) => isTrailer(unit) && (unit.equipment?.brakes ?? "air") === "air").length;

/** The brake item that a reading belongs to, if among `items`, and the description for a failure. */
export function airTestFault(name, items) {
  for (const item of items.filter(({ section }) => section === "brakes")) {
    const description = item.defects.find(({ id }) => AIR_TEST[name].descriptionIds.includes(id));
    if (description) return { itemCode: item.code, defectId: description.id };
  }
  return undefined;
}

/** The names of the steps that these items and units call for. Without air brakes there are none. */
export function airTestSteps(items, units) {
  const fitted = items.filter((item) => appliesTo(item, units) && isFitted(item, units) !== false);
  return Object.keys(AIR_TEST).filter((name) => airTestFault(name, fitted));
}

export const airTestDefect = (draft, name) =>
  draft.defects.find((defect) => AIR_TEST[name].descriptionIds.includes(defect.defectId));

/** "Lost 6 psi, past the limit (at most 4 psi in 1 minute, with one trailer)". */
export function describeAirReading(name, value, trailers) {
  const { words, limit, isPast } = AIR_TEST[name];
  const verdict = isPast(value, trailers) ? "past" : "within";
  return `${words(value)}, ${verdict} the limit (${limit(trailers).replace(/^\w/, (it) => it.toLowerCase())})`;
}

/** A report's readings as `[label, value]` pairs. */
export const airTestLines = ({ airTest = {} }) =>
  Object.keys(AIR_TEST)
    .filter((name) => airTest[name] !== undefined)
    .map((name) => [
      AIR_TEST[name].title,
      describeAirReading(name, airTest[name], airTest.trailers),
    ]);

/**
 * The readings of a draft as they go on its report, or undefined. Removing the defect that a
 * reading brought takes the reading back, so that no report passes what its own figures fail.
 */
export function airTestOf(draft) {
  const readings = Object.entries(draft.airReadings ?? {}).filter(
    ([name, { value, trailers }]) =>
      !AIR_TEST[name].isPast(value, trailers) || airTestDefect(draft, name),
  );
  if (readings.length === 0) return undefined;
  const airTest = Object.fromEntries(readings.map(([name, { value }]) => [name, value]));
  return "lossPsi" in airTest
    ? { ...airTest, trailers: draft.airReadings.lossPsi.trailers }
    : airTest;
}

/** A gauge as it is typed, such as "92", "92,5" or "92 psi": `{value}`, `{problem}`, or `{}` if empty. */
export function parsePsi(typed) {
  const text = typed
    .normalize("NFKC")
    .replace(/psi|lbs?/i, "")
    .replace(",", ".")
    .trim();
  if (text === "") return {};
  if (!/^\d+(\.\d*)?$/.test(text) || Number(text) > MOST_GAUGE_PSI) {
    return { problem: `Enter the gauge reading in psi, from 0 to ${MOST_GAUGE_PSI}.` };
  }
  return { value: Number(text) };
}

/** The loss between two typed gauge readings: `{value}`, `{field, problem}`, or `{}` if both are empty. */
export function parseAirLoss(typed) {
  const read = { start: parsePsi(typed.start), end: parsePsi(typed.end) };
  if (Object.values(read).every((it) => Object.keys(it).length === 0)) return {};
  for (const [field, { value, problem = "Enter both readings, or neither." }] of Object.entries(
    read,
  )) {
    if (value === undefined) return { field, problem };
  }
  if (read.end.value > read.start.value) {
    return { field: "end", problem: "This is above the first reading. Is the engine off?" };
  }
  return { value: Math.round((read.start.value - read.end.value) * 10) / 10 };
}

/** A draft's readings on one line, or "" with none. */
export const airTestSummary = (draft) =>
  Object.keys(AIR_TEST)
    .filter((name) => airTestOf(draft)?.[name] !== undefined)
    .map((name) => {
      const { title, words } = AIR_TEST[name];
      return `${title}: ${words(draft.airReadings[name].value).toLowerCase()}`;
    })
    .join(" · ");
