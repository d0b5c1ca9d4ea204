import { isFoldedAway } from "@tih/rules";
import { useMemo } from "react";
import { useDraft } from "./useDraft.js";

/** A stop's rows as `{key, items, folded?}`: one for each item, and last those that are not fitted. */
export function useStopRows(stop) {
  const folded = useDraft("inspection", (draft) =>
    stop.items.filter((item) => isFoldedAway(draft, item)),
  );
  return useMemo(() => {
    const rows = stop.items
      .filter((item) => !folded?.includes(item))
      .map((item) => ({ key: item.code, items: [item] }));
    return folded?.length ? [...rows, { key: stop.name, items: folded, folded: true }] : rows;
  }, [stop, folded]);
}
