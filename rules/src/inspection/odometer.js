import { LIMITS } from "../limits.js";
import { DAY_MS, toMs } from "../time.js";

// A record holds km. `odometerUnit` is "mi" where the driver read miles: a km is the finer step,
// so the miles that were typed always come back from it exactly.

const SCALES = {
  km: { km: 1, name: "km", suffix: /\s*kms?\.?$/i },
  mi: { km: 1.609344, name: "miles", suffix: /\s*mi(les?|\.)?$/i },
};

// Two drivers taking turns cover about 2,400 km in a day.
const MOST_KM_PER_DAY = 2500;
// Few trucks outlive this, so a first reading above it probably has a digit too many.
const MOST_KM_IN_A_LIFE = 3_000_000;

/** A distance as that odometer shows it: "412,330 km" or "256,210 mi". */
export function formatDistance(km, odometerUnit = "km") {
  const reading = String(Math.round(km / SCALES[odometerUnit].km));
  return `${reading.replace(/\B(?=(\d{3})+$)/g, ",")} ${odometerUnit}`;
}

export const formatKm = (km) => formatDistance(km);

/** A report's reading: "412,330 km", with "(256,210 mi)" after it where the driver read miles. */
export const formatOdometer = ({ odometerKm, odometerUnit }) =>
  formatKm(odometerKm) + (odometerUnit === "mi" ? ` (${formatDistance(odometerKm, "mi")})` : "");

/** Reads "412,330", "412 330" or "412330 km". Returns `{km}`, or `{problem}` to show. */
export function parseOdometer(typed, odometerUnit = "km") {
  const scale = SCALES[odometerUnit];
  const number = typed.trim().replace(scale.suffix, "");
  if (number === "") return { problem: "Enter the odometer reading." };
  if (/^[\d\s,]*(\.\d*|,\d{1,2})$/.test(number)) {
    return { problem: `Enter whole ${scale.name}, without the decimal part.` };
  }
  if (!/^(\d[\d\s]*|\d{1,3}(,\s?\d{3})+)$/.test(number)) {
    return { problem: `Enter the odometer in ${scale.name}, with digits only.` };
  }
  const km = Math.round(Number(number.replace(/\D/g, "")) * scale.km);
  if (km > LIMITS.odometerKm) {
    const most = formatDistance(LIMITS.odometerKm, odometerUnit);
    return { problem: `An odometer reading is at most ${most}.` };
  }
  return { km };
}

function doubtAgainst(last, km, now, odometerUnit) {
  const say = (distance) => formatDistance(distance, odometerUnit);
  if (!last) return km > MOST_KM_IN_A_LIFE ? `${say(km)} may have a digit too many.` : null;
  if (km < last.km) return `${say(km)} is below the last reading, ${say(last.km)}.`;
  const days = Math.max(1, Math.ceil((now - toMs(last.at)) / DAY_MS));
  const gained = km - last.km;
  const tenfold = km >= last.km * 9 && gained > MOST_KM_PER_DAY;
  if (!tenfold && gained <= days * MOST_KM_PER_DAY) return null;
  return `${say(km)} is ${say(gained)} more than the last reading, ${say(last.km)}.`;
}

/**
 * Why the driver should look at this reading again, or null. `readings` are `{km, at}`, newest
 * first. A last reading that was itself out of line is not held against one that fits the one before.
 */
export function odometerDoubt(km, [last, before], now, odometerUnit) {
  const lastWasOdd = before && doubtAgainst(before, last.km, toMs(last.at));
  if (lastWasOdd && !doubtAgainst(before, km, now)) return null;
  return doubtAgainst(last, km, now, odometerUnit);
}
