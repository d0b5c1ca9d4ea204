import { auditHtml, auditPhotos, auditTitle, MINUTE_MS } from "@tih/rules";
import { useEffect, useRef, useState } from "react";
import { useCore } from "../../context/CoreContext.js";
import { sharePdf } from "../../device/index.js";
import { useEditionOf } from "../useInspections.js";
import { fetchPhoto } from "../usePhotos.js";

const RECORDS_TIMEOUT_MS = 2 * MINUTE_MS;
const PHOTOS_AT_ONCE = 6;

const idList = (chosen) => chosen.map(({ id }) => id).join(",");

const queryFor = ({ from, to, scope, drivers, vehicles }) => ({
  from,
  to,
  ...(scope === "drivers" && { driverIds: idList(drivers) }),
  ...(scope === "vehicles" && { vehicleIds: idList(vehicles) }),
});

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 50));

/** Makes the audit PDF and shares it. `progress` is what is being done, in words, or null. */
export function useAuditExport() {
  const { account } = useCore();
  const editionOf = useEditionOf();
  const [progress, setProgress] = useState(null);
  const running = useRef(null);

  function cancel() {
    running.current = null;
    setProgress(null);
  }
  // The share sheet must not open over some other screen.
  useEffect(() => cancel, []);

  async function prepare(choice, isWanted) {
    const api = account.api();
    setProgress("Fetching the records…");
    const params = queryFor(choice);
    const report = await api.request({ url: "/reports", params, timeout: RECORDS_TIMEOUT_MS });

    const wanted = auditPhotos(report);
    const photos = {};
    for (let done = 0; done < wanted.length && isWanted(); done += PHOTOS_AT_ONCE) {
      setProgress(`Fetching photos: ${done} of ${wanted.length}`);
      await Promise.all(
        wanted.slice(done, done + PHOTOS_AT_ONCE).map(async ({ defectId, photoId }) => {
          photos[photoId] = await fetchPhoto(api, defectId, photoId, "thumb");
        }),
      );
    }

    if (!isWanted()) return;
    setProgress("Laying out the pages…");
    await letScreenDraw();
    if (isWanted()) await sharePdf(auditHtml(report, { editionOf, photos }), auditTitle(report));
  }

  async function start(choice) {
    if (running.current) return;
    const run = Symbol("export");
    const isWanted = () => running.current === run;
    running.current = run;
    try {
      await prepare(choice, isWanted);
    } finally {
      if (isWanted()) cancel();
    }
  }

  return { progress, start, cancel };
}
