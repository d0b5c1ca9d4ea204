import { driverFates, readRoster, RuleError, vehicleFates } from "@tih/rules";
import { withFleetLock } from "../data/fleets.js";
import { listEmailHolders } from "../data/users.js";
import { listIdentities } from "../data/vehicles.js";
import { errors } from "../errors.js";
import { checkSize, tableOf, textOf } from "../spreadsheets/read.js";
import { prepareUser, storeUser } from "./users.js";
import { newVehicle, storeVehicle } from "./vehicles.js";

function read(kind, { bytes, text, ...choices }) {
  try {
    checkSize(bytes?.length ?? Buffer.byteLength(text));
    return readRoster(kind, tableOf(kind, text ?? textOf(bytes)), choices);
  } catch (error) {
    throw error instanceof RuleError ? errors.invalid(error.field, error.message) : error;
  }
}

const withFate = (rows, wanted) => rows.filter(({ fate }) => fate === wanted);

// Each judges the rows, and saves the new ones if `maySave` says so of them.
const IMPORTS = {
  vehicles: ({ db }, fleetId, typed, maySave) =>
    withFleetLock(db, fleetId, async (trx) => {
      const rows = vehicleFates(typed, await listIdentities(trx, fleetId));
      for (const row of maySave(rows) ? withFate(rows, "new") : []) {
        const vehicle = newVehicle(fleetId, row.fields);
        await storeVehicle(trx, vehicle);
        row.id = vehicle.id;
      }
      return rows;
    }),

  async drivers(context, fleetId, typed, maySave) {
    const emails = typed.map(({ fields }) => fields.email);
    const rows = driverFates(typed, await listEmailHolders(context.db, emails), fleetId);
    if (!maySave(rows)) return rows;
    // Passwords are hashed one at a time and before the lock, so sign-ins and uploads go on.
    const prepared = [];
    for (const row of withFate(rows, "new")) {
      const added = await prepareUser(context, fleetId, row.fields);
      Object.assign(row, { id: added.user.id, temporaryPassword: added.temporaryPassword });
      prepared.push(added);
    }
    await withFleetLock(context.db, fleetId, async (trx) => {
      for (const added of prepared) await storeUser(trx, added);
    });
    return rows;
  },
};

const toReply = ({ existing, ...row }) => ({
  ...row,
  ...(existing && {
    id: existing.id,
    awaitsSignIn: Boolean(existing.active && existing.mustChangePassword),
  }),
});

/**
 * Reads `bytes` or `text` as a roster of "vehicles" or "drivers", and adds all its new rows or none.
 * The result is that of `readRoster`, with each row's fate, their `counts`, and whether it `saved`.
 */
export async function importRoster(context, fleetId, kind, { dryRun, ...source }) {
  const roster = read(kind, source);
  const maySave = (rows) =>
    !dryRun && roster.problems.length === 0 && withFate(rows, "refused").length === 0;
  const rows = await IMPORTS[kind](context, fleetId, roster.rows, maySave);
  const counts = { new: 0, existing: 0, refused: 0 };
  for (const { fate } of rows) counts[fate] += 1;
  return { ...roster, rows: rows.map(toReply), counts, saved: maySave(rows) };
}
