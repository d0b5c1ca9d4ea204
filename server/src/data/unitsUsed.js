import { unitsInspected, unitsTakenOver } from "@tih/rules";
import { precompiled } from "../database/queries.js";

const ownInWindow = (query, table, { driverId, from, before }) =>
  query
    .where(`${table}.driverId`, "=", driverId)
    .where(`${table}.orderedAt`, ">=", from)
    .where(`${table}.orderedAt`, "<", before)
    .orderBy(`${table}.orderedAt`);

const inspectionRows = precompiled((db, window) =>
  ownInWindow(db.selectFrom("inspections").select("content"), "inspections", window),
);

const takeOverRows = precompiled((db, window) =>
  ownInWindow(
    db
      .selectFrom("countersignatures")
      .innerJoin("inspections", "inspections.id", "countersignatures.inspectionId")
      .select(["countersignatures.content", "inspections.content as report"]),
    "countersignatures",
    window,
  ),
);

/** What a daily log takes from the reports that a driver made or took over in a window. */
export async function listUnitsUsed(db, driverId, { from, before }) {
  const window = { driverId, from, before };
  return [
    ...(await inspectionRows(db, window)).map(({ content }) => unitsInspected(JSON.parse(content))),
    ...(await takeOverRows(db, window)).map(({ content, report }) =>
      unitsTakenOver({ ...JSON.parse(content), report: JSON.parse(report) }),
    ),
  ];
}
