/** A phone's clock. Timers run on elapsed time, as they do on a phone, whatever the date is set to. */
export function createClock(startsAt = Date.now()) {
  const timers = new Set();
  let elapsed = 0;
  let offset = startsAt;

  return {
    now: () => offset + elapsed,
    setTimeout(task, ms) {
      const timer = { task, at: elapsed + ms };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer),
    clearAll: () => timers.clear(),

    /** Changes the date, as a user or a long sleep does, and runs no timer. */
    jump: (ms) => (offset += ms),

    /** Lets time pass, awaiting `afterEach` after each timer that runs. */
    async advance(ms, afterEach) {
      const end = elapsed + ms;
      for (;;) {
        const [due] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        if (!due) break;
        timers.delete(due);
        elapsed = due.at;
        due.task();
        await afterEach?.();
      }
      elapsed = end;
    },
  };
}
