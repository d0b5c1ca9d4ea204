import assert from "node:assert/strict";
import { describe, it } from "node:test";
import * as fc from "fast-check";
import {
  defectHistoriesHtml,
  defectsOn,
  defectState,
  historyOf,
  HOUR_MS,
  timelineOf,
  toIso,
} from "../src/index.js";

const hour = (number) => toIso(Date.UTC(2027, 0, 4) + number * HOUR_MS);
const unit = { id: "t", type: "trailer", unitNumber: "55", plate: "T55", jurisdiction: "ON" };

const report = (id, found, fields) => ({
  id,
  vehicleId: unit.id,
  unit,
  itemCode: 34,
  itemTitle: "Air brakes",
  defectId: "1-major-b",
  text: "Air loss",
  severity: "major",
  foundAt: hour(found),
  receivedAt: hour(found),
  ...fields,
});

const action = (id, kind, at, covers, fields) => ({
  id,
  kind,
  defectId: covers[0],
  covers,
  seenReopenings: [],
  at: hour(at),
  receivedAt: hour(at),
  note: id,
  ...fields,
});

const shapeOf = (alerts) =>
  alerts.map(({ state, reports }) => `${state}: ${reports.map(({ id }) => id).sort()}`).sort();

describe("defectState", () => {
  const REPORTS = ["a", "b", "c", "d", "e"];
  const ACTIONS = ["p", "q", "r", "s"];
  const anyHour = fc.integer({ min: -50, max: 50 });
  const reports = fc.tuple(
    ...REPORTS.map((id, index) =>
      fc
        .record({
          found: anyHour,
          defectId: fc.constantFrom("1-major-b", "other"),
          position: fc.constantFrom(undefined, { side: "left" }, { side: "right" }),
          continuesDefectId: fc.constantFrom(null, "lost", ...REPORTS.slice(0, index)),
        })
        .map(({ found, ...fields }) => report(id, found, fields)),
    ),
  );
  const actions = fc.tuple(
    ...ACTIONS.map((id) =>
      fc
        .tuple(
          fc.constantFrom("repaired", "no_repair_needed", "reopened", "waiting", "fixed_by_driver"),
          anyHour,
          fc.subarray(REPORTS, { minLength: 1 }),
          fc.subarray(ACTIONS),
        )
        .map(([kind, at, covers, seenReopenings]) =>
          action(id, kind, at, covers, { seenReopenings }),
        ),
    ),
  );
  const withShuffled = (list) =>
    list.chain((items) =>
      fc.tuple(fc.constant(items), fc.shuffledSubarray(items, { minLength: items.length })),
    );

  it("gives the same alerts in any order and by any clocks, and closes only what was covered", () => {
    const property = fc.property(
      withShuffled(reports),
      withShuffled(actions),
      ([found, foundAnyhow], [done, doneAnyhow]) => {
        const alerts = defectState(found, done);
        const onTime = (record) => ({ ...record, foundAt: hour(0), at: hour(0) });
        assert.deepEqual(
          shapeOf(defectState(foundAnyhow.map(onTime), doneAnyhow.map(onTime))),
          shapeOf(alerts),
        );
        for (const { id, state } of alerts.flatMap((alert) => alert.reports)) {
          const naming = done.filter(({ covers }) => covers.includes(id));
          const closings = naming.filter(({ kind }) => kind.includes("repair"));
          if (closings.length === 0) assert.equal(state, "open");
          else if (naming.every(({ kind }) => kind !== "reopened")) assert.equal(state, "repaired");
        }
        const open = alerts.filter(({ state }) => state === "open");
        assert.equal(new Set(open.map(({ fault }) => fault)).size, open.length);
      },
    );
    fc.assert(property, { seed: 13, numRuns: 400 });
  });

  it("keeps a major report out of the alert that an older checklist classed as minor", () => {
    const minor = report("a", 1, { severity: "minor" });
    assert.equal(defectState([minor, report("b", 2, { continuesDefectId: "a" })]).length, 2);
  });
});

describe("a history", () => {
  const closed = [report("a", 1)];
  const repair = action("p", "repaired", 5, ["a"]);
  const after = (late) => historyOf(defectState([...closed, late], [repair]), "b");

  it("says when a late report is dated before the repair", () => {
    const { alert, actions, beforeRepair } = after(report("b", 3, { receivedAt: hour(8) }));
    assert.deepEqual([alert.state, actions, beforeRepair], ["open", [repair], true]);
  });

  it('shows the repair that "Still there" follows, and not that of a fault that came back', () => {
    const stillThere = after(report("b", 9, { continuesDefectId: "a" }));
    assert.deepEqual([stillThere.actions, stillThere.beforeRepair], [[repair], false]);
    assert.deepEqual(after(report("b", 9)).actions, []);
  });

  it("puts an action after what it answers, even from a slow clock", () => {
    const actions = [action("p", "repaired", -3, ["a"]), action("q", "reopened", -9, ["a"])];
    assert.deepEqual(
      timelineOf({ reports: closed, actions }, "UTC").map(({ title }) => title),
      ["Found at inspection", "Repaired", "Reopened"],
    );
  });

  it("prints the whole repair record, with users' text as text", () => {
    const fields = { doneBy: "<b>Pat</b>", odometerKm: 0, parts: "Hose", workOrder: "0072" };
    const history = { ...closed[0], reports: closed, actions: [{ ...repair, ...fields }] };
    const page = String(defectHistoriesHtml([history], { timezone: "UTC", photos: {} }));
    for (const line of ["by: &lt;b&gt;Pat", "Odometer: 0 km", "Parts: Hose", "invoice: 0072"]) {
      assert.ok(page.includes(line), line);
    }
  });
});

it("a defect is on a trailer under both its customer's id and its roster id", () => {
  const customer = { ...unit, id: "customer:ON:T55", unitNumber: "" };
  const asCustomers = report("a", 1, { vehicleId: customer.id, unit: customer });
  assert.equal(defectsOn([asCustomers], [unit])[0].vehicleId, unit.id);
  assert.equal(defectsOn([report("a", 1)], [customer])[0].vehicleId, customer.id);
  assert.deepEqual(defectsOn([asCustomers], [{ ...unit, type: "truck" }]), []);
});
