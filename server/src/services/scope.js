import { can } from "@tih/rules";

/** The records that a caller may read: the fleet's if they can do `verb`, or else their own. */
export const scopeOf = (caller, verb = "readInspections") => ({
  fleetId: caller.fleetId,
  driverId: can(caller, verb) ? undefined : caller.id,
});
