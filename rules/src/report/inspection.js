import { checklistFor } from "../checklist.js";
import { signatureSvg } from "../inspection/signature.js";
import { majorFirst } from "../inspection/validity.js";
import {
  defectPlace,
  MUST_NOT_OPERATE,
  NO_DEFECTS,
  repairLine,
  reportFields,
  resultLines,
  SEVERITY_LABELS,
  SIGNED_STATEMENT,
} from "../inspection/wording.js";
import { formatDateTime } from "../time.js";
import { unitName } from "../units.js";
import { plural } from "../words.js";
import { html, trusted } from "./html.js";
import { fieldTable, reportPage } from "./page.js";

function defectRow(defect, { timezone, photos }) {
  const shown = defect.photoIds.filter((id) => photos[id]);
  const missing = defect.photoIds.length - shown.length;
  return html`<tr>
    <td class="${defect.severity === "major" ? "alarm" : ""}" width="10%">
      ${SEVERITY_LABELS[defect.severity]}
    </td>
    <td>
      <b>${defect.text}</b>
      <div class="muted">${defectPlace(defect)}</div>
      ${defect.onRoad && html`<div>Found ${formatDateTime(defect.foundAt, timezone)}</div>`}
      ${defect.continuesDefectId && html`<div>Reported before, and still there</div>`}
      ${defect.warning && html`<div>${defect.warning}</div>`}
      ${defect.note && html`<div class="typed">Note: ${defect.note}</div>`}
      ${defect.state === "repaired" && html`<div class="typed">${repairLine(defect, timezone)}</div>`}
      ${shown.map((id) => html`<img class="photo" alt="Photo of the defect" src="${photos[id]}" />`)}
      ${missing > 0 && html`<div class="muted">${plural(missing, "photo")} not in this copy</div>`}
    </td>
  </tr>`;
}

const defectTable = (defects, context) =>
  html`<table>
    ${[...defects].sort(majorFirst).map((defect) => defectRow(defect, context))}
  </table>`;

const resultItem = ({ code, title, ok, answer }) =>
  html`<li class="${ok ? "" : "alarm"}">${code}. ${title}: <b>${answer}</b></li>`;

/**
 * One signed report, then what was found after it. `edition` is the report's own checklist
 * version, and `photos` maps a photo id to a data URI: iOS prints only inlined images.
 */
export function inspectionSection(inspection, context) {
  const { timezone, edition } = context;
  const { defects, laterDefects = [], units } = inspection;
  const grounded = [...defects, ...laterDefects].some(
    (defect) => defect.severity === "major" && defect.state === "open",
  );
  return html`<section>
    <h2>Daily inspection report: ${units.map(unitName).join(", ")}</h2>
    ${grounded && html`<p class="alarm">${MUST_NOT_OPERATE}: a major defect is open.</p>`}
    ${fieldTable(reportFields(inspection, timezone))}
    <h3>Defects</h3>
    ${defects.length === 0 ? html`<p>${NO_DEFECTS}</p>` : defectTable(defects, context)}
    ${inspection.remarks && html`<p class="typed">Remarks: ${inspection.remarks}</p>`}
    <div class="together signature">
      <h3>Signed statement</h3>
      <p>${SIGNED_STATEMENT}</p>
      ${trusted(signatureSvg(inspection.signature))}
      <p>Signed by ${inspection.driverName}, ${formatDateTime(inspection.signedAt, timezone)}</p>
    </div>
    ${
      laterDefects.length > 0 &&
      html`<h3>Defects found after signing</h3>
        ${defectTable(laterDefects, context)}`
    }
    <h3>Items inspected</h3>
    <ul class="results">
      ${resultLines(inspection, checklistFor(edition, units)).map(resultItem)}
    </ul>
    <p class="muted">Record ${inspection.id}</p>
  </section>`;
}

/** The driver's own copy: `reports` are `{inspection, edition}`, one to a page. */
export const inspectionsHtml = (reports, { timezone, photos }) =>
  reportPage(
    "Daily inspection report",
    reports.map(
      ({ inspection, edition }, index) =>
        html`<div class="${index > 0 ? "new-page" : ""}">
          ${inspectionSection(inspection, { timezone, photos, edition })}
        </div>`,
    ),
  );
