const followers = new WeakMap();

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
    // The second frame begins once the first is painted, and a task of its own holds up neither.
    requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(tell)));
  });
  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The same store, whose listeners hear of a change together, after it has been painted. */
export function afterPaint(store) {
  if (!followers.has(store)) followers.set(store, follow(store));
  return followers.get(store);
}
