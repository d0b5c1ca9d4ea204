// Layouts are rounded, and a row's last pixels are padding.
const SLACK_PX = 4;

/**
 * A block has been seen once its top and its bottom have each been in view. Places are summed from
 * heights, because a browser reports a block that grows but not one that is pushed down.
 */
export function createSeenRows() {
  const heights = new Map();
  const listeners = new Set();
  const seenEdges = new Set();
  const view = { top: 0, height: 0 };
  let keys = [];
  let unseen = null;

  const topOf = (key) =>
    keys.slice(0, keys.indexOf(key)).reduce((sum, above) => sum + heights.get(above), 0);

  function look() {
    const isInView = (y) => y >= view.top - SLACK_PX && y <= view.top + view.height + SLACK_PX;
    return keys.filter((key) => {
      const top = topOf(key);
      if (isInView(top)) seenEdges.add(`top ${key}`);
      if (isInView(top + heights.get(key))) seenEdges.add(`bottom ${key}`);
      return !seenEdges.has(`top ${key}`) || !seenEdges.has(`bottom ${key}`);
    });
  }

  function update() {
    const found = view.height > 0 && keys.every((key) => heights.has(key)) ? look() : null;
    if (JSON.stringify(found) === JSON.stringify(unseen)) return;
    unseen = found;
    for (const listener of listeners) listener();
  }

  /** In a browser, a screen that is covered measures 0. */
  const onHeight =
    (keep) =>
    ({ nativeEvent: { layout } }) => {
      if (layout.height === 0) return;
      keep(layout.height);
      update();
    };

  return {
    show(newKeys) {
      keys = newKeys;
      for (const key of heights.keys()) if (!keys.includes(key)) heights.delete(key);
      seenEdges.clear();
      view.top = 0;
      update();
    },
    measure: (key) => onHeight((height) => heights.set(key, height)),
    measureView: onHeight((height) => (view.height = height)),
    scroll({ nativeEvent }) {
      view.top = nativeEvent.contentOffset.y;
      update();
    },
    /** The keys that have not been seen, or null until the page has been laid out. */
    unseen: () => unseen,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Where to scroll to see a block: its top, or the rest of one that is taller than the view. */
    offsetFor(key) {
      const isHalfRead = seenEdges.has(`top ${key}`) && !seenEdges.has(`bottom ${key}`);
      return topOf(key) + (isHalfRead ? Math.max(0, heights.get(key) - view.height) : 0);
    },
  };
}
