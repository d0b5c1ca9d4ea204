import { isPowerUnit } from "@tih/rules";
import { useEffect } from "react";
import { useSync } from "../useSync.js";
import { useVehicles } from "../useUnits.js";
import { useServerChange, useServerList, useServerQuery } from "./useServer.js";

export const useVehicleList = (filters) => useServerList("/vehicles", filters);

export const useVehicle = (id) => useServerQuery(id && `/vehicles/${id}`);

/** Every truck and bus in service. A trailer is hooked by its driver, never assigned. */
export function useAssignableVehicles() {
  const { refresh } = useSync();
  useEffect(() => void refresh(), [refresh]);
  return useVehicles().filter(isPowerUnit);
}

export function useVehicleActions() {
  const change = useServerChange();
  return {
    add: (fields) => change("post", "/vehicles", fields),
    update: (id, fields) => change("patch", `/vehicles/${id}`, fields),
  };
}
