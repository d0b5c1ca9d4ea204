import { FlashList } from "@shopify/flash-list";
import { matchesWords } from "@tih/rules";
import { useState } from "react";
import { SearchBox } from "../form/SearchBox.js";
import { EmptyState } from "../ui/EmptyState.js";
import { ListRow } from "../ui/ListRow.js";
import { Sheet } from "./Sheet.js";

/** A long list to pick from. An option is `{key, title, detail?, badges?, keywords?}`. */
export const SearchSheet = ({ title, onClose, footer, ...list }) => (
  <Sheet list title={title} onClose={onClose} footer={footer}>
    <SearchList {...list} />
  </Sheet>
);

const filterOptions = (query, options) =>
  options.filter(({ title, detail = "", keywords = "" }) =>
    matchesWords(`${title} ${detail} ${keywords}`, query),
  );

/** Shows `options` until something is typed, and then what `search` finds. */
export function SearchList(props) {
  const { options, search = filterOptions, onPick, searchLabel = "Search", emptyText } = props;
  const [query, setQuery] = useState("");
  const found = query.trim() ? search(query, options) : options;
  return (
    <>
      <SearchBox label={searchLabel} value={query} onChangeText={setQuery} />
      <FlashList
        data={found}
        keyExtractor={(option) => option.key}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            detail={item.detail}
            badges={item.badges}
            icon={null}
            onPress={() => onPick(item)}
          />
        )}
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
