import { readPage } from "../database/paging.js";
import { readWhereIn, toFlag, whereGiven } from "../database/queries.js";
import { searchText, sortKey, whereWords } from "../database/search.js";

const toUser = ({ passwordHash, passwordSetAt, sortKey, search, ...row }) => ({
  ...row,
  active: row.active === 1,
  mustChangePassword: row.mustChangePassword === 1,
});

const toRow = (user) => ({
  ...user,
  active: toFlag(user.active),
  mustChangePassword: toFlag(user.mustChangePassword),
  sortKey: sortKey(user.name),
  search: searchText(user.name, user.email, user.licenceNumber, user.homeTerminal),
});

const users = (db) => db.selectFrom("users").selectAll();
const ofFleet = (db, fleetId) => users(db).where("fleetId", "=", fleetId);

export const insertUser = (db, user, passwordHash) =>
  db
    .insertInto("users")
    .values({ ...toRow(user), passwordHash })
    .execute();

export function saveUser(db, user) {
  const { id, mustChangePassword, ...row } = toRow(user);
  return db.updateTable("users").set(row).where("id", "=", id).execute();
}

export async function findUser(db, fleetId, id) {
  const row = await ofFleet(db, fleetId).where("id", "=", id).executeTakeFirst();
  return row && toUser(row);
}

/** `{user, passwordHash}` of whoever has this `{email}` or `{id}`. */
export async function findCredentials(db, key) {
  const row = await users(db)
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row && { user: toUser(row), passwordHash: row.passwordHash };
}

/** The users of any fleet who have one of these e-mail addresses. */
export const listEmailHolders = async (db, emails) =>
  (await readWhereIn(users(db), "email", emails)).map(toUser);

/** With `replacing`, only while that hash is still the user's. Says whether it was set. */
export async function setPassword(db, id, { passwordHash, temporary, replacing }) {
  const update = db.updateTable("users").set({
    passwordHash,
    mustChangePassword: toFlag(temporary),
    passwordSetAt: new Date().toISOString(),
  });
  const result = await whereGiven(update, { id, passwordHash: replacing }).executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function pageOfUsers(db, fleetId, { q, role, active, ...page }) {
  const query = whereWords(whereGiven(ofFleet(db, fleetId), { role, active: toFlag(active) }), q);
  const { rows, next } = await readPage(query, { keys: ["sortKey", "id"], direction: "asc" }, page);
  return { items: rows.map(toUser), next };
}

/** All that match, by name. */
export async function listUsers(db, fleetId, { role, active } = {}) {
  const rows = await whereGiven(ofFleet(db, fleetId), { role, active: toFlag(active) })
    .orderBy("sortKey")
    .orderBy("id")
    .execute();
  return rows.map(toUser);
}

export const unassignVehicle = (db, fleetId, vehicleId) =>
  db
    .updateTable("users")
    .set({ assignedVehicleId: null })
    .where("fleetId", "=", fleetId)
    .where("assignedVehicleId", "=", vehicleId)
    .execute();
