import { useMutation } from "@tanstack/react-query";
import { dateOf, defectsOfReport, sharedHtml, unitName } from "@tih/rules";
import { photoFiles, sharePdf } from "../device/index.js";
import { useTimezone } from "./useSession.js";

/** Shares a `reportModel` as a PDF, made only from what is on this device. */
export function useShareReports(model) {
  const timezone = useTimezone();
  return useMutation({
    async mutationFn() {
      const reports = model.reports.map(({ report }) => report);
      const photos = {};
      for (const id of reports.flatMap(defectsOfReport).flatMap((defect) => defect.photoIds)) {
        photos[id] = await photoFiles.dataUri(id);
      }
      const [{ units, signedAt }] = reports;
      await sharePdf(
        sharedHtml(model, photos),
        `Inspection ${unitName(model.units[0]?.unit ?? units[0])} ${dateOf(signedAt, timezone)}`,
      );
    },
  });
}
