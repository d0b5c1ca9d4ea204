import { dailyLogs } from "../hours/dailyLogs.js";
import {
  backdatingLine,
  clockChangeNote,
  dayParticulars,
  declaredLine,
  entryMark,
  noteLine,
  originalPunchWords,
  originalWords,
  punchMark,
  punchTitle,
  timeOnDay,
  unitLine,
} from "../hours/dayWording.js";
import { logGrid } from "../hours/grid.js";
import {
  CERTIFICATION_LABELS,
  CYCLE_NAMES,
  DUTY_STATUS_LABELS,
  formatHours,
  NOT_AN_ELD,
  settingWords,
  violationLine,
} from "../hours/wording.js";
import { formatDate, formatDateTime, formatMinutes } from "../time.js";
import { html } from "./html.js";
import { fieldTable } from "./page.js";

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

const lines = (texts, style = "") =>
  texts.filter(Boolean).map((text) => html`<div class="${style}">${text}</div>`);

function entryRow(entry, day) {
  const { at, status, location, withdrawn } = entry.event;
  const originals = entry.originals.map((original) => originalWords(original, day));
  return html`<tr>
    <td>${timeOnDay(at, day)}</td>
    <td>${DUTY_STATUS_LABELS[status]}${withdrawn && " (withdrawn)"}</td>
    <td>${location}${lines([noteLine(entry.event)], "typed")}</td>
    <td>${entryMark(entry, day)}${lines(originals, "muted")}</td>
  </tr>`;
}

const ENTRY_COLUMNS = [
  ["Time", 11],
  ["Status", 21],
  ["Location", 28],
  ["Changes", 40],
];

const violationLines = (day) =>
  day.breaches.map(
    (breach) => html`<div class="alarm">Violation: ${violationLine(breach, day.timezone)}</div>`,
  );

const punchLines = (day) =>
  day.punches.map((listed) => [
    lines([`${listed.punch.withdrawn ? "" : "Punched "}${punchTitle(listed, day)}`]),
    lines([punchMark(listed, day), noteLine(listed.punch)], "typed"),
    lines(
      listed.originals.map((original) => originalPunchWords(original, day)),
      "muted",
    ),
  ]);

function certificationLine({ certification: { state, certifiedAt }, timezone }) {
  if (state === "open" || !certifiedAt) return CERTIFICATION_LABELS[state];
  const certified = `Certified ${formatDateTime(certifiedAt, timezone)}`;
  return state === "changed" ? `${certified}, changed since and not certified again` : certified;
}

const logDay = (day, operator) =>
  html`<div class="together">
    <h3>${formatDate(day.date)}: ${day.driverName}</h3>
    <p class="typed">${dayParticulars(day, operator).map(([label, value]) => html`<b>${label}:</b> ${value}. `)}</p>
    ${gridSvg(day)}
    <p>
      On duty ${formatMinutes(day.recordedMin)}${declaredLine(day) && `, and ${declaredLine(day)}`}.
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

function timeRow(day) {
  const declared = day.kind === "declared";
  return html`<tr>
    <td>${formatDate(day.date)}</td>
    <td>
      ${declared && "Declared by the driver, as a total"}${day.kind === "nothing" && "No record"}
      ${punchLines(day)} ${lines([declaredLine(day), ...day.units.map((it) => unitLine(it, day))])}
      ${violationLines(day)}
    </td>
    <td>${day.kind === "punches" && settingWords("homeTerminal", day.homeTerminal)}</td>
    <td>${day.kind !== "nothing" && formatHours(day.onDutyMin)}</td>
  </tr>`;
}

const TIME_COLUMNS = [
  ["Date", 20],
  ["Record", 48],
  ["Began and ended at", 22],
  ["On duty", 10],
];

function timeTable(days) {
  const punched = days.some(({ kind }) => kind === "punches");
  return html`<h3>
      ${punched ? "160 km record" : "Days without a log"}: ${days[0].driverName}, ${CYCLE_NAMES[days[0].cycle]}
    </h3>
    ${table(TIME_COLUMNS, days.map(timeRow))}`;
}

/** The days in order, with each run of days that have no log, one cycle and one name gathered for a table. */
function runsOf(days) {
  const runs = [];
  days.forEach((day, index) => {
    const before = days[index - 1];
    const isAlike = before?.cycle === day.cycle && before.driverName === day.driverName;
    if (!isAlike || day.kind === "log" || before.kind === "log") runs.push([]);
    runs[runs.length - 1].push(day);
  });
  return runs;
}

/** A setting through the days: its first value, and each later one with its date. */
const settingLines = (days, setting) =>
  lines(
    days
      .filter((day, index) => day[setting] !== days[index - 1]?.[setting])
      .map((day, index) => {
        const value = settingWords(setting, day[setting]);
        return index === 0 ? value : `${value}, from ${formatDate(day.date)}`;
      }),
  );

const particulars = (days, operator) => [
  ["Operator", operator],
  ["Licence number", settingLines(days, "licenceNumber")],
  ["Home terminal", settingLines(days, "homeTerminal")],
  ["Cycle", settingLines(days, "cycle")],
];

const daysHtml = (days, operator) => [
  lines(
    [...new Set(days.flatMap((day) => day.backdatings))].map((change) =>
      backdatingLine(change, days[0].timezone),
    ),
    "alarm typed",
  ),
  html`<p class="muted">${NOT_AN_ELD}</p>`,
  runsOf(days).map((run) => (run[0].kind === "log" ? logDay(run[0], operator) : timeTable(run))),
];

const periodOf = (from, to, timezone) => `${formatDate(from)} to ${formatDate(to)} (${timezone})`;

/** The days of Roadside View, oldest first, for its PDF. */
export function roadsideHoursSection(days, { user, operator }) {
  const period = periodOf(days[0].date, days[days.length - 1].date, days[0].timezone);
  return html`<section class="new-page">
    <h2>Hours of service: ${user.name}</h2>
    ${fieldTable([["Period", period], ...particulars(days, operator)])}
    ${daysHtml(days, operator)}
  </section>`;
}

/** One driver's hours from `from` to `to` (dates), for the audit report. */
export function hoursSection({ user, ...records }, { timezone, from, to, now, operator }) {
  const { name, licenceNumber, cycle, logMode, homeTerminal } = user;
  const settings = { name, licenceNumber, cycle, logMode, homeTerminal };
  const days = dailyLogs({ ...settings, ...records, timezone, from, to, now });
  const heading = html`<h2>Hours of service: ${days[days.length - 1]?.driverName ?? name}</h2>`;
  const period = periodOf(from, to, timezone);
  if (days.length === 0) {
    return html`<section>${heading}<p>No day as an active driver from ${period}.</p></section>`;
  }
  const inViolation = days.filter((day) => day.violations.length > 0);
  return html`<section>
    ${heading}
    ${fieldTable([
      ["Period", period],
      ...particulars(days, operator),
      [
        "Days with a violation",
        inViolation.map(({ date }) => formatDate(date)).join("; ") || "None",
      ],
    ])}
    ${daysHtml(days, operator)}
  </section>`;
}
