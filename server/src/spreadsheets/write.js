import { stringify } from "csv-stringify/sync";

// A cell that begins like a formula is given an apostrophe, which makes a spreadsheet read it as text.
const FORMAT = { escape_formulas: true, quoted_string: true, record_delimiter: "windows" };

/** Yields a table as text, a batch of rows at a time. `columns` maps each heading to a row's cell. */
export async function* csvOf({ columns, batches }) {
  // Without the byte order mark, Excel misreads accents.
  yield stringify([Object.keys(columns)], { ...FORMAT, bom: true });
  const cells = Object.values(columns);
  for await (const rows of batches) {
    if (rows.length > 0)
      yield stringify(
        rows.map((row) => cells.map((cell) => cell(row))),
        FORMAT,
      );
  }
}
