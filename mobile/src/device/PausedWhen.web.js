import { Activity, useEffect, useState } from "react";

/**
 * In a browser a `covered` screen has no size. A list there would find that all its rows fit, draw
 * every one and lose its place, so it must not measure until it is on show again.
 */
export function PausedWhen({ covered, children }) {
  // A paused FlashList crashes when it loses rows, so it gets new ones only once it runs again.
  const [isRunning, setRunning] = useState(!covered);
  const [shown, setShown] = useState(children);
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It must follow the list's own effects.
  useEffect(() => setRunning(!covered), [covered]);
  if (isRunning && !covered && shown !== children) setShown(children);
  return <Activity mode={covered ? "hidden" : "visible"}>{shown}</Activity>;
}
