import { createReadStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { fateLabel, LIMITS, rosterLine } from "@tih/rules";
import { findFleet } from "../data/fleets.js";
import { SetupError } from "../errors.js";
import { importRoster } from "../services/rosterImport.js";
import { withContext } from "./database.js";

// A cell's control characters must not reach the terminal.
const printable = (line) => line.replace(/\p{Cc}/gu, " ");

function describe(kind, { fate, fields, remarks, temporaryPassword }) {
  const password = temporaryPassword ? [`Temporary password: ${temporaryPassword}`] : [];
  return printable(
    [`${fateLabel(fate)}: ${rosterLine(kind, fields)}`, ...remarks, ...password].join("  "),
  );
}

export async function importFile(settings, kind, fleetId, file, { dryRun, type }) {
  // One byte past the limit is enough to refuse the file.
  const bytes = await buffer(createReadStream(file, { end: LIMITS.importBytes }));
  const answers = type ? [{ field: "type", typed: "", choice: type }] : [];
  const { rows, counts, problems, headingLine } = await withContext(
    settings,
    {},
    async (context) => {
      if (!(await findFleet(context.db, fleetId))) {
        throw new SetupError(`No fleet has the id ${fleetId}. \`tih fleet list\` prints the ids.`);
      }
      return importRoster(context, fleetId, kind, { bytes, answers, dryRun });
    },
  );

  const refusals = [
    ...problems.map(({ message }) => `Line ${headingLine}: ${message}`),
    ...rows
      .filter(({ fate }) => fate === "refused")
      .map(({ line, remarks }) => `Line ${line}: ${remarks.join(" ")}`),
  ];
  if (refusals.length > 0) {
    // Not thrown: exiting at once could cut a long list short.
    console.error([...refusals.map(printable), "tih: Nothing was saved."].join("\n"));
    process.exitCode = 1;
    return;
  }
  for (const row of rows) console.log(describe(kind, row));
  const outcome = dryRun ? "would be added" : "added";
  console.log(`${counts.new} ${outcome}, ${counts.existing} already there.`);
}
