import { defectPlace, matchesWords } from "@tih/rules";
import { useOpenDefects } from "../useOpenDefects.js";
import { useServerList, useServerQuery } from "./useServer.js";

const passes = (defect, filters, search) =>
  Object.entries(filters).every(([field, value]) => !value || defect[field] === value) &&
  matchesWords(`${defectPlace(defect)} ${defect.unit.plate} ${defect.text} ${defect.note}`, search);

/** With no connection, the open alerts come from this device's last download. */
export function useDefectList(filters) {
  const list = useServerList("/defects", filters);
  const downloaded = useOpenDefects();
  if (list.items || list.query.error?.kind !== "unreachable") return list;
  const items = downloaded.filter((defect) => passes(defect, filters, list.search));
  return items.length > 0 ? { ...list, items } : list;
}

export const useDefect = (id) => useServerQuery(`/defects/${id}`);
