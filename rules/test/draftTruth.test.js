import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  addDefect,
  canBeAbsent,
  changeDefect,
  continueDefect,
  customerTrailer,
  defectsOn,
  draftProgress,
  expireMarks,
  findItem,
  followRig,
  hadDangerousGoods,
  HOUR_MS,
  isFoldedAway,
  isMarked,
  leftBehindDefects,
  markItem,
  markRemaining,
  mergeTwins,
  passOpenDefect,
  removeDefect,
  unitsOfDraft,
} from "../src/index.js";
import { sampleDefect } from "../src/samples.js";
import { described, items, NOW, sign, start, trailer, truck } from "./support/drafts.js";
import * as undescribed from "./support/units.js";

const other = described(customerTrailer({ plate: "ZZ99", jurisdiction: "ON" }));
const FLAT = { itemCode: 20, defectId: findItem(items, 20).defects[0].id };
const fault = (unit, fields) => sampleDefect({ vehicleId: unit.id, ...FLAT, ...fields });

const follow = (draft, units, open = []) =>
  followRig(draft, items, { units, openDefects: defectsOn(open, units) });
const withOpen = (units, ...open) => follow(start(units), units, open);
const pressButton = (draft) => markRemaining(draft, items, NOW);
const codes = (matches) => items.map(({ code }) => code).filter(matches);
const unmarked = (draft) => codes((code) => !isMarked(draft, code));
const absent = (draft) => codes((code) => draft.marks[code]?.answer === "absent");
const links = (draft) => draft.defects.map((defect) => defect.continuesDefectId ?? null);

test("the button passes no equipment until someone has said what is fitted", () => {
  const draft = pressButton(start([undescribed.truck]));
  assert.deepEqual(unmarked(draft), [15, 17, 18, 19, 32, 33, 34, 35, 36, 37]);
  assert.deepEqual(absent(draft), [25]);
});

test("what is not fitted folds away, counts toward the 37, and can be answered after all", () => {
  const draft = start([described(truck, { body: "van", brakes: "hydraulic", fuelTanks: "left" })]);
  const folded = items.filter((item) => isFoldedAway(draft, item)).map(({ code }) => code);
  assert.deepEqual(folded, [32, 33, 34, 35, 37]);
  const marked = pressButton(markItem(draft, 32, "ok", NOW));
  assert.deepEqual(absent(marked), [25, 33, 34, 35, 37]);
  assert.equal(sign(marked).results.length, 37);
});

test("a tractor alone has no cargo, and whoever carried dangerous goods last time is asked", () => {
  assert.deepEqual(absent(pressButton(start())), [15, 24, 25, 36, 37]);
  const carried = sign(pressButton(markItem(start([truck, trailer]), 25, "ok", NOW)));
  assert.equal(hadDangerousGoods(carried, items), true);
  assert.equal(hadDangerousGoods(sign(pressButton(start())), items), false);
  assert.deepEqual(unmarked(pressButton(start([truck], { carriedDangerousGoods: true }))), [25]);
});

test("with a trailer the lines and coupling are fitted, and only a trailer said to have no brakes has none", () => {
  for (const code of [18, 19]) {
    const can = (units) => canBeAbsent(findItem(items, code), units);
    assert.deepEqual([[truck], [truck, trailer], [trailer]].map(can), [true, false, false]);
  }
  const withoutBrakes = (unit) =>
    pressButton(
      [34, 35, 36, 37].reduce((it, code) => markItem(it, code, "absent", NOW), start([unit])),
    );
  const canSign = (unit) => draftProgress(withoutBrakes(unit), items).canSign;
  assert.equal(canSign(trailer), false);
  assert.equal(canSign(described(trailer, { brakes: "none" })), true);
});

test("neither the button nor OK answers an item that has an open defect", () => {
  const open = [fault(truck), fault(truck, { position: { axle: 2 } })];
  const draft = markItem(pressButton(withOpen([truck], ...open)), 20, "ok", NOW);
  assert.deepEqual(unmarked(draft), [20]);
  assert.throws(() => sign(draft), { field: "results" });

  const half = passOpenDefect(draft, open[0], NOW);
  assert.deepEqual(unmarked(half), [20]);
  assert.deepEqual(sign(passOpenDefect(half, open[1], NOW)).defects, []);
  const [still] = sign(continueDefect(half, open[1], crypto.randomUUID(), NOW)).defects;
  assert.deepEqual([still.continuesDefectId, still.position], [open[1].id, { axle: 2 }]);
});

test('an open defect is asked when it arrives late, and again once "Not there now" is an hour old', () => {
  const open = fault(truck);
  const late = follow(pressButton(start()), [truck], [open]);
  assert.deepEqual(unmarked(late), [20]);
  const passed = follow(passOpenDefect(late, open, NOW), [truck], [open]);
  assert.deepEqual(unmarked(passed), []);
  assert.deepEqual(unmarked(pressButton(expireMarks(passed, NOW + HOUR_MS + 1))), [20]);
});

test('one fault is one "Still there", however the driver comes to it', () => {
  const open = fault(trailer);
  const draft = withOpen([truck, trailer], open);
  const picked = changeDefect(addDefect(draft, fault({ id: null }, { id: "a" }), NOW), "a", {
    vehicleId: trailer.id,
  });
  assert.deepEqual(links(picked), [open.id]);
  assert.deepEqual(links(continueDefect(picked, open, "b", NOW)), [open.id]);

  const twice = addDefect(picked, fault(trailer, { note: "Worse", photoIds: ["p"] }), NOW);
  assert.deepEqual(
    mergeTwins(twice).defects.map((it) => [it.continuesDefectId, it.note, it.photoIds]),
    [[open.id, "Worse", ["p"]]],
  );
  const elsewhere = addDefect(picked, fault(trailer, { position: { axle: 1 } }), NOW);
  assert.deepEqual(links(mergeTwins(elsewhere)), [open.id, null]);
});

test('"Still there" survives a tap on the other unit and back, for "Something else" too', () => {
  for (const open of [fault(truck), fault(truck, { defectId: "other", note: "Stone" })]) {
    const still = continueDefect(withOpen([truck, trailer], open), open, "a", NOW);
    const away = changeDefect(still, "a", { vehicleId: trailer.id });
    assert.deepEqual([links(away), isMarked(away, 20)], [[null], false]);
    const back = changeDefect(away, "a", { vehicleId: truck.id });
    assert.deepEqual(links(changeDefect(back, "a", { position: { axle: 1 } })), [open.id]);
  }
});

test("twins become one defect with the marks on the photos of both", () => {
  const marks = { width: 1000, height: 750, strokes: [[[5, 5]]] };
  const marked = (id) => fault(truck, { photoIds: [id], photoMarks: { [id]: marks } });
  const draft = ["a", "b"].reduce((it, id) => addDefect(it, marked(id), NOW), start());
  assert.deepEqual(
    mergeTwins(draft).defects.map((it) => it.photoMarks),
    [{ a: marks, b: marks }],
  );
});

test("twins that one defect cannot hold both stay, and lose nothing", () => {
  const photos = (prefix) => ({ photoIds: [1, 2, 3].map((n) => prefix + n) });
  const draft = ["a", "b"].reduce(
    (it, id) => addDefect(it, fault(truck, photos(id)), NOW),
    start(),
  );
  assert.equal(mergeTwins(draft), draft);
});

test("a defect that moves to the other side unmarks its item, and marks none that was not seen", () => {
  const draft = addDefect(start(), fault(truck, { id: "a" }), NOW);
  const moved = (from) => changeDefect(from, "a", { itemCode: 29 }).marks;
  assert.deepEqual([moved(draft)[20], moved(draft)[29]], [undefined, undefined]);
  assert.equal(moved(pressButton(draft))[29].answer, "defect");
});

test("after a swap the truck's marks stay, the trailer's items are asked again, and its defects are kept", () => {
  const found = [
    fault(truck, { itemCode: 29 }),
    fault(trailer, { photoIds: [crypto.randomUUID()] }),
  ];
  const draft = pressButton(
    found.reduce((it, one) => addDefect(it, one, NOW), start([truck, trailer])),
  );
  const swapped = follow(draft, [truck, other]);
  assert.deepEqual(
    unmarked(swapped),
    items.filter((item) => item.onTrailer).map(({ code }) => code),
  );
  assert.equal(swapped.section, 1);
  const signed = sign(pressButton(swapped));
  assert.deepEqual(
    [signed.trailerIds, signed.defects.map(({ id }) => id)],
    [[other.id], [found[0].id]],
  );
  assert.deepEqual(leftBehindDefects(swapped, items), [
    { ...found[1], unit: trailer, foundAt: new Date(NOW).toISOString() },
  ]);
  assert.deepEqual(follow(swapped, [truck, trailer]).defects, draft.defects);
});

test("a trailer's own draft passes to the trailer that it was swapped for, and to no other", () => {
  const own = (trailers) =>
    followRig(start([trailer]), items, { units: [trailer], openDefects: [], trailers });
  assert.deepEqual(unitsOfDraft(own([trailer]), [other]), [other]);
  assert.deepEqual(unitsOfDraft(own([trailer, other]), [other]), [trailer]);
  assert.deepEqual(unitsOfDraft(own([]), [other]), [trailer]);
});

test("a drop or a new description asks again only what it contradicts", () => {
  assert.deepEqual(unmarked(follow(pressButton(start([truck, trailer])), [truck])), [24]);
  const allOk = items.reduce(
    (it, { code }) => markItem(it, code, "ok", NOW),
    start([undescribed.truck]),
  );
  assert.equal(follow(allOk, [undescribed.truck]), allOk);
  assert.deepEqual(unmarked(follow(allOk, [truck])), [15, 24, 36, 37]);
});

test("through any taps and swaps no defect is lost, and no signed report passes an open defect unasked", () => {
  const open = [truck, trailer, other].map((unit) => fault(unit));
  const rigs = [[truck], [truck, trailer], [truck, other], [truck, other, trailer]];
  const actions = ["rig", "button", "button", "ok", "still", "gone", "add", "remove"];
  let signable = 0;
  const steps = fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat(11)), { size: "medium" });
  const property = fc.property(steps, (taps) => {
    let draft = follow(start(), [truck], open);
    const entered = new Set();
    const passed = new Set();
    for (const [action, n] of taps) {
      const unit = draft.units[n % draft.units.length];
      const its = open.find(({ vehicleId }) => vehicleId === unit.id);
      const id = crypto.randomUUID();
      if (action === "rig") draft = follow(draft, rigs[n % rigs.length], open);
      if (action === "button") draft = pressButton(draft);
      if (action === "ok") draft = markItem(draft, 20, "ok", NOW);
      if (action === "still") draft = continueDefect(draft, its, id, NOW);
      if (action === "gone" && passed.add(its.id)) draft = passOpenDefect(draft, its, NOW);
      if (action === "add") draft = addDefect(draft, fault(unit, { id, itemCode: 29 }), NOW);
      if (action === "remove" && entered.delete(draft.defects[0]?.id)) {
        draft = removeDefect(draft, draft.defects[0].id);
      }
      if (draft.defects.some((defect) => defect.id === id)) entered.add(id);
    }
    const held = [...draft.defects, ...leftBehindDefects(draft, items)];
    assert.deepEqual(new Set(held.map(({ id }) => id)), entered);
    if (!draftProgress(draft, items).canSign) return;
    signable += 1;
    const carried = links(sign(draft));
    for (const { id } of defectsOn(open, draft.units)) {
      assert.ok(carried.filter((link) => link === id).length === 1 || passed.has(id));
    }
  });
  fc.assert(property, { seed: 199, numRuns: 400 });
  assert.ok(signable > 20, `only ${signable} drafts reached signing`);
});
