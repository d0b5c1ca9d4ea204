import { useEffect, useState } from "react";
import { buzz } from "../device/index.js";

const CHECK_EVERY_MS = 200;

/**
 * Whole `seconds` since `start`, read from the clock so that a paused app loses none. It vibrates at
 * `alarmSeconds`, and with `stopsAtAlarm` goes no further. `state` is "ready", "running" or "stopped".
 */
export function useStopwatch(alarmSeconds, { stopsAtAlarm } = {}) {
  const [watch, setWatch] = useState({ state: "ready", seconds: 0 });
  const { state, startedAt, seconds } = watch;

  useEffect(() => {
    if (state !== "running") return undefined;
    let hasRung = false;
    const timer = setInterval(() => {
      const elapsed = Math.max(0, Math.floor((Date.now() - startedAt) / 1000));
      const isUp = elapsed >= alarmSeconds;
      if (isUp && !hasRung) buzz();
      hasRung = isUp;
      if (isUp && stopsAtAlarm) setWatch({ state: "stopped", seconds: alarmSeconds });
      else setWatch((last) => (last.seconds === elapsed ? last : { ...last, seconds: elapsed }));
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [state, startedAt, alarmSeconds, stopsAtAlarm]);

  return {
    state,
    seconds,
    start: () => setWatch({ state: "running", startedAt: Date.now(), seconds: 0 }),
    stop: () => setWatch({ state: "stopped", seconds }),
    reset: () => setWatch({ state: "ready", seconds: 0 }),
  };
}
