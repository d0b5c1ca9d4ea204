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

registerRootComponent(() => <App core={core} opening={opening} />);
