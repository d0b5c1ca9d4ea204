import { capitalize, searchDefects } from "@tih/rules";
import { SearchList } from "../sheet/SearchSheet.js";
import { SeverityBadge } from "../ui/Badge.js";

const itemOption = (item) => ({
  key: String(item.code),
  title: item.title,
  detail: capitalize(item.section),
  item,
});

const defectOption = ({ item, description }) => ({
  key: `${item.code} ${description.id}`,
  title: description.text,
  detail: `${capitalize(item.section)} · ${item.title}`,
  badges: <SeverityBadge severity={description.severity} />,
  item,
  description,
});

/** For a driver who knows the fault but not its place. `onPick` gets `{item, description?}`. */
export const DefectFinder = ({ items, onPick }) => (
  <SearchList
    searchLabel="Search all defects"
    options={items.map(itemOption)}
    search={(query) => searchDefects(items, query).map(defectOption)}
    onPick={onPick}
  />
);
