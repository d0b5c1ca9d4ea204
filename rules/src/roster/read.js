import { LIMITS } from "../limits.js";
import { RuleError } from "../RuleError.js";
import { newUserSchema, newVehicleSchema } from "../schemas/roster.js";
import { matchColumns, ROSTER_FIELDS } from "./columns.js";
import { cellText, choiceNamed, damageTo, isChoice } from "./values.js";

// A table is a list of `{line, cells}`, with no empty rows.

/** How far down a table its headings are looked for. */
export const HEADING_WITHIN_ROWS = 30;

export const IMPORT_TOO_LARGE = `An import can have at most ${LIMITS.importBytes / 2 ** 20} MB.`;

const KINDS = {
  vehicles: {
    schema: newVehicleSchema,
    needs: [["unitNumber"], ["plate"], ["vin"]],
    assemble: (values) => ({ unitNumber: "", plate: "", vin: "", ...values }),
  },
  drivers: {
    schema: newUserSchema,
    needs: [["name", "lastName"], ["email"]],
    assemble({ name = "", firstName = "", lastName = "", email = "", ...values }) {
      const parts = firstName && lastName ? [firstName, lastName] : [firstName, name, lastName];
      // "Name" beside "First name" or "Last name" holds either the other half or the whole.
      const others = parts.filter((part) => part === name || !name.includes(part));
      return { ...values, email, name: (firstName && lastName ? parts : others).join(" ").trim() };
    },
  },
};

const EXPECTED = {
  type: "Write truck, trailer or bus.",
  logMode: "Write logbook or 160 km.",
  cycle: "Write 1 (70 hours in 7 days) or 2 (120 hours in 14 days).",
};

/** The row that names most fields, as `{at, fieldCount}`. */
export function findHeadings(kind, table) {
  const counts = table
    .slice(0, HEADING_WITHIN_ROWS)
    .map(({ cells }) => Object.keys(matchColumns(kind, cells)).length);
  const fieldCount = Math.max(0, ...counts);
  return { at: counts.indexOf(fieldCount), fieldCount };
}

function chooseColumns(kind, headings, chosen) {
  const fields = ROSTER_FIELDS[kind];
  const matched = matchColumns(kind, headings);
  const columns = {};
  const problems = [];
  for (const [field, { label }] of Object.entries(fields)) {
    const candidates = field in chosen ? [chosen[field]] : (matched[field] ?? []);
    columns[field] = candidates.length === 1 ? candidates[0] : null;
    if (candidates.length < 2) continue;
    const names = candidates.map((column) => `“${headings[column]}”`).join(" and ");
    problems.push({
      field,
      message: `${label} could be in ${names}. Choose one, or rename the others.`,
    });
  }
  for (const anyOf of KINDS[kind].needs) {
    const [field] = anyOf;
    if (anyOf.some((it) => columns[it] !== null) || problems.some((it) => it.field === field))
      continue;
    problems.push({ field, message: `No column is headed “${fields[field].label}”.` });
  }
  return { columns, problems };
}

function readRow(kind, texts, answers) {
  const values = {};
  const causes = new Map();
  const questions = [];
  for (const [field, typed] of Object.entries(texts)) {
    const { label } = ROSTER_FIELDS[kind][field];
    const damage = damageTo(typed);
    if (damage) causes.set(field, `${label}: ${damage}`);
    // A blank log mode or cycle has a default. A trailer must never become a truck by default.
    if (!typed && field !== "type") continue;
    const answer = answers.find((it) => it.field === field && it.typed === typed);
    values[field] = isChoice(field) ? (answer?.choice ?? choiceNamed(field, typed)) : typed;
    if (answer || values[field] === undefined) questions.push({ field, typed });
    if (values[field] !== undefined) continue;
    const what = typed ? `“${typed}” is not clear` : "is not given";
    causes.set(field, `${label} ${what}. ${EXPECTED[field]}`);
  }
  const typedFields = KINDS[kind].assemble(values);
  const { data, error } = KINDS[kind].schema.safeParse(typedFields);
  for (const { path, message } of error?.issues ?? []) {
    const [field] = path;
    const typed = typedFields[field];
    if (!causes.has(field)) causes.set(field, typed ? `“${typed}”: ${message}` : message);
  }
  return { fields: data ?? typedFields, causes: [...causes.values()], questions };
}

/**
 * Reads a table of "vehicles" or "drivers". The admin may have chosen `columns` (a field's column,
 * or null for none) and given `answers`, each `{field, typed, choice}`. The result has the
 * `headings`, each field's column, the `problems` with those, the `questions` that cells raise, and
 * the `rows` as `{line, fields, causes}`. A row with a cause cannot be saved.
 */
export function readRoster(kind, table, { columns: chosen = {}, answers = [] } = {}) {
  const { at, fieldCount } = findHeadings(kind, table);
  // A single match is as likely a value ("Trailer") as a heading.
  if (fieldCount < 2) {
    const labels = KINDS[kind].needs.map(([field]) => ROSTER_FIELDS[kind][field].label).join(", ");
    throw new RuleError(
      "file",
      `No row of headings for ${kind} was found. Put one above the ${kind}, such as: ${labels}. Save a workbook as CSV first.`,
    );
  }
  const headingLine = table[at].line;
  const headings = table[at].cells.map(cellText);
  const below = table.slice(at + 1);
  if (below.length > LIMITS.importRows[kind]) {
    throw new RuleError(
      "file",
      `One import holds at most ${LIMITS.importRows[kind]} ${kind}. Split the file.`,
    );
  }
  const { columns, problems } = chooseColumns(kind, headings, chosen);
  const result = { headingLine, headings, columns, problems, questions: [], rows: [] };
  if (problems.length > 0) return result;

  const asked = new Map();
  for (const { line, cells: raw } of below) {
    const cells = raw.map(cellText);
    const texts = Object.fromEntries(
      Object.entries(columns).map(([field, column]) => [field, cells[column] ?? ""]),
    );
    const isHeadingAgain = headings.every((heading, column) => heading === cells[column]);
    if (isHeadingAgain || !Object.values(texts).some(Boolean)) continue;
    const { questions, ...row } = readRow(kind, texts, answers);
    if (cells.slice(headings.length).some(Boolean)) {
      row.causes = [
        "This row has more cells than there are headings. Put quotes around a value that holds the separator.",
      ];
    }
    for (const question of questions) asked.set(`${question.field} ${question.typed}`, question);
    result.rows.push({ line, ...row });
  }
  if (result.rows.length === 0) {
    throw new RuleError("file", `There are no ${kind} under the headings on line ${headingLine}.`);
  }
  return { ...result, questions: [...asked.values()] };
}
