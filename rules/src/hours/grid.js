import { formatTime, MINUTE_MS, toMs } from "../time.js";
import { DUTY_STATUSES } from "./law.js";

const ROW_LABELS = { off: "OFF", sleeper: "SB", driving: "D", on_not_driving: "ON" };
const QUARTER = 15;
const NARROWEST_LABEL = 16;
const NARROWEST_QUARTER = 4;

const rounded = (value) => Math.round(value * 100) / 100;
const twoDigits = (value) => String(value).padStart(2, "0");

/** "7:05": minutes as a paper log totals them. */
const clockTotal = (minutes) => `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;

/** Each full hour on the wall clock. A clock-change day skips one, or has one twice. */
function hoursOf({ startsAt, lengthMin, timezone }) {
  if (lengthMin === 24 * 60) {
    return Array.from({ length: 25 }, (_, hour) => ({ minute: hour * 60, hour }));
  }
  const hours = [];
  for (let minute = 0; minute < lengthMin; minute += 30) {
    const time = formatTime(toMs(startsAt) + minute * MINUTE_MS, timezone);
    if (time.endsWith(":00")) hours.push({ minute, hour: Number(time.slice(0, 2)) });
  }
  return [...hours, { minute: lengthMin, hour: 24 }];
}

/**
 * One day of dailyLogs as a duty-status grid, in the units of `width`. Every `y` of a text is its
 * middle. The three paths are SVG path data.
 */
export function logGrid(day, { width, rowHeight = 28, labelWidth = 32, totalWidth = 42 }) {
  const plot = { x: labelWidth, y: 18, width: width - labelWidth - totalWidth };
  plot.height = DUTY_STATUSES.length * rowHeight;
  const xAt = (minute) => rounded(plot.x + (plot.width * minute) / day.lengthMin);
  const middleOf = (status) => plot.y + (DUTY_STATUSES.indexOf(status) + 0.5) * rowHeight;

  const hourWidth = (plot.width * 60) / day.lengthMin;
  const labelEvery = [1, 2, 3, 4].find((step) => step * hourWidth >= NARROWEST_LABEL) ?? 6;
  const hours = hoursOf(day).map(({ minute, hour }) => ({ x: xAt(minute), hour }));

  const rows = DUTY_STATUSES.map((status, index) => ({
    status,
    label: ROW_LABELS[status],
    total: clockTotal(day.totals[status]),
    top: plot.y + index * rowHeight,
    y: middleOf(status),
  }));

  const tickStep = hourWidth / 4 >= NARROWEST_QUARTER ? QUARTER : 2 * QUARTER;
  const ticks = [];
  for (let minute = tickStep; minute < day.lengthMin; minute += tickStep) {
    if (minute % 60 === 0) continue;
    const length = rounded(rowHeight * (minute % 30 === 0 ? 0.3 : 0.15));
    ticks.push(...rows.map(({ top }) => `M${xAt(minute)} ${top}v${length}`));
  }

  const edges = [...rows.map(({ top }) => top), plot.y + plot.height];
  return {
    width,
    height: plot.y + plot.height + 1,
    plot,
    rows,
    hourLabels: hours
      .filter(({ hour }) => hour % labelEvery === 0)
      .map(({ x, hour }) => ({ x, y: plot.y / 2, text: String(hour) })),
    gridPath: [
      ...edges.map((y) => `M${plot.x} ${y}h${plot.width}`),
      ...hours.map(({ x }) => `M${x} ${plot.y}v${plot.height}`),
    ].join(""),
    tickPath: ticks.join(""),
    linePath: day.segments
      .map(({ status, startMin, endMin }, index) => {
        const step = index === 0 ? `M${xAt(startMin)} ` : "V";
        return `${step}${middleOf(status)}H${xAt(endMin)}`;
      })
      .join(""),
  };
}
