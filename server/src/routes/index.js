import { authRoutes } from "./auth.js";
import { dashboardRoutes } from "./dashboard.js";
import { defectRoutes } from "./defects.js";
import { deletionRequestRoutes } from "./deletionRequests.js";
import { exceptionRoutes } from "./exceptions.js";
import { fleetRoutes } from "./fleets.js";
import { inspectionRoutes } from "./inspections.js";
import { photoRoutes } from "./photos.js";
import { refusalRoutes } from "./refusals.js";
import { reportRoutes } from "./reports.js";
import { rosterImportRoutes } from "./rosterImport.js";
import { statusRoutes } from "./status.js";
import { syncRoutes } from "./sync.js";
import { uploadRoutes } from "./uploads.js";
import { userRoutes } from "./users.js";
import { vehicleRoutes } from "./vehicles.js";

export const routes = [
  statusRoutes,
  authRoutes,
  fleetRoutes,
  syncRoutes,
  uploadRoutes,
  refusalRoutes,
  inspectionRoutes,
  defectRoutes,
  photoRoutes,
  userRoutes,
  vehicleRoutes,
  rosterImportRoutes,
  dashboardRoutes,
  exceptionRoutes,
  reportRoutes,
  deletionRequestRoutes,
];
