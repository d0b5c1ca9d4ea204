import {
  customerTrailer,
  inspectionSchema,
  isTrailerOnly,
  LATEST_EDITION,
  reportModel,
  RIG_STEPS,
  rigOf,
  sealInspection,
  sealRoadDefect,
  signedReports,
  toIso,
} from "../../src/index.js";
import { sampleDefect, sampleInspection } from "../../src/samples.js";

export const TIMEZONE = "America/Toronto";

const unit = (type, unitNumber) => ({
  id: unitNumber,
  type,
  unitNumber,
  plate: `AB${unitNumber}`,
  jurisdiction: "ON",
});

export const TRUCKS = [unit("truck", "101"), unit("truck", "102")];
export const TRAILERS = [
  unit("trailer", "201"),
  unit("trailer", "202"),
  customerTrailer({ plate: "RZ9", jurisdiction: "QC" }),
];

export const MAJOR = { itemCode: 34, defectId: "1-major-b" };
export const MINOR = { itemCode: 34, defectId: "1-minor-a" };

/** One driver's records, from 05:00 on January 11, 2027, and what the rules make of them. */
export function startDay() {
  const day = {
    now: Date.parse("2027-01-11T10:00:00Z"),
    vehicles: [...TRUCKS, ...TRAILERS.slice(0, 2)],
    assignedVehicleId: null,
    kept: undefined,
    own: [],
    countersignatures: [],
    roadDefects: [],
    defects: [],

    inspections: () => signedReports({ ...day, inspections: day.own }),
    rig: () => rigOf({ ...day, inspections: day.inspections(), rig: day.kept }),
    step(name, ...args) {
      day.kept = { ...day.kept, ...RIG_STEPS[name](day.rig(), ...args) };
    },
    model: () =>
      reportModel({
        inspections: day.inspections(),
        unitsInUse: day.rig().units,
        openDefects: day.defects.filter((defect) => defect.state === "open"),
        now: day.now,
        timezone: TIMEZONE,
        editionOf: () => LATEST_EDITION,
      }),

    /** Someone else's report, a minute later. */
    reportBy(driverName, units, fields) {
      day.now += 60_000;
      const record = inspectionSchema.parse(
        sampleInspection({
          vehicleId: units[0].id,
          trailerIds: units.slice(1).map(({ id }) => id),
          signedAt: day.now,
          driverName,
          operatorName: "Sample Haulage",
          ...(isTrailerOnly(units) && { odometerKm: null }),
          ...fields,
        }),
      );
      const report = sealInspection(record, { edition: LATEST_EDITION, units });
      day.defects.push(...report.defects);
      return report;
    },

    sign(units, fields) {
      day.own.push(day.reportBy("Sample Driver", units, fields));
      return day.own.at(-1);
    },

    findOnRoad(report, { id: vehicleId }, fields) {
      const found = sampleDefect({ vehicleId, inspectionId: report.id, ...fields });
      const sealed = sealRoadDefect(
        { ...found, foundAt: toIso(day.now) },
        { edition: LATEST_EDITION, units: report.units },
      );
      day.roadDefects.push(sealed);
      day.defects.push(sealed);
    },

    takeOver(report, units) {
      day.now += 60_000;
      const before = day.rig();
      day.countersignatures.push({
        id: crypto.randomUUID(),
        driverName: "Sample Driver",
        signedAt: toIso(day.now),
        signature: report.signature,
        unitIds: units.map(({ id }) => id),
        report,
      });
      day.kept = { ...day.kept, ...RIG_STEPS.takeOver(before, report, units) };
    },

    repair: (defect) =>
      Object.assign(defect, { state: "repaired", repairedAt: toIso(day.now), repairNote: "Done" }),
  };
  return day;
}
