import { LIMITS } from "@tih/rules";
import * as fields from "@tih/rules/fields";
import * as z from "zod";
import { findIdByPlate } from "../data/identities.js";

const carriedUnit = z.object({
  id: fields.uuid,
  plate: fields.plate,
  jurisdiction: fields.jurisdiction,
});

/**
 * A unit that a restore lost has another id once it is added again. Returns the record with the id
 * of the unit that has each lost one's plate, or nothing if it names no such unit.
 */
export async function withPresentUnits(db, fleetId, record) {
  let mended;
  for (const carried of [record?.units, record?.unit].flat().slice(0, LIMITS.trailers + 1)) {
    const { data: unit } = carriedUnit.safeParse(carried);
    const id = unit && (await findIdByPlate(db, fleetId, unit));
    if (id) mended = (mended ?? JSON.stringify(record)).replaceAll(carried.id, id);
  }
  return mended && JSON.parse(mended);
}
