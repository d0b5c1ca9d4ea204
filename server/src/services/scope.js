/** The records that a caller may read: the fleet's for an admin, their own for a driver. */
export const scopeOf = ({ id, fleetId, role }) => ({
  fleetId,
  driverId: role === "admin" ? undefined : id,
});
