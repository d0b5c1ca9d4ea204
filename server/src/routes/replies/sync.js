import * as z from "zod";
import { count, list, text, time } from "./common.js";
import { defectAction, newRepair, openDefect, openHistory } from "./defects.js";
import { equipmentLists } from "./equipment.js";
import { fleet } from "./fleets.js";
import { hours, settingsHistory } from "./hours.js";
import { handOverLists, inspection } from "./inspections.js";
import { user } from "./users.js";
import { vehicle } from "./vehicles.js";

const checklist = list(z.looseObject({ code: count, section: text, title: text }));

export const bootstrap = z.object({
  checklistVersion: count,
  checklist,
  busChecklist: checklist,
  user: user.extend({ settingsHistory }),
  fleet,
  vehicles: list(vehicle.extend({ lastOdometer: z.object({ km: count, at: time }).nullable() })),
  openDefects: list(openDefect),
  alerts: list(openHistory).optional(),
  repairs: list(newRepair),
  defectActions: list(defectAction),
  inspections: list(inspection),
  ...handOverLists,
  ...equipmentLists,
  ...hours,
  cursor: text,
  serverTime: time,
});

export const changes = bootstrap
  .omit({ checklistVersion: true, checklist: true, busChecklist: true })
  .partial()
  .required({ cursor: true, serverTime: true })
  .extend({ replaces: z.record(text, z.union([list(text), z.literal("all")])).optional() });
