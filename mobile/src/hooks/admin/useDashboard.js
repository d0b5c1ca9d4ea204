import { matchesWords } from "@tih/rules";
import { useState } from "react";
import { useServerQuery } from "./useServer.js";

export const useDashboard = () => useServerQuery("/dashboard");

/** The drivers behind a tile, "noInspection" or "overHours", for PagedList. They come whole. */
export function useDashboardList(tile) {
  const query = useDashboard();
  const [search, setSearch] = useState("");
  const items = query.data?.[tile].filter(({ name }) => matchesWords(name, search));
  return { query, items, search, setSearch };
}
