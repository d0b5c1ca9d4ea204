// An import with no ".js" has a browser twin, and the bundler picks the one for its platform.
export { backgroundWork } from "./backgroundWork";
export { buzz, useScreenAwake } from "./attention.js";
export { camera } from "./camera";
export { watchConnection } from "./connectivity";
export { blobToDataUri } from "./dataUri.js";
export { DateTimeInput } from "./DateTimeInput";
export { call, tick } from "./feedback.js";
export { FingerTrail } from "./FingerTrail";
export {
  canChangeServer,
  defaultServer,
  finishLaunch,
  followBackButton,
  GestureRoot,
  holdLaunchScreen,
  keepsStorage,
  newId,
  passwordCost,
  scalable,
} from "./host";
export { keyValue } from "./keyValue";
export { followNewBuilds } from "./newBuild";
export { attention, repeat } from "./notify";
export { photoFiles } from "./photoFiles";
export { secrets } from "./secrets";
export { shareCsv } from "./shareCsv";
export { forgetSharedFiles } from "./sharedFiles";
export { sharePdf } from "./sharePdf";
export { composeText } from "./textMessage.js";
export { Zoomable } from "./Zoomable";
export { addressBar } from "./address";
export { pickRosterFile } from "./rosterFile";
