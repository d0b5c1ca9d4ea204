import {
  EXCEPTION_LABELS,
  exceptionDetail,
  exceptionSubject,
  noteLine,
} from "../exceptions/wording.js";
import { formatDate } from "../time.js";
import { html } from "./html.js";

const CLEARED = "Since cleared by later records.";

const row = (exception, timezone) =>
  html`<tr>
    <td>${formatDate(exception.date)}<br />${exceptionSubject(exception)}</td>
    <td>
      <b>${EXCEPTION_LABELS[exception.kind]}</b><br />
      ${exception.cleared ? CLEARED : exceptionDetail(exception, timezone)}
    </td>
    <td>
      ${exception.notes.map((note) => html`<div class="typed">${noteLine(note, timezone)}</div>`)}
      ${exception.notes.length === 0 && html`<span class="muted">Nothing recorded</span>`}
    </td>
  </tr>`;

/** Each exception with what the operator did about it. One that has `cleared` has only its notes. */
export const exceptionsHtml = (exceptions, timezone) =>
  html`<h2>Exceptions</h2>
    <table>
      <thead>
        <tr><th width="24%">Day and who</th><th>Found</th><th width="34%">What was done</th></tr>
      </thead>
      ${exceptions.map((exception) => row(exception, timezone))}
    </table>`;
