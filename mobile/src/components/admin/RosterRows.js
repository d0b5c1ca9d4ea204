import { unitName, unitPlate } from "@tih/rules";
import { Badge, DoNotOperateBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";
import { LOG_MODE_LABELS } from "./Profile.js";

export function UserRow({ user, ...row }) {
  const detail = [user.email, user.role === "driver" && LOG_MODE_LABELS[user.logMode]];
  const standing = user.closedAt
    ? "Account closed"
    : !user.active
      ? "Deactivated"
      : user.mustChangePassword && "Temporary password";
  return (
    <ListRow
      title={user.name}
      detail={detail.filter(Boolean).join(" · ")}
      badges={standing && <Badge quiet label={standing} />}
      {...row}
    />
  );
}

export function VehicleRow({ vehicle, ...row }) {
  const flagged = vehicle.openMajorCount > 0;
  return (
    <ListRow
      title={unitName(vehicle)}
      detail={`Plate ${unitPlate(vehicle)}`}
      badges={
        (flagged || !vehicle.active) && (
          <>
            {flagged && <DoNotOperateBadge />}
            {!vehicle.active && <Badge quiet label="Retired" />}
          </>
        )
      }
      {...row}
    />
  );
}
