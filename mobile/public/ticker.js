// A worker that is sent a number of milliseconds, and answers that often.
self.onmessage = ({ data: everyMs }) => setInterval(() => self.postMessage(null), everyMs);
