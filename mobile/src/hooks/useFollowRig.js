import { defectsOn, followRig, isTrailerOnly } from "@tih/rules";
import { useCallback, useLayoutEffect, useMemo } from "react";
import { useDraftActions } from "./useDraft.js";
import { useEquipped } from "./useEquipment.js";
import { useOpenDefects } from "./useOpenDefects.js";
import { useRig } from "./useUnits.js";

/**
 * For a draft of this first unit: its `units` as they are now hooked and equipped, and the step
 * that makes it `follow` them.
 */
export function useFollowRig(first, items) {
  const { trailers } = useRig();
  const units = useEquipped(
    useMemo(() => (isTrailerOnly([first]) ? [first] : [first, ...trailers]), [first, trailers]),
  );
  const openDefects = useOpenDefects();
  const follow = useCallback(
    (draft) => followRig(draft, items, { units, openDefects: defectsOn(openDefects, units) }),
    [items, units, openDefects],
  );
  return { units, follow };
}

/**
 * Keeps the stored draft up to date for as long as the checklist is open. Not before: a trailer that
 * is dropped by mistake on Home and hooked again costs no mark. Returns the units.
 */
export function useDraftFollowsRig(first, items) {
  const { change } = useDraftActions("inspection");
  const { units, follow } = useFollowRig(first, items);
  useLayoutEffect(() => void change(follow), [change, follow]);
  return units;
}
