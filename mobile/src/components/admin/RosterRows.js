import { CYCLE_NAMES, LOG_MODE_LABELS, unitName, unitPlate } from "@tih/rules";
import { Badge, DoNotOperateBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";

function userBadge(user) {
  const standing = user.closedAt
    ? "Account closed"
    : !user.active
      ? "Deactivated"
      : user.mustChangePassword && "Temporary password";
  return standing && <Badge quiet label={standing} />;
}

const logModeOf = (user) => user.role === "driver" && LOG_MODE_LABELS[user.logMode];

export const UserRow = ({ user, ...row }) => (
  <ListRow
    title={user.name}
    detail={[user.email, logModeOf(user)].filter(Boolean).join(" · ")}
    badges={userBadge(user)}
    {...row}
  />
);

const NAME = { title: "Name", share: 3, cell: (user) => user.name };
const EMAIL = { title: "E-mail", share: 4, cell: (user) => user.email };
const STANDING = { title: "Status", share: 3, cell: userBadge };

export const USER_COLUMNS = [NAME, EMAIL, STANDING];

export const DRIVER_COLUMNS = [
  NAME,
  EMAIL,
  { title: "Log", share: 3, cell: (user) => `${logModeOf(user)}\n${CYCLE_NAMES[user.cycle]}` },
  { title: "Home terminal", share: 2.5, cell: (user) => user.homeTerminal },
  STANDING,
];

const vehicleBadges = ({ openMajorCount, active }) =>
  (openMajorCount > 0 || !active) && (
    <>
      {openMajorCount > 0 && <DoNotOperateBadge />}
      {!active && <Badge quiet label="Retired" />}
    </>
  );

export const VehicleRow = ({ vehicle, ...row }) => (
  <ListRow
    title={unitName(vehicle)}
    detail={`Plate ${unitPlate(vehicle)}`}
    badges={vehicleBadges(vehicle)}
    {...row}
  />
);

export const VEHICLE_COLUMNS = [
  { title: "Unit", cell: unitName },
  { title: "Plate", cell: unitPlate },
  { title: "VIN", cell: (vehicle) => vehicle.vin },
  { title: "Status", cell: vehicleBadges },
];
