// Part of the service worker. A tab of 0.1.0 never moves to a new build by itself, and would write
// over what newer tabs store. So the worker that replaces that release's cache reloads its tabs.
async function reloadOldTabs() {
  if (!(await caches.delete(`workbox-precache-v2-${self.registration.scope}`))) return;
  // Not awaited: a page cannot load until this worker is active.
  for (const tab of await self.clients.matchAll()) {
    // Not its own address: if that has a "#", the page would not load again.
    tab.navigate(self.registration.scope).catch(console.warn);
  }
}

self.addEventListener("activate", (event) => event.waitUntil(reloadOldTabs()));
