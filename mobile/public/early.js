// Runs while the app's bundle is still being read, when the page has nothing else to do. The first
// use of storage and of a time zone each take about as long as drawing a screen.
indexedDB.databases();
new Intl.DateTimeFormat("en-US", { timeZone: "America/Toronto", timeZoneName: "short" }).format();
