import { countersignatureSchema, reportToTakeOver, toIso } from "@tih/rules";
import { useCore, useLocal } from "../context/CoreContext.js";
import { fleetData } from "../storage/views.js";
import { useInspections } from "./useInspections.js";
import { useNow } from "./useNow.js";
import { useSession } from "./useSession.js";
import { useRig } from "./useUnits.js";

/** A function that gives the report that the driver could take over for a unit, if there is one. */
export function useReportsToTakeOver() {
  const session = useSession();
  const current = useLocal((state) => fleetData(state.fleets, session).currentReports);
  const inspections = useInspections();
  const now = useNow();
  return (unit) => reportToTakeOver({ unit, current: current ?? [], inspections, now });
}

/** A function that signs a report for some of its units and puts them in use. It resolves once on disk. */
export function useTakeOver() {
  const { records, clock, newId } = useCore();
  const { user } = useSession();
  const rig = useRig();
  return async ({ report, units, signature }) => {
    const signed = countersignatureSchema.parse({
      id: newId(),
      inspectionId: report.id,
      driverId: user.id,
      driverName: user.name,
      unitIds: units.map(({ id }) => id),
      signedAt: toIso(clock.now()),
      signature,
    });
    await records.add("countersignature", { ...signed, report });
    await rig.takeOver(report, units);
  };
}
