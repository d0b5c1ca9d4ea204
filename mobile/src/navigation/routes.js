import { ChecklistScreen } from "../screens/driver/ChecklistScreen.js";
import { HomeScreen } from "../screens/driver/HomeScreen.js";
import { PastInspectionsScreen } from "../screens/driver/PastInspectionsScreen.js";
import { RecordScreen } from "../screens/driver/RecordScreen.js";
import { RoadDefectScreen } from "../screens/driver/RoadDefectScreen.js";
import { SignScreen } from "../screens/driver/SignScreen.js";
import { StartInspectionScreen } from "../screens/driver/StartInspectionScreen.js";
import { SyncScreen } from "../screens/SyncScreen.js";
import { adminRoutes } from "./adminRoutes.js";
import { hoursRoutes } from "./hoursRoutes.js";
import { settingsRoutes } from "./settingsRoutes.js";

// A route is {name, component, menu?}. With `menu: {label, icon}` it is an entry of the drawer.
// A user's first route is their home.

const driverRoutes = (user) => [
  { name: "Home", component: HomeScreen, menu: { label: "Home", icon: "home" } },
  ...hoursRoutes(user),
  {
    name: "PastInspections",
    component: PastInspectionsScreen,
    menu: { label: "Inspections", icon: "clipboard" },
  },
  { name: "StartInspection", component: StartInspectionScreen },
  { name: "Checklist", component: ChecklistScreen },
  { name: "Sign", component: SignScreen },
  { name: "Record", component: RecordScreen },
  { name: "RoadDefect", component: RoadDefectScreen },
];

export const routesFor = (user) => [
  ...(user.role === "admin" ? adminRoutes : driverRoutes(user)),
  { name: "Sync", component: SyncScreen, menu: { label: "Sync", icon: "sync" } },
  ...settingsRoutes,
];
