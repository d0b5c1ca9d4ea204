import { auditHtml, auditPhotos, auditTitle, MINUTE_MS } from "@tih/rules";
import { useState } from "react";
import { useCore } from "../../context/CoreContext.js";
import { shareCsv, sharePdf } from "../../device/index.js";
import { useEditionOf } from "../useInspections.js";
import { fetchPhoto } from "../usePhotos.js";
import { useJob } from "./useJob.js";

const RECORDS_TIMEOUT_MS = 2 * MINUTE_MS;
const PHOTOS_AT_ONCE = 6;

const idList = (chosen) => chosen.map(({ id }) => id).join(",");

/** The query for what the admin has picked. */
export const auditQueryOf = ({ from, to, scope, drivers, vehicles }) => ({
  from,
  to,
  ...(scope === "drivers" && { driverIds: idList(drivers) }),
  ...(scope === "vehicles" && { vehicleIds: idList(vehicles) }),
});

const letScreenDraw = () => new Promise((resolve) => setTimeout(resolve, 50));

/**
 * Makes the audit's PDFs and tables and shares them. A report that needs several PDFs is first
 * only a `plan`: `{query, parts, made}`, where `made` has the indexes of the parts exported so far.
 */
export function useAuditExport() {
  const { account } = useCore();
  const editionOf = useEditionOf();
  const { progress, run, cancel } = useJob();
  const [plan, setPlan] = useState(null);
  const get = (url, params, options) =>
    account.api().request({ url, params, timeout: RECORDS_TIMEOUT_MS, ...options });

  /** Says whether the PDF was handed over. */
  async function makePdf(step, query, numbering) {
    const stage = (words) =>
      step(numbering ? `Part ${numbering.number} of ${numbering.count}. ${words}` : words);
    if (!stage("Fetching the records…")) return false;
    const report = await get("/reports", query);

    const wanted = auditPhotos(report);
    const photos = {};
    for (let done = 0; done < wanted.length; done += PHOTOS_AT_ONCE) {
      if (!stage(`Fetching photos: ${done} of ${wanted.length}`)) return false;
      await Promise.all(
        wanted.slice(done, done + PHOTOS_AT_ONCE).map(async ({ defectId, photoId }) => {
          photos[photoId] = await fetchPhoto(account.api(), defectId, photoId, "print");
        }),
      );
    }

    const layingOut = () => stage("Laying out the pages…");
    if (layingOut()) await letScreenDraw();
    if (!layingOut()) return false;
    await sharePdf(
      auditHtml(report, { editionOf, photos, numbering }),
      auditTitle(report, numbering),
    );
    return true;
  }

  const exportPdf = (query) =>
    run(async (step) => {
      step("Counting the records…");
      const { items: parts } = await get("/reports/parts", query);
      if (parts.length === 1) await makePdf(step, parts[0]);
      else setPlan({ query, parts, made: [] });
    });

  const exportPart = (at) =>
    run(async (step) => {
      const { parts, made } = plan;
      if (await makePdf(step, parts[at], { number: at + 1, count: parts.length })) {
        setPlan({ ...plan, made: [...made, at] });
      }
    });

  const exportTable = (name, query) =>
    run(async (step) => {
      step("Fetching the table…");
      const text = await get(`/exports/${name}.csv`, query, { wantedType: "text/csv" });
      if (step("Saving the table…")) await shareCsv(text, `${name} ${query.from} to ${query.to}`);
    });

  return { progress, plan, cancel, exportPdf, exportPart, exportTable };
}
