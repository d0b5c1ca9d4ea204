import { dailyLogs } from "../hours/dailyLogs.js";
import { logGrid } from "../hours/grid.js";
import {
  CERTIFICATION_LABELS,
  clockChangeNote,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  entryMark,
  formatHours,
  NOT_AN_ELD,
  originalWords,
  punchWords,
  timeOnDay,
  violationLine,
} from "../hours/wording.js";
import { formatDate, formatDateTime, formatMinutes } from "../time.js";
import { html } from "./html.js";
import { fieldTable } from "./page.js";

const NOT_GIVEN = "Not given";

function gridSvg(day) {
  const grid = logGrid(day, { width: 700, rowHeight: 20 });
  const text = (x, y, anchor, words) =>
    html`<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}">${words}</text>`;
  return html`<svg viewBox="0 0 ${grid.width} ${grid.height}" width="100%" font-size="11" role="img"
    aria-label="Duty status grid">
    <path d="${grid.gridPath}${grid.tickPath}" fill="none" stroke="#8a949e" stroke-width="0.6" />
    <path d="${grid.linePath}" fill="none" stroke="#0062cc" stroke-width="2.4" />
    ${grid.hourLabels.map((label) => text(label.x, label.y, "middle", label.text))}
    ${grid.rows.map(({ y, label, total }) => [text(0, y, "start", label), text(grid.width, y, "end", total)])}
  </svg>`;
}

const table = (columns, rows) =>
  html`<table>
    <thead>
      <tr>${columns.map(([title, width]) => html`<th width="${width}%">${title}</th>`)}</tr>
    </thead>
    ${rows}
  </table>`;

const originalLine = (original, day) =>
  html`<div class="muted">${originalWords(original, day)}</div>`;

function entryRow(entry, day) {
  const { at, status, location, note } = entry.event;
  return html`<tr>
    <td>${timeOnDay(at, day)}</td>
    <td>${DUTY_STATUS_LABELS[status]}</td>
    <td>${location}${note && html`<div class="typed">Note: ${note}</div>`}</td>
    <td>${entryMark(entry, day)}${entry.originals.map((original) => originalLine(original, day))}</td>
  </tr>`;
}

const ENTRY_COLUMNS = [
  ["Time", 11],
  ["Status", 21],
  ["Location", 28],
  ["Changes", 40],
];

const violationLines = (day) =>
  day.violations.map(
    (breach) => html`<div class="alarm">Violation: ${violationLine(breach, day.timezone)}</div>`,
  );

const punchLines = (day) =>
  day.punches.map((punch) => {
    const { start, end, total } = punchWords(punch, day);
    // In a tagged template the minifier would leave this dash, which doubles the bundle in memory.
    const line = `Punched ${start} – ${end}: ${total}`;
    return html`<div>${line}</div>`;
  });

function certificationLine({ certification: { state, certifiedAt }, timezone }) {
  if (state === "open" || !certifiedAt) return CERTIFICATION_LABELS[state];
  const certified = `Certified ${formatDateTime(certifiedAt, timezone)}`;
  return state === "changed" ? `${certified}, changed since and not certified again` : certified;
}

const logDay = (day, user) =>
  html`<div class="together">
    <h3>${formatDate(day.date)}: ${user.name}</h3>
    ${gridSvg(day)}
    <p>
      On duty ${formatMinutes(day.onDutyMin)}.
      ${clockChangeNote(day)}
      <span class="${day.needsCertifying ? "alarm" : ""}">${certificationLine(day)}.</span>
    </p>
    ${violationLines(day)} ${punchLines(day)}
    ${
      day.entries.length > 0 &&
      table(
        ENTRY_COLUMNS,
        day.entries.map((entry) => entryRow(entry, day)),
      )
    }
    <p class="muted">${NOT_AN_ELD}</p>
  </div>`;

function timeRow(day, user) {
  const declared = day.kind === "declared";
  const minutes = declared ? day.declaredMin : day.punchedMin;
  return html`<tr>
    <td>${formatDate(day.date)}</td>
    <td>
      ${declared && "Declared by the driver, as a total"}${day.kind === "nothing" && "No record"}
      ${punchLines(day)} ${violationLines(day)}
    </td>
    <td>${day.kind === "punches" && (user.homeTerminal || NOT_GIVEN)}</td>
    <td>${day.kind !== "nothing" && formatHours(minutes)}</td>
  </tr>`;
}

const TIME_COLUMNS = [
  ["Date", 20],
  ["Record", 48],
  ["Began and ended at", 22],
  ["On duty", 10],
];

function timeTable(days, user) {
  const punched = days.some(({ kind }) => kind === "punches");
  return html`<h3>
      ${punched ? "160 km record" : "Days without a log"}: ${user.name}, ${CYCLE_NAMES[user.cycle]}
    </h3>
    ${table(
      TIME_COLUMNS,
      days.map((day) => timeRow(day, user)),
    )}`;
}

/** The days in order, with each run of days that have no log gathered for one table. */
function runsOf(days) {
  const runs = [];
  days.forEach((day, index) => {
    if (index === 0 || day.kind === "log" || days[index - 1].kind === "log") runs.push([]);
    runs[runs.length - 1].push(day);
  });
  return runs;
}

/** One driver's hours from `from` to `to` (dates), for the audit report. */
export function hoursSection({ user, ...records }, { timezone, from, to, now }) {
  const { cycle, logMode } = user;
  const days = dailyLogs({ ...records, timezone, cycle, logMode, from, to, now });
  const inViolation = days.filter((day) => day.violations.length > 0);
  return html`<section>
    <h2>Hours of service: ${user.name}</h2>
    ${fieldTable([
      ["Period", `${formatDate(from)} to ${formatDate(to)} (${timezone})`],
      ["Licence number", user.licenceNumber || NOT_GIVEN],
      ["Home terminal", user.homeTerminal || NOT_GIVEN],
      ["Cycle", CYCLE_NAMES[cycle]],
      [
        "Days with a violation",
        inViolation.map(({ date }) => formatDate(date)).join("; ") || "None",
      ],
    ])}
    <p class="muted">${NOT_AN_ELD}</p>
    ${runsOf(days).map((run) => (run[0].kind === "log" ? logDay(run[0], user) : timeTable(run, user)))}
  </section>`;
}
