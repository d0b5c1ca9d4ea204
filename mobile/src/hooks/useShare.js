import { useMutation } from "@tanstack/react-query";
import {
  dateOf,
  dayAtRoadside,
  defectsOfReport,
  PREVIOUS_DAYS,
  refusedRecordHtml,
  roadsideHoursSection,
  sharedHtml,
  unitName,
} from "@tih/rules";
import { photoFiles, sharePdf } from "../device/index.js";
import { useDaysReader } from "./useHours.js";
import { useSession, useTimezone } from "./useSession.js";

// Each hook gives a mutation that shares a PDF, made only from what is on this device.

async function shareModel(model, timezone, hours) {
  const reports = model.reports.map(({ report }) => report);
  const photos = {};
  for (const id of reports.flatMap(defectsOfReport).flatMap((defect) => defect.photoIds)) {
    photos[id] = await photoFiles.dataUri(id);
  }
  const [{ units, signedAt }] = reports;
  await sharePdf(
    sharedHtml(model, photos, hours),
    `Inspection ${unitName(model.units[0]?.unit ?? units[0])} ${dateOf(signedAt, timezone)}`,
  );
}

/** The reports of a `reportModel`. */
export function useShareReports(model) {
  const timezone = useTimezone();
  return useMutation({ mutationFn: () => shareModel(model, timezone) });
}

/** All that Roadside View shows: its `reportModel`, today's hours and the previous 14 days. */
export function useShareRoadside(model) {
  const { user, fleet } = useSession();
  const readDays = useDaysReader();
  return useMutation({
    mutationFn() {
      const days = readDays(PREVIOUS_DAYS).map((day) => dayAtRoadside(day, model.nameOf));
      const hours = roadsideHoursSection(days, { user, operator: fleet.name });
      return shareModel(model, fleet.timezone, hours);
    },
  });
}

/** All that an item of the queue holds. */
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
