import { useEffect, useRef, useState } from "react";

/** One job at a time. `progress` is what it is doing, in words, or null. */
export function useJob() {
  const [progress, setProgress] = useState(null);
  const running = useRef(null);

  function cancel() {
    running.current?.end();
    running.current = null;
    setProgress(null);
  }
  // The share sheet must not open over some other screen.
  useEffect(() => cancel, []);

  /**
   * `work(step)` calls `step(words)` before each stage, and stops if that returns false. A job that
   * is cancelled ends at once, whatever it still waits for.
   */
  async function run(work) {
    if (running.current) return;
    const job = {};
    const cancelled = new Promise((resolve) => (job.end = resolve));
    running.current = job;
    function step(words) {
      if (running.current === job) setProgress(words);
      return running.current === job;
    }
    try {
      await Promise.race([work(step), cancelled]);
    } finally {
      if (running.current === job) cancel();
    }
  }

  return { progress, run, cancel };
}
