import { unitName } from "../units.js";

// Where on its unit a defect is: `{side, axle, wheel, lamp}`, each part optional. Axles count from
// the front of that unit. `lamp` is the lamp's name as it is shown, such as "turn signal".

const PARTS = ["side", "axle", "wheel", "lamp"];

/** The same text for the same spot, and "" for none. */
export const positionKey = (position) =>
  PARTS.flatMap((part) => (position?.[part] ? `${part}=${position[part]}` : [])).join(",");

/** "axle 2, left outer", or "" for none. */
export function positionWords(position) {
  const { side, axle, wheel, lamp } = position ?? {};
  const spot = [side, wheel, lamp].filter(Boolean).join(" ");
  return [axle && `axle ${axle}`, spot].filter(Boolean).join(", ");
}

/** "Trailer 5301, axle 2, left outer", or as much of it as the defect says. */
export const spotWords = ({ unit, position }, nameOf = unitName) =>
  [unit && nameOf(unit), positionWords(position)].filter(Boolean).join(", ");
