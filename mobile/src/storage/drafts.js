import {
  checklistFor,
  draftToInspection,
  expireMarks,
  inspectionSchema,
  isTrailerOnly,
  LIMITS,
  newDraft,
  rememberedAbsent,
  roadDefectSchema,
  sealInspection,
  sealRoadDefect,
  toIso,
} from "@tih/rules";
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

  function startInspection({ units, kind, odometerKm, location }) {
    const edition = editions().pop();
    const inspections = ownInspections(store.getState().records, session());
    return put(
      "inspection",
      newDraft({
        id: newId(),
        now: clock.now(),
        checklistVersion: edition.checklistVersion,
        units,
        kind,
        odometerKm,
        location,
        rememberedAbsent: rememberedAbsent(inspections, units, checklistFor(edition, units)),
      }),
    );
  }

  /** `hooked` are the trailers in use now. Resolves to the record's id once it is on disk. */
  async function sign(signature, hooked = get("inspection").units.slice(1)) {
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
    const others = hooked.filter((trailer) => !units.some((unit) => unit.id === trailer.id));
    const rig = isTrailerOnly(units)
      ? { trailers: [...others, ...units].slice(-LIMITS.trailers) }
      : { trailers: hooked, assignedAtSigning: user.assignedVehicleId };
    await records.add("inspection", sealInspection(signed, { edition, units }), [
      rigChange(rig),
      ["drafts", draftKey(session(), "inspection"), undefined],
    ]);
    return draft.id;
  }

  /** A road defect is written against one signed report, for one of its units. */
  function startRoadDefect(inspection, unit) {
    const { id: inspectionId, checklistVersion, units } = inspection;
    const fields = { id: newId(), inspectionId, checklistVersion, units, unitId: unit.id };
    return put("road", newDraft({ ...fields, now: clock.now() }));
  }

  async function submitRoadDefect() {
    const draft = get("road");
    const defect = roadDefectSchema.parse({
      ...draft.defects[0],
      inspectionId: draft.inspectionId,
      // When the driver picked it, however long the note and photos then took.
      foundAt: toIso(draft.marks[draft.defects[0].itemCode].at),
    });
    const sealed = sealRoadDefect(defect, {
      edition: editionOf(draft, editions()),
      units: draft.units,
    });
    await records.add("defect", { ...sealed, driverId: session().user.id }, [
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
      if (state.records[recordKey(owner, ...became)]) store.stage([["drafts", key, undefined]]);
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
    setTrailers: (trailers) => store.stage([rigChange({ trailers })]),
  };
}
