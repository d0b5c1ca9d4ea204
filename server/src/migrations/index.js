import { createTables } from "./001-tables.js";
import { lockRecords } from "./002-locks.js";
import { addEquipment } from "./003-equipment.js";
import { addTakeOver } from "./004-take-over.js";
import { addDefectActions } from "./005-defects.js";
import { addHoursHistory } from "./006-hours.js";
import { addOffice } from "./007-office.js";
import { addPasswordTimes } from "./008-password-times.js";
import { addSync } from "./009-sync.js";

/** A released migration never changes: add another. `engine` is "sqlite" or "postgres". */
export const migrations = (engine) => ({
  "001-tables": { up: (db) => createTables(db, engine) },
  "002-locks": { up: (db) => lockRecords(db, engine) },
  "003-equipment": { up: (db) => addEquipment(db, engine) },
  "004-take-over": { up: (db) => addTakeOver(db, engine) },
  "005-defects": { up: (db) => addDefectActions(db, engine) },
  "006-hours": { up: (db) => addHoursHistory(db, engine) },
  "007-office": { up: (db) => addOffice(db, engine) },
  "008-password-times": { up: (db) => addPasswordTimes(db, engine) },
  "009-sync": { up: (db) => addSync(db, engine) },
});
