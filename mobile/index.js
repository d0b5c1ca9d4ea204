import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { holdLaunchScreen } from "./src/device/index.js";
import { launch } from "./src/launch.js";

holdLaunchScreen();
const launched = launch();

registerRootComponent(() => <App {...launched} />);
