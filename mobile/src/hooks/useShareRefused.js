import { useMutation } from "@tanstack/react-query";
import { dateOf, refusedRecordHtml } from "@tih/rules";
import { sharePdf } from "../device/index.js";
import { useSession } from "./useSession.js";

/** Shares an item of the queue as a PDF of all that it holds. */
export function useShareRefused(item) {
  const { user, fleet } = useSession();
  const { timezone } = fleet;
  return useMutation({
    mutationFn: () =>
      sharePdf(
        refusedRecordHtml(item, { author: user.name, reason: item.lastError, timezone }),
        `${item.label} ${dateOf(item.time, timezone)}`,
      ),
  });
}
