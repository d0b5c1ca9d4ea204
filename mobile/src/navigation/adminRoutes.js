import { ComplianceScreen } from "../screens/admin/ComplianceScreen.js";
import { DashboardScreen } from "../screens/admin/DashboardScreen.js";
import { DefectAlertsScreen } from "../screens/admin/DefectAlertsScreen.js";
import { DefectScreen } from "../screens/admin/DefectScreen.js";
import { InspectionScreen } from "../screens/admin/InspectionScreen.js";
import { InspectionsScreen } from "../screens/admin/InspectionsScreen.js";
import { ReportsScreen } from "../screens/admin/ReportsScreen.js";
import { UserScreen } from "../screens/admin/UserScreen.js";
import { UsersScreen } from "../screens/admin/UsersScreen.js";
import { VehicleScreen } from "../screens/admin/VehicleScreen.js";
import { VehiclesScreen } from "../screens/admin/VehiclesScreen.js";

const entry = (name, getComponent, label, icon) => ({ name, getComponent, menu: { label, icon } });

export const adminRoutes = [
  entry("Dashboard", () => DashboardScreen, "Dashboard", "speedometer"),
  entry("DefectAlerts", () => DefectAlertsScreen, "Defect Alerts", "warning"),
  entry("Inspections", () => InspectionsScreen, "Inspections", "clipboard"),
  entry("Users", () => UsersScreen, "Drivers", "people"),
  entry("Vehicles", () => VehiclesScreen, "Vehicles", "bus"),
  entry("Reports", () => ReportsScreen, "Reports", "document-text"),
  { name: "Compliance", getComponent: () => ComplianceScreen },
  { name: "Defect", getComponent: () => DefectScreen },
  { name: "Inspection", getComponent: () => InspectionScreen },
  { name: "User", getComponent: () => UserScreen },
  { name: "Vehicle", getComponent: () => VehicleScreen },
];
