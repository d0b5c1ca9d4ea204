import { useQueries, useQueryClient } from "@tanstack/react-query";
import { defectsOfReport, MINUTE_MS } from "@tih/rules";
import { useCore, useLocal } from "../context/CoreContext.js";
import { photoFiles } from "../device/index.js";
import { fetchPhoto } from "./usePhotos.js";

// A photo may still be on its way from the phone that took it.
const ASK_AGAIN_MS = 5 * MINUTE_MS;

/** Keeps the photos of these reports on this device, for Roadside View, wherever they were taken. */
export function useReportPhotos(reports) {
  const { account } = useCore();
  const queryClient = useQueryClient();
  const online = useLocal((state) => state.online);

  async function keep(defectId, photoId) {
    if (await photoFiles.uri(photoId)) return true;
    await photoFiles.saveDataUri(photoId, await fetchPhoto(account.api(), defectId, photoId));
    await queryClient.invalidateQueries({ queryKey: ["photo", photoId] });
    return true;
  }

  const defects = [...new Set(reports)].flatMap(defectsOfReport);
  useQueries({
    queries: defects.flatMap(({ id, photoIds, photoUris = [] }) =>
      photoIds.map((photoId) => ({
        // News that one more has arrived is a reason to ask again at once.
        queryKey: ["keptPhoto", photoId, photoUris.length],
        queryFn: () => keep(id, photoId),
        enabled: online,
        staleTime: Infinity,
        refetchInterval: ({ state }) => state.data === undefined && ASK_AGAIN_MS,
      })),
    ),
  });
}
