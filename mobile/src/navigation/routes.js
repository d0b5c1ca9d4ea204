import { can } from "@tih/rules";
import { AirTestScreen } from "../screens/driver/AirTestScreen.js";
import { ChecklistScreen } from "../screens/driver/ChecklistScreen.js";
import { HomeScreen } from "../screens/driver/HomeScreen.js";
import { PastInspectionsScreen } from "../screens/driver/PastInspectionsScreen.js";
import { RecordScreen } from "../screens/driver/RecordScreen.js";
import { RoadDefectScreen } from "../screens/driver/RoadDefectScreen.js";
import { SignScreen } from "../screens/driver/SignScreen.js";
import { StartInspectionScreen } from "../screens/driver/StartInspectionScreen.js";
import { TakeOverScreen } from "../screens/driver/TakeOverScreen.js";
import { SyncScreen } from "../screens/SyncScreen.js";
import { adminRoutes } from "./adminRoutes.js";
import { hoursRoutes } from "./hoursRoutes.js";
import { settingsRoutes } from "./settingsRoutes.js";

// A route is {name, getComponent, menu?}; a screen is loaded when it first opens. With
// `menu: {label, icon}` it is an entry of the drawer.
// A user's first route is their home.

const driverRoutes = (user) => [
  { name: "Home", getComponent: () => HomeScreen, menu: { label: "Home", icon: "home" } },
  ...hoursRoutes(user),
  {
    name: "PastInspections",
    getComponent: () => PastInspectionsScreen,
    menu: { label: "Inspections", icon: "clipboard" },
  },
  { name: "StartInspection", getComponent: () => StartInspectionScreen },
  { name: "TakeOver", getComponent: () => TakeOverScreen },
  { name: "Checklist", getComponent: () => ChecklistScreen },
  { name: "AirTest", getComponent: () => AirTestScreen },
  { name: "Sign", getComponent: () => SignScreen },
  { name: "Record", getComponent: () => RecordScreen },
  { name: "RoadDefect", getComponent: () => RoadDefectScreen },
];

export const routesFor = (user) => [
  ...(can(user, "drive") ? driverRoutes(user) : adminRoutes(user)),
  { name: "Sync", getComponent: () => SyncScreen, menu: { label: "Sync", icon: "sync" } },
  ...settingsRoutes,
];
