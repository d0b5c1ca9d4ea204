import assert from "node:assert/strict";
import { test } from "node:test";
import { defectsOn, HOUR_MS, toIso, toUnit } from "@tih/rules";
import { sampleInspection } from "@tih/rules/samples";
import * as fc from "fast-check";
import { startServer } from "../../../server/test/support/index.js";
import { addAction, answering, openAlerts } from "../../src/storage/alerts.js";
import { inspect } from "../support/driver.js";
import { createPhone } from "../support/phone.js";
import { scene } from "../support/scene.js";

const alertsOn = (phone) =>
  openAlerts(phone.state().records, phone.state().fleets, phone.session());

async function phoneOf(server, person, options) {
  const phone = createPhone(server, options);
  await phone.open();
  await phone.signIn(person);
  return phone;
}

async function act(phone, defect, fields) {
  await addAction(phone.core, defect, { note: "Sample note", ...fields });
  await phone.settle();
}

const pick = (items, number) => items[number % items.length];

// What a driver or an admin does with no signal, given a number to choose by. Each goes by what its
// own screen shows.
const STEPS = {
  report: ({ driver, truck }, number) =>
    inspect(driver, truck, {
      defects: [
        pick([{}, { position: { side: "left" } }, { defectId: "other", note: "Hiss" }], number),
      ],
    }),
  async stillThere({ driver, truck }, number) {
    const { id, defectId, note } = pick(driver.openDefects(), number) ?? {};
    if (id) await inspect(driver, truck, { defects: [{ continuesDefectId: id, defectId, note }] });
  },
  async fix({ driver }, number) {
    const defect = pick(driver.openDefects(), number);
    if (defect) await act(driver, defect, { kind: "fixed_by_driver" });
  },
  async close({ admin, shown, closings }, number) {
    const alert = pick(alertsOn(admin), number);
    if (!alert) return;
    for (const { id } of alert.history.reports) shown.add(id);
    closings.push(alert);
    await act(admin, alert, { kind: "repaired", ...answering([alert.history]) });
  },
  async reopen({ admin, closings }, number) {
    const alert = pick(closings, number);
    if (alert) await act(admin, alert, { kind: "reopened", ...answering([alert.history]) });
  },
  syncDriver: ({ driver, sync }) => sync(driver),
  syncAdmin: ({ admin, sync }) => sync(admin),
};

test("in any order of arrival and by any clocks, phones and server agree and nothing is closed unseen", async (t) => {
  const server = await startServer();
  t.after(() => server.close());
  const names = [...Object.keys(STEPS), "close", "syncDriver", "syncDriver", "syncAdmin"];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(1), fc.nat(5));
  const skews = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 4, maxLength: 4 });
  let closed = 0;

  async function run(steps, hoursOff) {
    const fleet = await server.createFleet({ vehicles: 1 });
    const mechanic = await fleet.addDriver({ role: "admin", access: "shop" });
    const phones = [];
    for (const person of [fleet.drivers[0], fleet.drivers[1], fleet.admin, mechanic]) {
      const startsAt = Date.now() + hoursOff[phones.length] * HOUR_MS;
      phones.push(await phoneOf(server, person, { startsAt }));
    }
    const { client } = fleet.admin;
    const world = { truck: fleet.truck, shown: new Set(), closings: [] };
    const storedReports = async () =>
      (await client.readAll("/inspections")).flatMap((inspection) => inspection.defects);

    async function sync(phone) {
      server.faults.clear();
      await phone.sendNow();
      await phone.sendNow();
      const open = await client.readAll("/defects");
      // A record that waits for another phone's keeps its own say until that one is sent.
      if (phone.pending() === 0) {
        const brief = (items) => items.map(({ id, progress }) => `${id} ${progress?.kind}`).sort();
        assert.deepEqual(brief(phone.openDefects()), brief(open));
        if (phones.indexOf(phone) >= 2) {
          const alerts = alertsOn(phone).map(({ history }) => history.alert);
          assert.deepEqual(brief(alerts), brief(open));
          const counts = open.map(({ id }) => alerts.find((it) => it.id === id).reports.length);
          assert.deepEqual(
            counts,
            open.map((it) => it.timesReported),
          );
        }
      }
      for (const { id, state } of await storedReports()) {
        assert.ok(state === "open" || world.shown.has(id), "A report was closed unseen.");
      }
      server.faults.dropRequest();
    }

    server.faults.dropRequest();
    await STEPS.report({ ...world, driver: phones[0] }, 0);
    for (const phone of phones) await sync(phone);
    for (const [name, who, number] of steps) {
      await STEPS[name]({ ...world, sync, driver: phones[who], admin: phones[2 + who] }, number);
    }
    for (const phone of [...phones, ...phones]) await sync(phone);
    server.faults.clear();
    assert.deepEqual(
      phones.map((phone) => phone.pending()),
      [0, 0, 0, 0],
    );
    closed += (await storedReports()).filter(({ state }) => state === "repaired").length;
    await Promise.all(phones.map((phone) => phone.kill()));
  }

  const steps = fc.array(step, { minLength: 14, maxLength: 20 });
  await fc.assert(fc.asyncProperty(steps, skews, run), {
    seed: 13,
    numRuns: 10,
    endOnFailure: true,
  });
  assert.ok(closed > 0, "No run closed anything.");
});

test("a repair that 0.1.0 left unsent shows as waiting, and then closes its defect", async (t) => {
  const { phone, truck, server, fleet, admin, goOffline } = await scene(t);
  const [{ id }] = (await inspect(phone, truck, { defects: [{}] })).defects;
  const office = await phoneOf(server, fleet.admin);
  const outage = goOffline();
  const repair = { id, state: "repaired", repairNote: "New seal", repairedAt: toIso(Date.now()) };
  await office.core.records.add("repair", { ...repair, unit: toUnit(truck) });
  await office.settle();
  assert.deepEqual(
    alertsOn(office)[0].history.unsent.map(({ note }) => note),
    ["New seal"],
  );

  outage.remove();
  await office.sendNow();
  assert.deepEqual(alertsOn(office), []);
  assert.equal((await admin.read(`/defects/${id}`)).repairNote, "New seal");
});

test("a customer's trailer stays flagged on the phone, by either id, once it is on the roster", async (t) => {
  const { phone, truck, fleet, drivers } = await scene(t);
  const customer = { id: "customer:ON:T55", type: "trailer", plate: "T55", jurisdiction: "ON" };
  const towed = { trailerIds: [customer.id], defects: [{ vehicleId: customer.id }] };
  const report = sampleInspection({ vehicleId: truck.id, ...towed });
  await drivers[1].client.must("POST", "/inspections", report);
  await phone.sendNow();
  const trailer = await fleet.addVehicle({ type: "trailer", plate: "T55" });
  await phone.sendNow();
  assert.deepEqual(
    phone.openDefects().map(({ vehicleId }) => vehicleId),
    [trailer.id],
  );
  assert.equal(defectsOn(phone.openDefects(), [customer]).length, 1);
});
