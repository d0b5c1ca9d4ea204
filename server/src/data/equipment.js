import { orderingTime, standingAnswers } from "@tih/rules";
import { insertIfNew } from "../database/queries.js";

export function insertEquipment(db, fleetId, answer, contentHash) {
  const { id, driverId, vehicleId, at, receivedAt } = answer;
  const orderedAt = orderingTime(at, receivedAt);
  const row = { id, fleetId, driverId, vehicleId, orderedAt, contentHash };
  return insertIfNew(db, "unitEquipment", { ...row, content: JSON.stringify(answer) });
}

const answers = (db) => db.selectFrom("unitEquipment").select(["content", "orderedAt"]);

/** The answer that holds for each unit of the fleet, or of `vehicleIds`: nothing of who gave it. */
export async function listStandingEquipment(db, fleetId, vehicleIds) {
  const rows = await answers(db)
    .where("fleetId", "=", fleetId)
    .$if(Boolean(vehicleIds), (query) => query.where("vehicleId", "in", vehicleIds))
    .execute();
  const shared = rows.map(({ content, orderedAt }) => {
    const { id, vehicleId, type, equipment, byAdmin } = JSON.parse(content);
    return { id, vehicleId, type, equipment, at: orderedAt, byAdmin };
  });
  return [...standingAnswers(shared).values()];
}

/** What this user has answered since `from`. */
export async function listOwnEquipment(db, driverId, from) {
  const rows = await answers(db)
    .where("driverId", "=", driverId)
    .where("orderedAt", ">=", from)
    .execute();
  return rows.map((row) => JSON.parse(row.content));
}
