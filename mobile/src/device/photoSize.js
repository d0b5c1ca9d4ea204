import { LIMITS } from "@tih/rules";

/** The size at which a photo is kept: within the limit on its long side, and never enlarged. */
export function keptSize({ width, height }) {
  const scale = Math.min(1, LIMITS.photoLongSidePx / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
