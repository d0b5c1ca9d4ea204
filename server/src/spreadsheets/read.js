import { findHeadings, HEADING_WITHIN_ROWS, IMPORT_TOO_LARGE, LIMITS, RuleError } from "@tih/rules";
import chardet from "chardet";
import { CsvError, parse } from "csv-parse/sync";
import { decode } from "iconv-lite";

const SEPARATORS = [",", ";", "\t", "|"];

export function checkSize(bytes) {
  if (bytes <= LIMITS.importBytes) return;
  throw new RuleError("file", IMPORT_TOO_LARGE);
}

export function textOf(bytes) {
  try {
    return decode(bytes, chardet.detect(bytes));
  } catch {
    throw new RuleError("file", "This file is not text. Save it as “CSV UTF-8”.");
  }
}

/** Up to `most` rows that are not empty, and the `error` that ended the reading early, if one did. */
function rowsOf(text, delimiter, most) {
  const rows = [];
  let lastLine = 0;
  try {
    parse(text, {
      delimiter,
      bom: true,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      to: most,
      on_record(cells, { lines }) {
        const line = lastLine + 1;
        lastLine = lines;
        if (!cells.some((cell) => cell.trim())) return null;
        return rows.push({ line, cells });
      },
    });
    return { rows };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return {
      rows,
      error: new RuleError("file", `Line ${lastLine + 1} has a quotation mark that is not closed.`),
    };
  }
}

/** The table of `readRoster`, split by the separator under which its headings are best recognised. */
export function tableOf(kind, typed) {
  const text = typed.replace(/\r\n?/g, "\n");
  const fit = (separator) =>
    findHeadings(kind, rowsOf(text, separator, HEADING_WITHIN_ROWS).rows).fieldCount;
  const fits = SEPARATORS.map(fit);
  const separator = SEPARATORS[fits.indexOf(Math.max(...fits))];
  const { rows, error } = rowsOf(
    text,
    separator,
    HEADING_WITHIN_ROWS + LIMITS.importRows[kind] + 1,
  );
  if (error) throw error;
  return rows;
}
