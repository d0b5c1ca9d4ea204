import { dateOf } from "@tih/rules";
import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { createCore } from "./src/core.js";
import {
  camera,
  holdLaunchScreen,
  keyValue,
  newId,
  photoFiles,
  secrets,
} from "./src/device/index.js";

holdLaunchScreen();
const core = createCore({ camera, keyValue, newId, photoFiles, secrets });
const opening = core.open();
// The first use of a time zone loads the system's tables. Do it while storage is being read.
dateOf(Date.now(), "America/Toronto");

registerRootComponent(() => <App core={core} opening={opening} />);
