import { inChunks } from "../database/queries.js";

/** The users of any fleet who have one of these e-mail addresses. */
export async function listEmailHolders(db, emails) {
  const holders = [];
  for (const some of inChunks(emails)) {
    const rows = await db
      .selectFrom("users")
      .select(["id", "fleetId", "name", "email", "licenceNumber", "active", "mustChangePassword"])
      .where("email", "in", some)
      .execute();
    holders.push(...rows);
  }
  return holders;
}
