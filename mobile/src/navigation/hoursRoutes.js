import { hoursEntry, isExempt } from "../hooks/useHours.js";
import { LogDayScreen } from "../screens/hours/LogDayScreen.js";
import { LogScreen } from "../screens/hours/LogScreen.js";
import { ShiftScreen } from "../screens/hours/ShiftScreen.js";

// One name for both modes, so that a switch by the admin changes the screen in place.
export const hoursRoutes = (user) => [
  {
    name: "Hours",
    getComponent: () => (isExempt(user) ? ShiftScreen : LogScreen),
    menu: hoursEntry(user),
  },
  { name: "LogDay", getComponent: () => LogDayScreen },
];
