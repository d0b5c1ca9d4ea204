import assert from "node:assert/strict";
import { test } from "node:test";
import { followRig, LATEST_EDITION, toUnit } from "@tih/rules";
import { markTheRest, recordDefect, sign } from "../support/driver.js";
import { scene } from "../support/scene.js";

test("a dropped trailer's defect reaches the fleet once, wherever a kill falls in the signing", async (t) => {
  const { phone, fleet, truck, admin } = await scene(t);
  const trailer = await fleet.addVehicle({ type: "trailer" });
  const details = { kind: "pre", odometerKm: 412_330, location: "Milton yard" };
  const found = [];
  for (let writes = 0; writes < 8; writes += 1) {
    const { drafts } = phone.core;
    await drafts.startInspection({ units: [truck, trailer].map(toUnit), ...details });
    found.push(await recordDefect(phone.core, "inspection", { vehicleId: trailer.id }));
    const bobtail = { units: [toUnit(truck)], openDefects: [] };
    await drafts.change("inspection", (draft) =>
      followRig(draft, LATEST_EDITION.checklist, bobtail),
    );
    await markTheRest(phone.core);

    phone.disk.killAfter(writes);
    await phone.whileAlive(sign(phone.core));
    phone.disk.heal();
    await phone.restart();
    await phone.settle();
    if (phone.inspections().length < found.length) await sign(phone.core);
    await phone.settle();
    assert.equal(phone.core.drafts.get("inspection"), undefined);
  }
  assert.ok(phone.disk.counts.kills >= 3);
  const reports = await admin.readAll("/inspections");
  const arrived = reports.flatMap((report) => report.laterDefects.map(({ id }) => id));
  assert.deepEqual(arrived.sort(), found.sort());
});
