import { LIMITS } from "../limits.js";
import { DAY_MS, toMs } from "../time.js";

// Two drivers taking turns cover about 2,400 km in a day.
const MOST_KM_PER_DAY = 2500;
// Few trucks outlive this, so a first reading above it probably has a digit too many.
const MOST_KM_IN_A_LIFE = 3_000_000;

export const formatKm = (km) => `${String(km).replace(/\B(?=(\d{3})+$)/g, ",")} km`;

/** Reads "412,330", "412 330" or "412330 km". Returns `{km}`, or `{problem}` to show. */
export function parseOdometer(typed) {
  const number = typed.trim().replace(/\s*kms?\.?$/i, "");
  if (number === "") return { problem: "Enter the odometer reading." };
  if (/^[\d\s,]*(\.\d*|,\d{1,2})$/.test(number)) {
    return { problem: "Enter whole km, without the decimal part." };
  }
  if (!/^(\d[\d\s]*|\d{1,3}(,\s?\d{3})+)$/.test(number)) {
    return { problem: "Enter the odometer in km, with digits only." };
  }
  const km = Number(number.replace(/\D/g, ""));
  if (km > LIMITS.odometerKm) return { problem: "An odometer reading has at most 7 digits." };
  return { km };
}

function doubtAgainst(last, km, now) {
  if (!last) return km > MOST_KM_IN_A_LIFE ? `${formatKm(km)} may have a digit too many.` : null;
  if (km < last.km) return `${formatKm(km)} is below the last reading, ${formatKm(last.km)}.`;
  const days = Math.max(1, Math.ceil((now - toMs(last.at)) / DAY_MS));
  const gained = km - last.km;
  const tenfold = km >= last.km * 9 && gained > MOST_KM_PER_DAY;
  if (!tenfold && gained <= days * MOST_KM_PER_DAY) return null;
  return `${formatKm(km)} is ${formatKm(gained)} more than the last reading, ${formatKm(last.km)}.`;
}

/**
 * Why the driver should look at this reading again, or null. `readings` are `{km, at}`, newest
 * first. A last reading that was itself out of line is not held against one that fits the one before.
 */
export function odometerDoubt(km, [last, before], now) {
  const lastWasOdd = before && doubtAgainst(before, last.km, toMs(last.at));
  if (lastWasOdd && !doubtAgainst(before, km, now)) return null;
  return doubtAgainst(last, km, now);
}
