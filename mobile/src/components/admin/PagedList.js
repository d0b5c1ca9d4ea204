import { StyleSheet, View } from "react-native";
import { useHasSidebar } from "../../hooks/useHasSidebar.js";
import { SearchBox } from "../form/SearchBox.js";
import { Button } from "../ui/Button.js";
import { EmptyState } from "../ui/EmptyState.js";
import { List } from "../ui/List.js";
import { Stack } from "../ui/Row.js";
import { LoadState } from "./LoadState.js";
import { TableFrame, TableRow } from "./Table.js";

const NO_MATCH = { icon: "search", title: "Nothing matches", text: "Try another word." };

/**
 * Shows a list of `useServerList`, and fetches its next page as the end comes near. `empty` is an
 * EmptyState's props; `children` are filters, which go before the search box. Given a `table`
 * (`{label, columns, onOpen}`, see Table.js), a desk shows that in place of `renderRow`.
 * `renderAbove(item)` may give a heading to go above a row.
 */
export function PagedList({ list, searchLabel, renderRow, renderAbove, table, empty, children }) {
  const { query, items, search, setSearch } = list;
  const asTable = useHasSidebar() && Boolean(table);
  const loadMore = () => query.fetchNextPage();
  // After a failure only the button tries again, or a list that is at its end would never stop.
  const loadsAhead = query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError;

  const head = (
    <Stack style={styles.head}>
      <View style={[styles.filters, asTable && styles.inLine]}>
        {children}
        {searchLabel && (
          <SearchBox
            label={searchLabel}
            maxLength={100}
            style={asTable ? styles.search : null}
            value={search}
            onChangeText={setSearch}
          />
        )}
      </View>
      {!query.isFetchNextPageError && <LoadState query={query} hasContent={Boolean(items)} />}
    </Stack>
  );
  const nothing = items?.length === 0 && <EmptyState {...(search.trim() ? NO_MATCH : empty)} />;
  const more = query.hasNextPage && (
    <Button
      label="Show more"
      detail={query.isFetchNextPageError && query.error.message}
      look="plain"
      busy={query.isFetchingNextPage}
      onPress={loadMore}
    />
  );
  const rows = {
    data: items,
    onEndReached: loadsAhead ? loadMore : undefined,
    onEndReachedThreshold: 2,
  };

  const under = (item, row) => (
    <>
      {renderAbove?.(item)}
      {row}
    </>
  );

  if (!asTable) {
    return (
      <List
        {...rows}
        renderItem={({ item }) => under(item, renderRow(item))}
        ListHeaderComponent={head}
        ListEmptyComponent={nothing || null}
        ListFooterComponent={more || null}
      />
    );
  }
  const { label, columns, onOpen } = table;
  return (
    <>
      {head}
      {nothing}
      {items?.length > 0 && (
        <TableFrame fill label={label} columns={columns}>
          <List
            {...rows}
            renderItem={({ item }) =>
              under(item, <TableRow columns={columns} item={item} onOpen={onOpen} />)
            }
          />
        </TableFrame>
      )}
      {more}
    </>
  );
}

const styles = StyleSheet.create({
  head: { padding: 12 },
  filters: { gap: 8 },
  inLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", columnGap: 12 },
  search: { flexGrow: 1, flexBasis: 280 },
});
