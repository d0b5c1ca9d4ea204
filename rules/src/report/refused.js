import { labelOf, timeOf } from "../records/index.js";
import { formatDateTimeWithZone } from "../time.js";
import { unitName } from "../units.js";
import { capitalize } from "../words.js";
import { html } from "./html.js";
import { fieldTable, reportPage } from "./page.js";

const TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

const isEmpty = (value) => [undefined, null, "", false].includes(value) || value.length === 0;

const nameInWords = (name) =>
  capitalize(name.replace(/[A-Z]/g, (letter) => ` ${letter}`).toLowerCase());

const fieldsOf = (object, timezone) =>
  Object.entries(object)
    .filter(([, value]) => !isEmpty(value))
    .map(([name, value]) => [nameInWords(name), valueInWords(value, timezone)]);

function valueInWords(value, timezone) {
  if (Array.isArray(value)) return value.map((it) => valueInWords(it, timezone)).join("; ");
  if (value?.plate) return `${unitName(value)}, plate ${value.plate}`;
  if (value && typeof value === "object") {
    return fieldsOf(value, timezone)
      .map((field) => field.join(": "))
      .join(", ");
  }
  if (value === true) return "Yes";
  return TIMESTAMP.test(value) ? formatDateTimeWithZone(value, timezone) : String(value);
}

/** Every field of a record that the server refused, for a kind that has no page of its own. */
export const refusedRecordHtml = (record, { author, reason, timezone }) =>
  reportPage(
    labelOf(record),
    html`<h1>${labelOf(record)}</h1>
      ${fieldTable([
        ["Made by", author],
        ["Time", formatDateTimeWithZone(timeOf(record), timezone)],
        ["Not stored by the server", reason],
      ])}
      <h2>What was recorded</h2>
      ${fieldTable(fieldsOf(record.payload, timezone))}`,
  );
