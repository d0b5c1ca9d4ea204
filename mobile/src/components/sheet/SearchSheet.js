import { matchesWords } from "@tih/rules";
import { useState } from "react";
import { SearchBox } from "../form/SearchBox.js";
import { EmptyState } from "../ui/EmptyState.js";
import { List } from "../ui/List.js";
import { ListRow } from "../ui/ListRow.js";
import { Sheet } from "./Sheet.js";

/** A long list to pick from. An option is `{key, title, detail?, badges?, keywords?}`. */
export const SearchSheet = ({ title, onClose, footer, ...list }) => (
  <Sheet list title={title} onClose={onClose} footer={footer}>
    <SearchList {...list} />
  </Sheet>
);

const filterOptions = (query, items, optionOf) =>
  items.filter((item) => {
    const { title, detail = "", keywords = "" } = optionOf(item);
    return matchesWords(`${title} ${detail} ${keywords}`, query);
  });

/**
 * Shows `options` until something is typed, and then what `search` finds. With `optionOf` they may
 * be anything, and only the rows on screen are made into options.
 */
export function SearchList({ options, optionOf = (option) => option, ...props }) {
  const { search = filterOptions, onPick, searchLabel = "Search", emptyText } = props;
  const [query, setQuery] = useState("");
  const found = query.trim() ? search(query, options, optionOf) : options;
  return (
    <>
      <SearchBox label={searchLabel} value={query} onChangeText={setQuery} />
      <List
        data={found}
        keyExtractor={(item) => optionOf(item).key}
        renderItem={({ item }) => {
          const { title, detail, badges } = optionOf(item);
          return (
            <ListRow {...{ title, detail, badges }} icon={null} onPress={() => onPick(item)} />
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={(options.length === 0 && emptyText) || "Nothing matches. Try another word."}
          />
        }
      />
    </>
  );
}
