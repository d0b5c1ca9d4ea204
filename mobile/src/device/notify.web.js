const permission = () => window.Notification?.permission;

/** Ways to reach someone who is looking at another tab. */
export const attention = {
  showCount(count) {
    document.title = (count > 0 ? `(${count}) ` : "") + document.title.replace(/^\(\d+\) /, "");
  },

  /** Notifications with one `tag` show once, however many tabs raise them. */
  async notify({ title, ...options }) {
    if (permission() !== "granted") return;
    try {
      new window.Notification(title, options).onclick = () => window.focus();
    } catch (error) {
      // Browsers on Android refuse the constructor, and notify only through a service worker.
      if (!(error instanceof TypeError)) throw error;
      await (await navigator.serviceWorker.ready).showNotification(title, options);
    }
  },

  mayAsk: () => window.isSecureContext && permission() === "default",

  ask: () => window.Notification.requestPermission(),
};

/** Chrome slows a hidden tab's own timers to one a minute, but not those of its workers. */
export function repeat(everyMs, task) {
  const worker = new Worker("/ticker.js");
  worker.onmessage = task;
  worker.postMessage(everyMs);
  return () => worker.terminate();
}
