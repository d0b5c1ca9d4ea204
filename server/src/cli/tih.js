#!/usr/bin/env node
import { Argument, Command, Option } from "commander";
import manifest from "../../package.json" with { type: "json" };
import { SUBSCRIPTION_STATUSES } from "../data/fleets.js";
import { readSettings, SETTINGS_HELP } from "./settings.js";

// Each command loads only what it needs.
const run =
  (file, name) =>
  async (...args) =>
    (await import(file))[name](readSettings(process.env), ...args);

const tih = new Command("tih")
  .description("The Truck Inspection Hours server")
  .version(manifest.version)
  .addHelpText("afterAll", SETTINGS_HELP);

tih
  .command("serve")
  .description("serve the API and the browser app on one port")
  .option("--demo", "add a sample fleet, and print new passwords for it")
  .action(run("./serve.js", "serve"));

const fleet = tih.command("fleet").description("manage fleets");

fleet
  .command("create")
  .description("create a fleet and its first admin")
  .requiredOption("--name <name>", "the operator's name, as it appears on reports")
  .requiredOption("--timezone <zone>", "the home terminal's zone, such as America/Toronto")
  .requiredOption("--admin-name <name>", "the first admin's name")
  .requiredOption("--admin-email <email>", "the address that the admin signs in with")
  .option("--json", "print {fleetId, email, temporaryPassword}")
  .action(run("./fleet.js", "create"));

fleet
  .command("list")
  .description("print each fleet's id, subscription and name")
  .action(run("./fleet.js", "list"));

fleet
  .command("subscription")
  .description("set a fleet's subscription; anything but active blocks the app")
  .argument("<fleet-id>", "from `tih fleet list`")
  .addArgument(new Argument("<status>", "the new status").choices(SUBSCRIPTION_STATUSES))
  .action(run("./fleet.js", "setSubscription"));

tih
  .command("import")
  .description("add the vehicles or drivers of a CSV file to a fleet, all or none")
  .addArgument(new Argument("<kind>", "what the file lists").choices(["vehicles", "drivers"]))
  .argument("<fleet-id>", "from `tih fleet list`")
  .argument("<file>", "a CSV file with a row of headings")
  .option("--dry-run", "say what would become of each row, and save nothing")
  .addOption(
    new Option("--type <type>", "the type of vehicles whose row gives none").choices([
      "truck",
      "trailer",
      "bus",
    ]),
  )
  .action(run("./import.js", "importFile"));

tih
  .command("password")
  .description("manage passwords")
  .command("reset")
  .description("give a user a temporary password, and end their sessions")
  .argument("<email>", "the address that the user signs in with")
  .action(run("./password.js", "reset"));

tih
  .command("backup")
  .description("copy the SQLite database, photos included, while the server runs")
  .argument("<file>", "the file to write")
  .option("--force", "replace the file if it exists")
  .action(run("./backup.js", "backup"));

tih
  .command("restore")
  .description("put a backup in the data folder; stop the server first")
  .argument("<file>", "a file written by `tih backup`")
  .option("--force", "replace the data that is there, keeping it beside under another name")
  .action(run("./backup.js", "restore"));

tih
  .command("restored")
  .description("after pg_restore: end every session, and list the admins")
  .action(run("./backup.js", "restored"));

try {
  await tih.parseAsync();
} catch (error) {
  // Errors of the system, the database and this product have a code. Any other is a bug.
  console.error(error.code ? `tih: ${error.message}` : error);
  process.exit(1);
}
