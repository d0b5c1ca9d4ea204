import { signatureSvg } from "../inspection/signature.js";
import { placeOnUnit, SEVERITY_LABELS } from "../inspection/wording.js";
import { plural } from "../words.js";
import { defectSpotHtml } from "./defectSpot.js";
import { html, trusted } from "./html.js";
import { photoHtml } from "./photo.js";
import { reportModel } from "./model.js";
import { fieldTable, reportPage } from "./page.js";

// A `reportModel` on paper. `photos` maps a photo id to a data URI: iOS prints only inlined images.

const alarmIf = (condition) => (condition ? "alarm" : "");

function defectRow({ defect, place, badges, notes }, photos) {
  const { severity, text, photoIds = [] } = defect;
  const shown = photoIds.filter((id) => photos[id]);
  const missing = photoIds.length - shown.length;
  return html`<tr>
    <td class="${alarmIf(severity === "major")}" width="10%">${SEVERITY_LABELS[severity]}</td>
    <td>
      <b>${text}</b>
      <div class="muted">${[place, ...badges.map(({ label }) => label)].join(" · ")}</div>
      ${notes.map((note) => html`<div class="typed">${note.text}</div>`)}
      ${defectSpotHtml(defect)}
      ${shown.map((id) => photoHtml(defect, id, photos[id]))}
      ${missing > 0 && html`<div class="muted">${plural(missing, "photo")} not in this copy</div>`}
    </td>
  </tr>`;
}

const itemLine = ({ code, title, ok, answer }) =>
  html`<li class="${alarmIf(!ok)}">${code}. ${title}: <b>${answer}</b></li>`;

const LAYOUTS = {
  fields: ({ fields }) => fieldTable(fields),
  finding: ({ text, detail }) => html`<p><b>${text}</b><br />${detail}</p>`,
  defects: ({ defects }, photos) =>
    html`<table>
      ${defects.map((defect) => defectRow(defect, photos))}
    </table>`,
  signature: ({ statement, signature, caption }) =>
    html`<div class="together signature">
      <p>${statement}</p>
      ${trusted(signatureSvg(signature))}
      <p>${caption}</p>
    </div>`,
  items: ({ items }) =>
    html`<ul class="results">
      ${items.map(itemLine)}
    </ul>`,
};

/** On one line, so that it does not push a report onto another sheet. */
const asideHtml = ({ title, fields }) =>
  html`<p class="muted">${title}. ${fields.map(([label, value]) => `${label}: ${value}. `)}</p>`;

const sectionHtml = (section, photos) =>
  section.aside
    ? asideHtml(section)
    : [section.title && html`<h3>${section.title}</h3>`, LAYOUTS[section.kind](section, photos)];

const noticeHtml = ({ tone, title, text }) =>
  html`<p class="notice ${alarmIf(tone === "danger")}"><b>${title}.</b> ${text}</p>`;

const openDefectLine = (defect) =>
  html`<div class="${alarmIf(defect.severity === "major")}">
    ${SEVERITY_LABELS[defect.severity]}: ${defect.text}
    <span class="muted">(${placeOnUnit(defect)})</span>
    ${defect.fix && html`<div class="muted typed">${defect.fix}</div>`}
  </div>`;

const unitRow = ({ name, plate, validity, signers, defects, noDefects }) =>
  html`<tr>
    <td><b>${name}</b><br />${plate}</td>
    <td><b>${validity.text}</b><br />${signers}</td>
    <td>${noDefects || defects.map(openDefectLine)}</td>
  </tr>`;

const unitsHtml = (units, asOf) =>
  html`<h2>Units in use on ${asOf}</h2>
    <table>
      <tr>
        <th width="26%">Unit</th>
        <th width="34%">Report</th>
        <th>Open defects</th>
      </tr>
      ${units.map(unitRow)}
    </table>`;

const reportHtml = ({ report, title, sections }, index, photos) =>
  html`<section class="${index > 0 ? "new-page" : ""}">
    <h2>${title}</h2>
    ${sections.map((section) => sectionHtml(section, photos))}
    <p class="muted">Record ${report.id}</p>
  </section>`;

/** A model as part of a document. */
export const modelHtml = ({ notices, asOf, units, elsewhere, reports }, photos) => [
  notices.map(noticeHtml),
  units.length > 0 && unitsHtml(units, asOf),
  elsewhere && sectionHtml(elsewhere, photos),
  reports.map((report, index) => reportHtml(report, index, photos)),
];

/** One signed report as a record. `edition` is its own checklist version. */
export const inspectionSection = (inspection, { timezone, edition, photos }) =>
  modelHtml(reportModel({ inspections: [inspection], timezone, editionOf: () => edition }), photos);

/** The document that a driver shares. From Roadside View it ends with a section of `hours`. */
export const sharedHtml = (model, photos, hours) =>
  reportPage("Daily inspection report", [modelHtml(model, photos), hours]);
