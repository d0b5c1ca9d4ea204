import { useMutation } from "@tanstack/react-query";
import { dateOf, inspectionsHtml, unitName } from "@tih/rules";
import { photoFiles, sharePdf } from "../device/index.js";
import { useEditionOf } from "./useInspections.js";
import { useTimezone } from "./useSession.js";

/** Shares these inspections as one PDF, made only from what is on this device. */
export function useShareReports(inspections) {
  const timezone = useTimezone();
  const editionOf = useEditionOf();
  return useMutation({
    async mutationFn() {
      const photos = {};
      for (const { defects, laterDefects } of inspections) {
        for (const id of [...defects, ...laterDefects].flatMap((defect) => defect.photoIds)) {
          photos[id] = await photoFiles.dataUri(id);
        }
      }
      const reports = inspections.map((inspection) => ({
        inspection,
        edition: editionOf(inspection),
      }));
      const [{ units, signedAt }] = inspections;
      await sharePdf(
        inspectionsHtml(reports, { timezone, photos }),
        `Inspection ${unitName(units[0])} ${dateOf(signedAt, timezone)}`,
      );
    },
  });
}
