import { can } from "@tih/rules";
import { useAlertNews } from "../../hooks/admin/useAlertNews.js";
import { useFlagWatch } from "../../hooks/useFlagNews.js";
import { useSession } from "../../hooks/useSession.js";

function AdminWatcher() {
  useAlertNews();
  return null;
}

function DriverWatcher() {
  useFlagWatch();
  return null;
}

/** Draws nothing. It listens for news of defects for as long as someone is signed in. */
export const NewsWatcher = () =>
  can(useSession().user, "manageDefects") ? <AdminWatcher /> : <DriverWatcher />;
