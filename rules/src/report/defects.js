import { timelineOf } from "../defects/timeline.js";
import { defectPlace, SEVERITY_LABELS } from "../inspection/wording.js";
import { formatDateTime } from "../time.js";
import { unitPlate } from "../units.js";
import { plural } from "../words.js";
import { html } from "./html.js";
import { arrivedPhotoIds, photoHtml } from "./photo.js";

// The audit report's repair record. A history is what GET /defects/:id gives.

/** `{defectId, photoId}` of each photo that the server holds for these histories. */
export const historyPhotos = (histories) =>
  histories.flatMap(({ reports, actions }) =>
    [...reports.map((report) => ({ ...report, defectId: report.id })), ...actions].flatMap(
      (entry) => arrivedPhotoIds(entry).map((photoId) => ({ defectId: entry.defectId, photoId })),
    ),
  );

function entryRow(entry, { timezone, photos }) {
  const { at, title, by, note, fields, remark, photoIds } = entry;
  const shown = photoIds.filter((id) => photos[id]);
  const missing = photoIds.length - shown.length;
  return html`<tr>
    <td width="22%">${formatDateTime(at, timezone)}</td>
    <td width="22%"><b>${title}</b><br />${by}</td>
    <td>
      ${note && html`<div class="typed">${note}</div>`}
      ${fields.map(([label, value]) => html`<div class="typed">${label}: ${value}</div>`)}
      ${remark && html`<div class="muted">${remark}</div>`}
      ${shown.map((id) => photoHtml(entry, id, photos[id]))}
      ${missing > 0 && html`<div class="muted">${plural(missing, "photo")} not in this copy</div>`}
    </td>
  </tr>`;
}

function historySection(history, context) {
  const isOpen = history.reports.some(({ state }) => state === "open");
  return html`<h3>
      ${SEVERITY_LABELS[history.severity]}: ${history.text}
      <span class="${isOpen ? "alarm" : "muted"}">(${isOpen ? "open" : "closed"})</span>
      <div class="muted">${defectPlace(history)} · Plate ${unitPlate(history.unit)}</div>
    </h3>
    <table>
      ${timelineOf(history, context.timezone).map((entry) => entryRow(entry, context))}
    </table>`;
}

/** `context` is `{timezone, photos}`, where `photos` maps photo ids to data URIs. */
export const defectHistoriesHtml = (histories, context) =>
  html`<h2>Defects and repairs</h2>
    ${histories.map((history) => historySection(history, context))}`;
