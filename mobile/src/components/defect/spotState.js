import { defectsAt, hasMajor, spotWords } from "@tih/rules";

/** A spot's name for a screen reader, and the theme's `tone` for it if it already has a defect. */
export function spotState(unit, position, others) {
  const known = defectsAt(others, { vehicleId: unit.id, position });
  const words = spotWords({ unit, position });
  if (known.length === 0) return { label: words };
  return { label: `${words}, has a defect`, tone: hasMajor(known) ? "danger" : "caution" };
}
