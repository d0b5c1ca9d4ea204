export {
  ACTION_KINDS,
  confirmationOf,
  doneTime,
  extensionOf,
  isClosing,
  isDriversFix,
  isReopening,
  reportIdsOf,
} from "./actions.js";
export { faultKey, faultOf } from "./fault.js";
export { historyOf } from "./history.js";
export { toSharedDefect, toSharedRepair } from "./shared.js";
export { defectState } from "./state.js";
export { secondClosingNote, timelineOf } from "./timeline.js";
export { customerIdOf, defectsOn, hasAnyOf, isSameUnit, onRosterUnit } from "./units.js";
export { dispatchText, openProgressLine, progressLine } from "./wording.js";
