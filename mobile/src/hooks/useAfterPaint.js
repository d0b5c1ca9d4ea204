import { startTransition, useEffect, useState } from "react";

// The second frame begins once the first is painted, and a task of its own holds up neither.
const whenPainted = (work) =>
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(work)));

/** False until the screen's first frame is painted, so that what is out of sight need not delay it. */
export function useAfterPaint() {
  const [painted, setPainted] = useState(false);
  useEffect(() => void whenPainted(() => startTransition(() => setPainted(true))), []);
  return painted;
}

function follow(store) {
  const listeners = new Set();
  let isDue = false;
  function tell() {
    isDue = false;
    for (const listener of listeners) listener();
  }
  store.subscribe(() => {
    if (isDue || listeners.size === 0) return;
    isDue = true;
    whenPainted(tell);
  });
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const followers = new WeakMap();

/** The same store, whose listeners hear of a change together, after it has been painted. */
export function afterPaint(store) {
  if (!followers.has(store)) followers.set(store, follow(store));
  return followers.get(store);
}
