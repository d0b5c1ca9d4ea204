import { email, isTimezone, LIMITS } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { listFleets, updateFleet } from "../data/fleets.js";
import { SetupError } from "../errors.js";
import { parse } from "../validation.js";
import { createFleet } from "../services/fleets.js";
import { withContext } from "./database.js";

const createOptions = z.object({
  name: fields.requiredText(LIMITS.nameChars, "--name"),
  timezone: z
    .string()
    .trim()
    .refine(isTimezone, "--timezone must name a zone, such as America/Toronto.")
    .transform(
      (timeZone) => new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone,
    ),
  adminName: fields.requiredText(LIMITS.nameChars, "--admin-name"),
  adminEmail: email,
});

export async function create(settings, options) {
  const { name, timezone, adminName, adminEmail } = parse(createOptions, options);
  const { fleet, admin } = await withContext(settings, { create: true }, (context) =>
    createFleet(context, { name, timezone, admin: { name: adminName, email: adminEmail } }),
  );
  const { temporaryPassword } = admin;
  console.log(
    options.json
      ? JSON.stringify({ fleetId: fleet.id, email: admin.email, temporaryPassword })
      : `Fleet id:            ${fleet.id}\n` +
          `Admin's e-mail:      ${admin.email}\n` +
          `Temporary password:  ${temporaryPassword}`,
  );
}

export async function list(settings) {
  for (const fleet of await withContext(settings, {}, ({ db }) => listFleets(db))) {
    console.log(`${fleet.id}  ${fleet.subscriptionStatus.padEnd(8)}  ${fleet.name}`);
  }
}

export async function setSubscription(settings, id, subscriptionStatus) {
  const fleet = await withContext(settings, {}, ({ db }) =>
    updateFleet(db, id, { subscriptionStatus }),
  );
  if (!fleet) throw new SetupError(`No fleet has the id ${id}. \`tih fleet list\` prints the ids.`);
  console.log(`The subscription of ${fleet.name} is ${subscriptionStatus}.`);
}
