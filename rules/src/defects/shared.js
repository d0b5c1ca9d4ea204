import { toUnit } from "../units.js";

// What any driver may know of an alert: nothing of who reported it or worked on it.

export function toSharedRepair(lead, progress) {
  const { id, vehicleId, unit, itemCode, itemTitle, position, text, severity } = lead;
  const place = {
    vehicleId,
    unit: toUnit(unit),
    itemCode,
    itemTitle,
    ...(position && { position }),
  };
  return { id, ...place, defectId: lead.defectId, text, severity, progress };
}

export function toSharedDefect(lead, progress) {
  const { warning, note, foundAt, fault } = lead;
  return { ...toSharedRepair(lead, progress), warning, note, foundAt, fault, state: "open" };
}
