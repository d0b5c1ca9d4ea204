import { useServerList, useServerQuery } from "./useServer.js";

export const useInspectionList = (filters) => useServerList("/inspections", filters);

export const useInspection = (id) => useServerQuery(`/inspections/${id}`);
