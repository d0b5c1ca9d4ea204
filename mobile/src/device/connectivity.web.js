// In Chromium NetInfo listens only to navigator.connection, which misses some of these changes.
export function watchConnection(listener) {
  const watching = new AbortController();
  for (const event of ["online", "offline"]) {
    window.addEventListener(event, () => listener(navigator.onLine), { signal: watching.signal });
  }
  return () => watching.abort();
}
