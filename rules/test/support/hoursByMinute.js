// A second reading of the hours rules, slow and literal: one array cell per minute. It shares no
// code, figures or time-zone library with src/hours.

const H = 60;
const LEAD = 17 * 24 * H;
const formats = new Map();
const dayNumbers = new Map();

function dayNumber(minute, timeZone) {
  const quarter = Math.floor(minute / 15);
  const key = `${timeZone} ${quarter}`;
  if (!formats.has(timeZone)) formats.set(timeZone, new Intl.DateTimeFormat("sv", { timeZone }));
  if (!dayNumbers.has(key)) {
    dayNumbers.set(key, Date.parse(formats.get(timeZone).format(quarter * 900_000)) / 86_400_000);
  }
  return dayNumbers.get(key);
}

function runs(cells, belongs) {
  const found = [];
  cells.forEach((cell, index) => {
    if (!belongs(cell)) return;
    if (found.at(-1)?.to === index) found.at(-1).to += 1;
    else found.push({ from: index, to: index + 1 });
  });
  return found.map((run) => ({ ...run, length: run.to - run.from }));
}

/** A function that counts the cells from one index up to another for which `counts` holds. */
function counter(cells, counts) {
  const sums = [0];
  cells.forEach((cell, index) => sums.push(sums[index] + (counts(cell, index) ? 1 : 0)));
  return (from, to) => sums[to] - sums[Math.min(from, to)];
}

const resting = (status) => status === "off" || status === "sleeper";
const inside = (period, rest) => rest.from <= period.from && period.to <= rest.to;

export function hoursByMinute({ timezone, cycle, events, now }) {
  const minute = (time) => Math.floor(new Date(time) / 60_000);
  const past = events
    .filter(({ at }) => new Date(at) <= new Date(now))
    .toSorted((a, b) => new Date(a.at) - new Date(b.at));
  const zero = minute(past[0]?.at ?? now) - LEAD;
  const end = minute(now) - zero;
  const cells = Array(end).fill("off");
  for (const { at, status } of past) cells.fill(status, minute(at) - zero);

  const dayOf = [];
  const midnight = new Map();
  for (let index = 0; index < end + LEAD; index += 1) {
    dayOf[index] =
      index % 15 === 0 || (zero + index) % 15 === 0
        ? dayNumber(zero + index, timezone)
        : dayOf[index - 1];
    if (!midnight.has(dayOf[index])) midnight.set(dayOf[index], index);
  }

  const rests = runs(cells, resting);
  const longRests = rests.filter(({ length }) => length >= 8 * H);
  const sleepers = runs(cells, (status) => status === "sleeper").filter((p) => p.length >= 2 * H);
  const pairs = sleepers
    .slice(1)
    .map((b, index) => ({ a: sleepers[index], b }))
    .filter(({ a, b }) => a.length + b.length >= 10 * H)
    .filter(({ a, b }) =>
      longRests.every((r) => inside(a, r) || inside(b, r) || r.to <= a.to || r.from >= b.from),
    );
  const paired = Array(end).fill(false);
  for (const { a, b } of pairs) paired.fill(true, a.from, a.to).fill(true, b.from, b.to);

  const driven = counter(cells, (status) => status === "driving");
  const worked = counter(cells, (status) => !resting(status));
  const onClock = counter(cells, (_, index) => !paired[index]);
  const endOfLastRest = (hours, t) =>
    Math.min(t, longRests.findLast((r) => Math.min(r.to, t) - r.from >= hours * H).to);
  const hadDayOff = (t, known) => {
    const from = midnight.get(dayOf[t] - 14);
    return longRests.some((r) => Math.min(r.to, known) - Math.max(r.from, from) >= 24 * H);
  };

  function leftAt(t) {
    const today = midnight.get(dayOf[t]);
    const splits = pairs.filter(({ b }) => b.to <= t).map(({ a }) => a.to);
    const shift = Math.max(endOfLastRest(8, t), ...splits);
    const [limit, days, reset] = cycle === "c1_70_7" ? [70, 7, 36] : [120, 14, 72];
    const cycleStart = Math.max(midnight.get(dayOf[t] - days + 1), endOfLastRest(reset, t));
    return {
      daily_driving: 13 * H - driven(today, t),
      daily_on_duty: 14 * H - worked(today, t),
      shift_driving: 13 * H - driven(shift, t),
      shift_on_duty: 14 * H - worked(shift, t),
      shift_elapsed: 16 * H - onClock(shift, t),
      cycle: limit * H - worked(cycleStart, t),
      ...(cycle === "c2_120_14" && { cycle2_70h: 70 * H - worked(endOfLastRest(24, t), t) }),
    };
  }

  const violations = new Set();
  for (let t = LEAD; t < end; t += 1) {
    if (cells[t] !== "driving") continue;
    const left = leftAt(t);
    for (const kind in left) if (left[kind] <= 0) violations.add(kind);
    if (!hadDayOff(t, t)) violations.add("rest_24h_in_14d");
  }

  const stillResting = resting(past.at(-1)?.status ?? "off");
  for (let day = dayOf[LEAD]; day < dayOf[end]; day += 1) {
    let off = 0;
    let outside = 0;
    for (const rest of rests) {
      const length = rest.to === end && stillResting ? Infinity : rest.length;
      const own = Math.min(rest.to, midnight.get(day + 1)) - Math.max(rest.from, midnight.get(day));
      if (length < 30 || own <= 0) continue;
      off += own;
      outside += length < 8 * H ? own : Math.min(own, length - 8 * H);
    }
    if (off < 10 * H || outside < 2 * H) violations.add("daily_off_duty");
  }

  const leftMin = leftAt(end);
  leftMin.rest_24h_in_14d = 0;
  while (hadDayOff(end + leftMin.rest_24h_in_14d, end)) leftMin.rest_24h_in_14d += 1;
  for (const kind in leftMin) leftMin[kind] = Math.max(0, leftMin[kind]);
  return {
    violations: [...violations].sort(),
    leftMin,
    drivingRemainingMin: Math.min(...Object.values(leftMin)),
    splits: pairs.length,
  };
}
