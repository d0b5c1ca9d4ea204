import { capitalize, isFitted, plural, searchDefects } from "@tih/rules";
import { useState } from "react";
import { SearchList } from "../sheet/SearchSheet.js";
import { Sheet } from "../sheet/Sheet.js";
import { SeverityBadge } from "../ui/Badge.js";
import { ListRow } from "../ui/ListRow.js";

/** Equipment that the units are said to lack comes last, and says so: the answer may be wrong. */
function fittedFirst(places, units) {
  const named = places.map((place) => {
    const lacks = isFitted(place.item, units) === false;
    return { ...place, lacks, title: place.item.title + (lacks ? " (not fitted)" : "") };
  });
  return named.sort((a, b) => a.lacks - b.lacks);
}

const itemOption = (place) => ({
  key: String(place.item.code),
  title: place.title,
  detail: capitalize(place.item.section),
  places: [place],
});

function whereabouts(places) {
  if (places.length > 2) return plural(places.length, "place");
  return places.map(({ title }) => title).join(" or ");
}

/** One row for each description, with the `places` that offer it. */
function defectOptions(pairs) {
  const byId = new Map();
  for (const pair of pairs) {
    byId.set(pair.description.id, [...(byId.get(pair.description.id) ?? []), pair]);
  }
  return [...byId].map(([key, places]) => ({
    key,
    title: places[0].description.text,
    detail: whereabouts(places),
    badges: <SeverityBadge severity={places[0].description.severity} />,
    places,
  }));
}

/** For a driver who knows the fault but not its item. `onPick` gets `{item, description?}`. */
export function DefectFinder({ items, units, onPick }) {
  const [asking, setAsking] = useState(null);
  function pick(place) {
    setAsking(null);
    onPick(place);
  }
  return (
    <>
      <SearchList
        searchLabel="Search all defects"
        options={fittedFirst(
          items.map((item) => ({ item })),
          units,
        ).map(itemOption)}
        search={(query) => defectOptions(fittedFirst(searchDefects(items, query), units))}
        onPick={(option) => (option.places.length > 1 ? setAsking(option) : pick(option.places[0]))}
      />
      {asking && (
        <Sheet flush title="Where is it?" detail={asking.title} onClose={() => setAsking(null)}>
          {asking.places.map((place) => (
            <ListRow
              key={place.item.code}
              title={place.title}
              detail={capitalize(place.item.section)}
              icon={null}
              onPress={() => pick(place)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
