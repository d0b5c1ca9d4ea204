import { insertIfNew, precompiled } from "../database/queries.js";

export const insertDayCertification = (db, certification) =>
  insertIfNew(db, "dayCertifications", certification);

const windowRows = precompiled((db, { driverId, firstDate, lastDate }) =>
  db
    .selectFrom("dayCertifications")
    .select(["id", "driverId", "date", "certifiedAt", "receivedAt"])
    .where("driverId", "=", driverId)
    .where("date", ">=", firstDate)
    .where("date", "<=", lastDate)
    .orderBy("date")
    .orderBy("certifiedAt"),
);

export const listDayCertifications = (db, driverId, { firstDate, lastDate }) =>
  windowRows(db, { driverId, firstDate, lastDate });
