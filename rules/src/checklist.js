import busChecklist1 from "../data/checklist-1-bus.json" with { type: "json" };
import truckChecklist1 from "../data/checklist-1-truck.json" with { type: "json" };
import schedule1 from "../data/schedule1.json" with { type: "json" };
import schedule2 from "../data/schedule2.json" with { type: "json" };

/**
 * Every checklist version ever released, oldest first, in the shape that bootstrap sends.
 * A released version never changes: records that were signed under it may still be on a phone.
 */
export const EDITIONS = [
  { checklistVersion: 1, checklist: truckChecklist1, busChecklist: busChecklist1 },
];

export const LATEST_EDITION = EDITIONS[EDITIONS.length - 1];

export const findEdition = (version, editions = EDITIONS) =>
  editions.find((edition) => edition.checklistVersion === version);

export const SCHEDULES = {
  1: { title: "Schedule 1 (trucks, tractors and trailers)", parts: schedule1, list: "checklist" },
  2: { title: "Schedule 2 (buses)", parts: schedule2, list: "busChecklist" },
};

/** The first unit on a report decides its schedule. */
export const scheduleFor = (units) => (units[0].type === "bus" ? 2 : 1);

export const checklistFor = (edition, units) => edition[SCHEDULES[scheduleFor(units)].list];

export const findItem = (items, code) => items.find((item) => item.code === code);

export const findDescription = (item, descriptionId) =>
  item?.defects.find((description) => description.id === descriptionId);

export const isTrailerOnly = (units) => units[0].type === "trailer";

export const appliesTo = (item, units) => !isTrailerOnly(units) || item.onTrailer === true;

/** The units that a defect of this item can be on. */
export const unitsForItem = (item, units) =>
  units.filter((unit) => unit.type !== "trailer" || item.onTrailer);

/** The stops of the walk-around, in order, each with the items that apply to these units. */
export function sectionsFor(items, units) {
  const applicable = items.filter((item) => appliesTo(item, units));
  return [...new Set(applicable.map((item) => item.section))].map((name) => ({
    name,
    items: applicable.filter((item) => item.section === name),
  }));
}
