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

const entry = (name, component, label, icon) => ({ name, component, menu: { label, icon } });

export const adminRoutes = [
  entry("Dashboard", DashboardScreen, "Dashboard", "speedometer"),
  entry("DefectAlerts", DefectAlertsScreen, "Defect Alerts", "warning"),
  entry("Inspections", InspectionsScreen, "Inspections", "clipboard"),
  entry("Users", UsersScreen, "Drivers", "people"),
  entry("Vehicles", VehiclesScreen, "Vehicles", "bus"),
  entry("Reports", ReportsScreen, "Reports", "document-text"),
  { name: "Compliance", component: ComplianceScreen },
  { name: "Defect", component: DefectScreen },
  { name: "Inspection", component: InspectionScreen },
  { name: "User", component: UserScreen },
  { name: "Vehicle", component: VehicleScreen },
];
