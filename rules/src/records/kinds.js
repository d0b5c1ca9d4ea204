import { ACTION_KINDS } from "../defects/actions.js";
import { KIND_LABELS } from "../inspection/wording.js";
import { defectActionSchema } from "../schemas/defectAction.js";
import { unitEquipmentSchema } from "../schemas/equipment.js";
import {
  dayCertificationSchema,
  dutyEventSchema,
  priorHoursSchema,
  shiftPunchSchema,
} from "../schemas/hours.js";
import { inspectionSchema, roadDefectSchema } from "../schemas/inspection.js";
import { exceptionNoteSchema } from "../schemas/office.js";
import { countersignatureSchema } from "../schemas/takeOver.js";
import { formatDate } from "../time.js";
import { unitName } from "../units.js";

/**
 * Every kind of record that a phone makes. A kind's name is stored on phones, so it never changes.
 * The app loads a module when one of its names is first used. So a row names what it imports only
 * inside a function, and the table brings no zod into the app's start.
 *
 * route      where it is posted. `params(record)` fills in a `:name`
 * summary    the route's line in the OpenAPI document
 * schema     gives the schema of the body
 * body       what is sent, if not the record as the phone holds it
 * access     the verb that the caller needs, if not every user may send it
 * table      where the server keeps it, with `id`, `contentHash` and its `author` ("driverId")
 * list       the list in which a download gives the author their own
 * retention  the period after which it is erased with a closed account. The table then has
 *            `keptUntil`. Without it, a record goes with the report or the unit that it is about
 * corrected  its table has `originalId`, and a record is erased together with its corrections
 * time       when it happened
 * label      its name on the Sync screen
 * parents    the `[kind, id]` of each record that must arrive before it
 * localId    tells apart two sends with one id
 * countsWith says of another waiting row whether the two are one piece of work, and count as one
 * defects    the defects that it reports
 * photos     its photos: `of(record)` gives each as `{id, photoOf}`, and `route(photoOf, record)`
 *            takes them. The server's `table` has the photo's `id`, and `photoOf` in `column`
 */
export const RECORD_KINDS = {
  inspection: {
    route: "/inspections",
    summary: "Store a signed inspection with its defects",
    schema: () => inspectionSchema,
    table: "inspections",
    list: "inspections",
    time: (inspection) => inspection.signedAt,
    label: ({ kind, units }) => `${KIND_LABELS[kind]} inspection, ${unitName(units[0])}`,
    ...reporting((inspection) => inspection.defects),
  },
  defect: {
    route: "/defects",
    summary: "Store a defect found after signing",
    schema: () => roadDefectSchema,
    table: "defects",
    time: (defect) => defect.foundAt,
    label: (defect) => `Defect found on the road, ${unitName(defect.unit)}`,
    parents: (defect) => [["inspection", defect.inspectionId]],
    ...reporting((defect) => [defect]),
  },
  // The phone holds it with the `report` that it is on, which is no record of this driver's.
  countersignature: {
    route: "/countersignatures",
    summary: "Store a driver's signature on another person's report",
    schema: () => countersignatureSchema,
    body: ({ report, ...signed }) => ({ ...signed, units: report.units }),
    table: "countersignatures",
    list: "countersignatures",
    retention: "inspections",
    time: (countersignature) => countersignature.signedAt,
    label: ({ report, unitIds }) =>
      `Take-over of ${unitName(report.units.find(({ id }) => id === unitIds[0]))}`,
  },
  unitEquipment: {
    route: "/unit-equipment",
    summary: "Store what a unit is fitted with",
    schema: () => unitEquipmentSchema,
    table: "unitEquipment",
    list: "unitEquipment",
    time: (answer) => answer.at,
    label: (answer) => `Equipment of ${unitName(answer.unit)}`,
    countsWith: (answer, { entity, payload }) =>
      entity === "inspection" && payload.units.some(({ id }) => id === answer.vehicleId),
  },
  dutyEvent: {
    route: "/duty-events",
    summary: "Store a change of duty status, or a correction of one",
    schema: () => dutyEventSchema,
    table: "dutyEvents",
    list: "dutyEvents",
    retention: "hours",
    corrected: true,
    time: (event) => event.at,
    label: (event) => (event.editedFrom ? "Log correction" : "Duty status change"),
    parents: (event) => (event.editedFrom ? [["dutyEvent", event.editedFrom]] : []),
  },
  shiftPunch: {
    route: "/shift-punches",
    summary: "Store a punch in, its punch out, or a correction or withdrawal of a punch",
    schema: () => shiftPunchSchema,
    body: (punch) => ({ ...punch, keepBoth: true }),
    table: "shiftPunches",
    list: "shiftPunches",
    retention: "hours",
    corrected: true,
    time: (punch) => punch.outAt ?? punch.inAt,
    label({ editedFrom, addedAt, outAt }) {
      if (editedFrom) return "Punch correction";
      return addedAt ? "Missed shift" : `Punch ${outAt ? "out" : "in"}`;
    },
    parents: ({ editedFrom }) =>
      editedFrom ? [editedFrom, `${editedFrom}:out`].map((id) => ["shiftPunch", id]) : [],
    localId: (punch) => (punch.outAt ? `${punch.id}:out` : punch.id),
  },
  dayCertification: {
    route: "/day-certifications",
    summary: "Store the certification of a day's log",
    schema: () => dayCertificationSchema,
    table: "dayCertifications",
    list: "dayCertifications",
    retention: "hours",
    time: (certification) => certification.certifiedAt,
    label: (certification) => `Certification of ${formatDate(certification.date)}`,
  },
  priorHours: {
    route: "/prior-hours",
    summary: "Store a new driver's on-duty time on the previous 14 days",
    schema: () => priorHoursSchema,
    table: "priorHours",
    list: "priorHours",
    retention: "hours",
    time: (statement) => statement.recordedAt,
    label: () => "Hours of the previous 14 days",
  },
  defectAction: {
    route: "/defects/:id/actions",
    params: ({ defectId }) => ({ id: defectId }),
    summary: "Store a driver's fix of a defect, or an admin's wait, closing or reopening",
    schema: () => defectActionSchema,
    table: "defectActions",
    author: "authorId",
    list: "defectActions",
    retention: "repairs",
    time: (action) => action.at,
    label: ({ kind, unit }) => `${ACTION_KINDS[kind].label}, ${unitName(unit)}`,
    parents: (action) => action.follows ?? [],
    photos: reporting(({ defectId, photoIds }) => [{ id: defectId, photoIds }]).photos,
  },
  exceptionNote: {
    route: "/exception-notes",
    summary: "Store what was done about an exception",
    schema: () => exceptionNoteSchema,
    access: "audit",
    table: "exceptionNotes",
    author: "authorId",
    retention: "hours",
    time: (note) => note.at,
    label: ({ exception }) => `Note on an exception of ${formatDate(exception.date)}`,
  },
  // A user has one request, which a later one replaces. So these two have routes of their own.
  deletionRequest: {
    route: "/deletion-requests",
    time: (request) => request.at,
    label: () => "Request for data deletion",
  },
  deletionWithdrawal: {
    route: "/deletion-requests/:id/withdraw",
    params: ({ id }) => ({ id }),
    time: (withdrawal) => withdrawal.at,
    label: () => "Withdrawal of the request for data deletion",
    parents: ({ id }) => [["deletionRequest", id]],
  },
  // Queued by 0.1.0 under the id of its defect. With no table, it has no upload route of its own.
  repair: {
    method: "patch",
    route: "/defects/:id",
    params: ({ id }) => ({ id }),
    time: (repair) => repair.repairedAt,
    label: (repair) => `Repair, ${unitName(repair.unit)}`,
  },
};

function reporting(defects) {
  const photosOfDefect = ({ id: photoOf, photoIds }) => photoIds.map((id) => ({ id, photoOf }));
  return {
    defects,
    photos: {
      of: (record) => defects(record).flatMap(photosOfDefect),
      route: (defectId) => `/defects/${defectId}/photos`,
      table: "photos",
      column: "defectId",
    },
  };
}
