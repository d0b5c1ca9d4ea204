import {
  checklistFor,
  draftToInspection,
  expireMarks,
  foundAtOf,
  hadDangerousGoods,
  inspectionSchema,
  isTrailerOnly,
  leftBehindDefects,
  leftBehindOf,
  newDraft,
  roadDefectSchema,
  sealInspection,
  sealRoadDefect,
  toUnit,
} from "@tih/rules";
import { equipped } from "./equipment.js";
import { recordKey } from "./records.js";
import { currentSession, ownerOf } from "./tables.js";
import { editionOf, knownEditions, ownInspections } from "./views.js";

/** A driver has at most one draft in each slot: "inspection", and "road" for a defect found later. */
export const draftKey = (session, slot) => `${ownerOf(session)}|${slot}`;

export function createDrafts({ store, records, clock, newId }) {
  const session = () => currentSession(store.getState());
  const editions = () => knownEditions(store.getState().editions, session());
  const get = (slot) => store.getState().drafts[draftKey(session(), slot)];
  const put = (slot, draft) => store.stage([["drafts", draftKey(session(), slot), draft]]);
  const rigChange = (fields) => {
    const owner = ownerOf(session());
    return ["rigs", owner, { ...store.getState().rigs[owner], ...fields }];
  };

  /** Applies a step from the draft rules. It shows at once, and resolves when it is on disk. */
  function change(slot, step) {
    const draft = get(slot);
    const changed = draft && step(draft, clock.now());
    return changed === draft ? Promise.resolve() : put(slot, changed);
  }

  /** `details` are the kind, odometer and place. */
  function startInspection({ units, ...details }) {
    const edition = editions().pop();
    const [last] = ownInspections(store.getState().records, session());
    return put(
      "inspection",
      newDraft({
        id: newId(),
        now: clock.now(),
        checklistVersion: edition.checklistVersion,
        units: equipped(store.getState(), session(), units),
        ...details,
        carriedDangerousGoods: hadDangerousGoods(last, checklistFor(edition, units)),
      }),
    );
  }

  /** Resolves to the record's id once it is on disk. */
  async function sign(signature) {
    const { user, fleet } = session();
    const now = clock.now();
    const draft = expireMarks(get("inspection"), now);
    const { units } = draft;
    const edition = editionOf(draft, editions());
    const signed = inspectionSchema.parse({
      ...draftToInspection(draft, checklistFor(edition, units), now),
      driverId: user.id,
      driverName: user.name,
      operatorName: fleet.name,
      signature,
    });
    const rig = { trailers: units.slice(1).map(toUnit), assignedAtSigning: user.assignedVehicleId };
    const removal = ["drafts", draftKey(session(), "inspection"), undefined];
    const hasMore = leftBehindOf(draft).length > 0;
    await records.add("inspection", sealInspection(signed, { edition, units }), [
      ...(isTrailerOnly(units) ? [] : [rigChange(rig)]),
      ...(hasMore ? [] : [removal]),
    ]);
    if (hasMore) await reportLeftBehind(draft);
    return draft.id;
  }

  /** Records a signed draft's defects on dropped trailers. The draft holds them until that is done. */
  async function reportLeftBehind(draft) {
    const edition = editionOf(draft, editions());
    for (const defect of leftBehindDefects(draft, checklistFor(edition, draft.units))) {
      const offReport = { ...defect, inspectionId: draft.id, offReport: true };
      await addRoadDefect(offReport, { edition, units: [...draft.units, defect.unit] });
    }
    await put("inspection", undefined);
  }

  function addRoadDefect(defect, report, otherChanges) {
    const sealed = sealRoadDefect(roadDefectSchema.parse(defect), report);
    return records.add("defect", { ...sealed, driverId: session().user.id }, otherChanges);
  }

  /** A road defect is written against one signed report, for one of its units. */
  function startRoadDefect(inspection, unit) {
    const { id: inspectionId, checklistVersion, units } = inspection;
    const fields = { id: newId(), inspectionId, checklistVersion, units, unitId: unit.id };
    return put("road", newDraft({ ...fields, now: clock.now() }));
  }

  async function submitRoadDefect() {
    const draft = get("road");
    const defect = {
      ...draft.defects[0],
      inspectionId: draft.inspectionId,
      foundAt: foundAtOf(draft, draft.defects[0]),
    };
    await addRoadDefect(defect, { edition: editionOf(draft, editions()), units: draft.units }, [
      ["drafts", draftKey(session(), "road"), undefined],
    ]);
    return draft.inspectionId;
  }

  /** A kill between two writes can leave a draft beside the record that it became. */
  function dropSigned() {
    const state = store.getState();
    for (const [key, draft] of Object.entries(state.drafts)) {
      const owner = key.slice(0, key.lastIndexOf("|"));
      const became = draft.inspectionId
        ? ["defect", draft.defects[0]?.id]
        : ["inspection", draft.id];
      if (!state.records[recordKey(owner, ...became)]) continue;
      if (leftBehindOf(draft).length === 0) store.stage([["drafts", key, undefined]]);
      else if (session() && owner === ownerOf(session())) {
        reportLeftBehind(draft).catch((saveError) => store.setState({ saveError }));
      }
    }
  }

  return {
    get,
    change,
    discard: (slot) => put(slot, undefined),
    startInspection,
    sign,
    startRoadDefect,
    submitRoadDefect,
    dropSigned,
  };
}
