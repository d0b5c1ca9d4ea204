import { positionKey } from "../inspection/position.js";

/** Equal for two reports of the same unit, item, description and position. */
export const faultKey = ({ vehicleId, itemCode, defectId, position }) =>
  [vehicleId, itemCode, defectId, positionKey(position)].join("|");
