import { formatDate, KIND_LABELS, orderingTime, unitName } from "@tih/rules";

const post = (url) => (payload) => ({ method: "post", url, data: payload });

/**
 * Every kind of record that goes through the queue.
 * request: how it is sent. time: when it happened. label: its name on the Sync screen.
 * defects: those that it reports, whose photos follow it. parent: a record that must arrive first.
 * localId: tells apart two queue items with one id. downloadedAs: its list in the bootstrap.
 * listedBy: what decides whether it is recent enough for the bootstrap, if not its time.
 */
export const ENTITIES = {
  inspection: {
    request: post("/inspections"),
    time: (inspection) => inspection.signedAt,
    listedBy: ({ signedAt, receivedAt }) => orderingTime(signedAt, receivedAt),
    label: ({ kind, units }) => `${KIND_LABELS[kind]} inspection, ${unitName(units[0])}`,
    defects: (inspection) => inspection.defects,
  },
  defect: {
    request: post("/defects"),
    time: (defect) => defect.foundAt,
    label: (defect) => `Defect found on the road, ${unitName(defect.unit)}`,
    defects: (defect) => [defect],
    parent: (defect) => ["inspection", defect.inspectionId],
  },
  dutyEvent: {
    request: post("/duty-events"),
    time: (event) => event.at,
    label: (event) => (event.editedFrom ? "Log correction" : "Duty status change"),
    parent: (event) => event.editedFrom && ["dutyEvent", event.editedFrom],
    downloadedAs: "dutyEvents",
  },
  shiftPunch: {
    request: post("/shift-punches"),
    time: (punch) => punch.outAt ?? punch.inAt,
    label: (punch) => (punch.addedAt ? "Missed shift" : `Punch ${punch.outAt ? "out" : "in"}`),
    localId: (punch) => (punch.outAt ? `${punch.id}:out` : punch.id),
    downloadedAs: "shiftPunches",
  },
  dayCertification: {
    request: post("/day-certifications"),
    time: (certification) => certification.certifiedAt,
    listedBy: (certification) => certification.date,
    label: (certification) => `Certification of ${formatDate(certification.date)}`,
    downloadedAs: "dayCertifications",
  },
  priorHours: {
    request: post("/prior-hours"),
    time: (statement) => statement.recordedAt,
    listedBy: ({ days }) =>
      days
        .map((day) => day.date)
        .sort()
        .pop(),
    label: () => "Hours of the previous 14 days",
    downloadedAs: "priorHours",
  },
  // Its id is that of the defect.
  repair: {
    request: ({ id, ...data }) => ({ method: "patch", url: `/defects/${id}`, data }),
    time: (repair) => repair.repairedAt,
    label: (repair) => `Repair, ${unitName(repair.unit)}`,
  },
};

export const defectsOf = ({ entity, payload }) => ENTITIES[entity].defects?.(payload) ?? [];

export const timeOf = ({ entity, payload }) => ENTITIES[entity].time(payload);
