import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  addDefect,
  canAdd,
  canBeAbsent,
  changeDefect,
  checklistFor,
  continueDefect,
  draftProgress,
  expireMarks,
  findItem,
  HOUR_MS,
  LATEST_EDITION,
  markItem,
  markRemaining,
  removeDefect,
  sectionsFor,
  unitsForItem,
} from "../src/index.js";
import { sampleDefect } from "../src/samples.js";
import { bus, items, NOW, sign, start, trailer, truck } from "./support/drafts.js";

const brakeDefect = sampleDefect({ vehicleId: truck.id, photoIds: [crypto.randomUUID()] });

test("neither OK nor the section's button overwrites a defect", () => {
  const draft = markRemaining(
    markItem(addDefect(start(), brakeDefect, NOW), 34, "ok", NOW),
    items,
    NOW,
  );
  assert.deepEqual(
    sign(draft).results.filter(({ ok }) => !ok),
    [{ itemCode: 34, ok: false }],
  );
});

test("an item whose last defect is removed must be marked again", () => {
  const draft = removeDefect(
    markRemaining(addDefect(start(), brakeDefect, NOW), items, NOW),
    brakeDefect.id,
  );
  assert.deepEqual(draftProgress(draft, items), {
    marked: 36,
    total: 37,
    noBrakes: false,
    canSign: false,
  });
});

test("a description is offered until it is on every unit", () => {
  const offered = (draft) => canAdd(draft, findItem(items, 34), { id: "1-major-b" });
  assert.equal(offered(addDefect(start(), brakeDefect, NOW)), false);
  assert.equal(offered(addDefect(start([truck, trailer]), brakeDefect, NOW)), true);
});

test('"Still there" is added once, and stops being so when the fault is changed', () => {
  const continued = continueDefect(
    continueDefect(start(), brakeDefect, "a", NOW),
    brakeDefect,
    "b",
    NOW,
  );
  assert.deepEqual(
    continued.defects.map((defect) => defect.continuesDefectId),
    [brakeDefect.id],
  );
  assert.equal(
    changeDefect(continued, "a", { note: "Worse" }).defects[0].continuesDefectId,
    brakeDefect.id,
  );
  assert.equal(
    changeDefect(continued, "a", { defectId: "1-minor-a" }).defects[0].continuesDefectId,
    null,
  );
});

test("marks over an hour old are confirmed again as they were, and defects and photos stay", () => {
  const marked = markRemaining(
    markItem(addDefect(start(), brakeDefect, NOW), 25, "absent", NOW),
    items,
    NOW,
  );
  assert.equal(expireMarks(marked, NOW + HOUR_MS), marked);

  const later = NOW + HOUR_MS + 1;
  const stale = expireMarks(marked, later);
  assert.equal(draftProgress(stale, items).marked, 0);
  assert.throws(() => sign(stale, later), { field: "results" });

  const signed = sign(markRemaining(stale, items, later), later);
  assert.deepEqual(signed.results, sign(marked).results);
  assert.deepEqual(signed.defects[0].photoIds, brakeDefect.photoIds);
  assert.equal(Date.parse(signed.startedAt), later);
});

test("whatever the driver taps, a draft can be signed exactly when the server would take it", () => {
  const step = fc.tuple(
    fc.constantFrom("ok", "absent", "defect", "remove", "section", "section", "wait"),
    fc.nat(),
    fc.nat(),
  );
  const rigs = fc.constantFrom([truck], [truck, trailer], [trailer], [bus], [bus, trailer]);
  let signable = 0;
  const property = fc.property(
    rigs,
    fc.array(step, { maxLength: 80, size: "max" }),
    (units, steps) => {
      const list = checklistFor(LATEST_EDITION, units);
      const sections = sectionsFor(list, units);
      const shown = sections.flatMap((section) => section.items);
      const pick = (values, index) => values[index % values.length];
      let draft = start(units);
      let now = NOW;
      for (const [action, a, b] of steps) {
        const item = pick(shown, a);
        if (action === "ok" || (action === "absent" && canBeAbsent(item, units)))
          draft = markItem(draft, item.code, action, now);
        if (action === "section") draft = markRemaining(draft, pick(sections, a).items, now);
        if (action === "remove") draft = removeDefect(draft, pick(draft.defects, a)?.id);
        if (action === "wait") draft = expireMarks(draft, (now += (a % 9) * 60_000));
        if (action === "defect") {
          const fields = {
            itemCode: item.code,
            defectId: pick(item.defects, b).id,
            vehicleId: pick(unitsForItem(item, units), b).id,
            note: b % 4 ? "Seen" : "",
          };
          draft = addDefect(draft, sampleDefect(fields), now);
        }
      }
      if (draftProgress(draft, list).canSign) {
        signable += 1;
        assert.equal(sign(draft, now).defects.length, draft.defects.length);
      } else if (!draftProgress(draft, list).noBrakes) {
        // The server takes a trailer with no brake item from a phone that never asked what is fitted.
        assert.throws(() => sign(draft, now), { name: "RuleError" });
      }
    },
  );
  fc.assert(property, { seed: 199, numRuns: 800 });
  assert.ok(signable > 20, `only ${signable} drafts reached signing`);
});
