import { defectsOn, followRig, unitsOfDraft } from "@tih/rules";
import { useCallback, useLayoutEffect, useMemo } from "react";
import { useDraft, useDraftActions } from "./useDraft.js";
import { useEquipped } from "./useEquipment.js";
import { useOpenDefects } from "./useOpenDefects.js";
import { useRig } from "./useUnits.js";

/**
 * For a draft that is stored with these units: its `units` as they are now hooked and equipped, and
 * the step that makes it `follow` them.
 */
export function useFollowRig(stored, items) {
  const { trailers } = useRig();
  const hookedWith = useDraft("inspection", (draft) => draft.hookedWith);
  const units = useEquipped(
    useMemo(
      () => unitsOfDraft({ units: stored, hookedWith }, trailers),
      [stored, hookedWith, trailers],
    ),
  );
  const open = useOpenDefects();
  const follow = useCallback(
    (draft) => followRig(draft, items, { units, trailers, openDefects: defectsOn(open, units) }),
    [items, units, trailers, open],
  );
  return { units, follow };
}

/**
 * Keeps the stored draft up to date for as long as the checklist is open. Not before: a trailer that
 * is dropped by mistake on Home and hooked again costs no mark. Returns the units.
 */
export function useDraftFollowsRig(stored, items) {
  const { change } = useDraftActions("inspection");
  const { units, follow } = useFollowRig(stored, items);
  useLayoutEffect(() => void change(follow), [change, follow]);
  return units;
}
