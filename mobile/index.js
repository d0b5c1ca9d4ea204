import { registerRootComponent } from "expo";
import { App } from "./src/App.js";
import { loadIcons } from "./src/components/ui/Icon.js";
import { holdLaunchScreen } from "./src/device/index.js";
import { launch } from "./src/launch.js";

holdLaunchScreen();
const launched = launch();
loadIcons();

registerRootComponent(() => <App {...launched} />);
