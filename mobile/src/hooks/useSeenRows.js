import { useLayoutEffect, useRef, useState } from "react";
import { createSeenRows } from "./seenRows.js";

/**
 * Follows which of a scrolling page's blocks have been on screen. `keys` names every block from the
 * top, and a new list starts afresh there. Give `scroll` to the Screen, and `seen.measure(key)` to
 * each block's `onLayout`.
 */
export function useSeenRows(keys) {
  const scrollRef = useRef(null);
  const [seen] = useState(createSeenRows);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    seen.show(keys);
  }, [seen, keys]);
  return {
    seen,
    scrollTo: (key) => scrollRef.current?.scrollTo({ y: seen.offsetFor(key) }),
    scroll: {
      scrollRef,
      scrollProps: { onLayout: seen.measureView, onScroll: seen.scroll, scrollEventThrottle: 16 },
    },
  };
}
