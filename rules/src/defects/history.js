import { foundTime, isClosing, isReopening } from "./actions.js";
import { byFoundTime } from "./state.js";

/** Whether an open alert carries on from a closed one, and is not the same fault come back. */
function carriesOn(open, closed) {
  const closedIds = new Set(closed.reports.map(({ id }) => id));
  const { receivedAt: closingReceivedAt } = closed.actions.filter(isClosing).pop();
  return open.reports.some(
    (report) =>
      closedIds.has(report.continuesDefectId) ||
      foundTime(report) <= closed.closedAt ||
      // A closing that has not been sent comes after every report.
      report.receivedAt <= (closingReceivedAt ?? report.receivedAt),
  );
}

/**
 * One report's story, out of the alerts of `defectState`: its alert, and with it the open alert
 * that carries it on or the closed one that it carries on. `alert` is where the story stands now.
 * `beforeRepair` says that all that is open is dated before the last closing.
 */
export function historyOf(alerts, defectId) {
  const own = alerts.find((alert) => alert.reports.some(({ id }) => id === defectId));
  const alike = alerts.filter(({ fault }) => fault === own.fault);
  const open = alike.find(({ state }) => state === "open");
  const closed = alike
    .filter(({ closedAt }) => closedAt)
    .sort((a, b) => a.closedAt.localeCompare(b.closedAt))
    .pop();
  const joined = [open, closed].includes(own) && open && closed && carriesOn(open, closed);
  const parts = joined ? [closed, open] : [own];
  return {
    alert: parts[parts.length - 1],
    reports: parts.flatMap((part) => part.reports).sort(byFoundTime),
    actions: [...new Set(parts.flatMap((part) => part.actions))].sort(byArrival),
    beforeRepair:
      Boolean(joined) &&
      !open.actions.some(isReopening) &&
      open.reports.every((report) => foundTime(report) <= closed.closedAt),
  };
}

const UNSENT = "9";

const byArrival = (a, b) => (a.receivedAt ?? UNSENT).localeCompare(b.receivedAt ?? UNSENT);
