// What tells, after a restore or a move, that a unit, a user or a fleet is the same as before.

/** The id of the fleet's vehicle with this plate, provided that no vehicle has the id `id`. */
export async function findIdByPlate(db, fleetId, { id, plate, jurisdiction }) {
  const vehicles = db.selectFrom("vehicles").select("id");
  if (await vehicles.where("id", "=", id).executeTakeFirst()) return undefined;
  const successor = await vehicles
    .where((eb) => eb.and({ fleetId, plate, jurisdiction }))
    .orderBy("active", "desc")
    .executeTakeFirst();
  return successor?.id;
}

/** The id of a fleet's first user. No restore changes it, and no other server has it. */
export async function findFounderId(db, fleetId) {
  const users = db.selectFrom("users").select("id").where("fleetId", "=", fleetId);
  return (await users.orderBy("createdAt").orderBy("id").limit(1).executeTakeFirst()).id;
}

export async function listUnknownUserIds(db, ids) {
  if (ids.length === 0) return [];
  const known = await db.selectFrom("users").select("id").where("id", "in", ids).execute();
  return ids.filter((id) => !known.some((user) => user.id === id));
}
