import { useCore } from "../context/CoreContext.js";
import { addAction } from "../storage/alerts.js";

/** `add(defect, fields)` resolves once the action is on this device's disk. */
export function useDefectActions() {
  const core = useCore();
  return {
    add: (defect, fields) => addAction(core, defect, fields),
    sendAgain: ({ send }) => core.queue.sendAgain(send),
    now: core.clock.now,
  };
}
