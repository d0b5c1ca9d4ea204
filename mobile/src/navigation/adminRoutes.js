import { can } from "@tih/rules";
import { ComplianceScreen } from "../screens/admin/ComplianceScreen.js";
import { DashboardScreen } from "../screens/admin/DashboardScreen.js";
import { DefectAlertsScreen } from "../screens/admin/DefectAlertsScreen.js";
import { DefectScreen } from "../screens/admin/DefectScreen.js";
import { ExceptionScreen } from "../screens/admin/ExceptionScreen.js";
import { ExceptionsScreen } from "../screens/admin/ExceptionsScreen.js";
import { ImportDriversScreen, ImportVehiclesScreen } from "../screens/admin/ImportScreen.js";
import { InspectionScreen } from "../screens/admin/InspectionScreen.js";
import { InspectionsScreen } from "../screens/admin/InspectionsScreen.js";
import { ReportsScreen } from "../screens/admin/ReportsScreen.js";
import { UserScreen } from "../screens/admin/UserScreen.js";
import { UsersScreen } from "../screens/admin/UsersScreen.js";
import { VehicleScreen } from "../screens/admin/VehicleScreen.js";
import { VehiclesScreen } from "../screens/admin/VehiclesScreen.js";
import { DriverDaysScreen } from "../screens/hours/DriverDaysScreen.js";

// `verb` is what a user must be allowed to do. For `path` and `under`, see addresses.js.

const entry = (name, path, verb, getComponent, label, icon) => ({
  name,
  path,
  verb,
  getComponent,
  menu: { label, icon },
});

const page = (name, path, verb, getComponent, under) => ({ name, path, verb, getComponent, under });

// prettier-ignore
const ROUTES = [
  entry("Dashboard", "dashboard", "readHours", () => DashboardScreen, "Dashboard", "speedometer"),
  entry("DefectAlerts", "defects", "manageDefects", () => DefectAlertsScreen, "Defect Alerts", "warning"),
  entry("Inspections", "inspections", "readInspections", () => InspectionsScreen, "Inspections", "clipboard"),
  entry("Users", "drivers", "manageUsers", () => UsersScreen, "Drivers", "people"),
  entry("Vehicles", "vehicles", "manageVehicles", () => VehiclesScreen, "Vehicles", "bus"),
  entry("Exceptions", "exceptions", "audit", () => ExceptionsScreen, "Exceptions", "flag"),
  entry("Reports", "reports", "audit", () => ReportsScreen, "Reports", "document-text"),
  page("Compliance", "dashboard/:tile(noInspection|overHours)", "readHours", () => ComplianceScreen, "Dashboard"),
  page("Defect", "defects/:id", "manageDefects", () => DefectScreen, "DefectAlerts"),
  page("Exception", "exceptions/:date/:id", "audit", () => ExceptionScreen, "Exceptions"),
  page("Inspection", "inspections/:id", "readInspections", () => InspectionScreen, "Inspections"),
  page("User", "drivers/:id", "manageUsers", () => UserScreen, "Users"),
  page("DriverDays", "drivers/:id/hours", "readHours", () => DriverDaysScreen, "Users"),
  page("ImportDrivers", "drivers/import", "manageUsers", () => ImportDriversScreen, "Users"),
  page("Vehicle", "vehicles/:id", "manageVehicles", () => VehicleScreen, "Vehicles"),
  page("ImportVehicles", "vehicles/import", "manageVehicles", () => ImportVehiclesScreen, "Vehicles"),
];

export const adminRoutes = (user) => ROUTES.filter((route) => can(user, route.verb));
