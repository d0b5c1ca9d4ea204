import { FlashList } from "@shopify/flash-list";
import { startTransition, useState } from "react";

// How far past the screen's edge rows are kept ready for scrolling.
const READY_PX = 400;

/** A list of any length, with FlashList's props. Its first frame has only the rows that fit. */
export function List(props) {
  const [isDrawn, setDrawn] = useState(false);
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      // A new first row must come into view, and not grow above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={isDrawn ? READY_PX : 0}
      onLoad={() => startTransition(() => setDrawn(true))}
      {...props}
    />
  );
}
