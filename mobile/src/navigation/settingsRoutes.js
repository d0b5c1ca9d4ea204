import { SettingsScreen } from "../screens/settings/SettingsScreen.js";

export const settingsRoutes = [
  {
    name: "Settings",
    getComponent: () => SettingsScreen,
    menu: { label: "Settings", icon: "settings" },
  },
];
