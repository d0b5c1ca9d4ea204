import { SettingsScreen } from "../screens/settings/SettingsScreen.js";

export const settingsRoutes = [
  { name: "Settings", component: SettingsScreen, menu: { label: "Settings", icon: "settings" } },
];
