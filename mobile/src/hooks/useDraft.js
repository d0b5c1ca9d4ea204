import { useNavigation } from "@react-navigation/native";
import {
  addDefect,
  changeDefect,
  continueDefect,
  expireMarks,
  markItem,
  markRemaining,
  mergeTwins,
  passOpenDefect,
  recordAirReading,
  removeDefect,
} from "@tih/rules";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useCore } from "../context/CoreContext.js";
import { tick } from "../device/index.js";
import { draftKey } from "../storage/drafts.js";
import { currentSession } from "../storage/tables.js";
import { afterPaint } from "./useAfterPaint.js";

const usePart = (store, slot, select) =>
  useStore(
    store,
    useShallow((state) => {
      const draft = state.drafts[draftKey(currentSession(state), slot)];
      return draft && select(draft);
    }),
  );

/**
 * A part of the draft in a slot, or undefined with no draft. Parts are compared one level deep, so
 * that a tap on one row redraws no other.
 */
export const useDraft = (slot, select = (draft) => draft) => usePart(useCore().store, slot, select);

/** The same for a total or a summary, which follows a moment later so that the tapped mark paints first. */
export const useDraftSummary = (slot, select) => usePart(afterPaint(useCore().store), slot, select);

/** The named changes to the draft in a slot. Each is saved as it is made. */
export function useDraftActions(slot) {
  const { drafts, newId } = useCore();
  return useMemo(() => {
    const change = (step) => drafts.change(slot, step);
    const set = (fields) => change((draft) => ({ ...draft, ...fields }));
    const tap = (step) => {
      change(step);
      tick();
      return drafts.get(slot);
    };
    return {
      change,
      set,
      discard: () => drafts.discard(slot),
      expireMarks: () => change(expireMarks),
      mark: (code, answer) => tap((draft, now) => markItem(draft, code, answer, now)),
      markRemaining: (items) => tap((draft, now) => markRemaining(draft, items, now)),
      stillThere: (open) => tap((draft, now) => continueDefect(draft, open, newId(), now)),
      notThereNow: (open) => tap((draft, now) => passOpenDefect(draft, open, now)),
      recordAirReading: (items, reading) =>
        tap((draft, now) => recordAirReading(draft, items, reading, newId(), now)),
      // `editing` is what the defect sheet has open: the search, an item, or one of its defects.
      search: () => set({ editing: {} }),
      edit: (itemCode, id = null) => set({ editing: { itemCode, id } }),
      stopEditing: () => change((draft) => ({ ...mergeTwins(draft), editing: null })),
      addDefect(defect) {
        const id = newId();
        const editing = { itemCode: defect.itemCode, id };
        tap((draft, now) => ({ ...addDefect(draft, { id, ...defect }, now), editing }));
      },
      changeDefect: (id, fields) => change((draft) => changeDefect(draft, id, fields)),
      removeDefect: (id) => change((draft) => ({ ...removeDefect(draft, id), editing: null })),
    };
  }, [drafts, newId, slot]);
}

/** Notes in the draft that its screen is open, so that a killed app comes back to it. */
export function useResumable(slot) {
  const navigation = useNavigation();
  const actions = useDraftActions(slot);
  useEffect(() => {
    actions.set({ open: true });
    return navigation.addListener("beforeRemove", () => actions.set({ open: false }));
  }, [actions, navigation]);
}

/** Starting a draft, and turning one into a signed record. */
export function useDraftLifecycle() {
  const { startInspection, sign, startRoadDefect, submitRoadDefect } = useCore().drafts;
  return { startInspection, sign, startRoadDefect, submitRoadDefect };
}
