import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import { SearchBox } from "../form/SearchBox.js";
import { Button } from "../ui/Button.js";
import { EmptyState } from "../ui/EmptyState.js";
import { Stack } from "../ui/Row.js";
import { LoadState } from "./LoadState.js";

const NO_MATCH = { icon: "search", title: "Nothing matches", text: "Try another word." };

/**
 * Shows a list of `useServerList`, and fetches its next page as the end comes near. `empty` is an
 * EmptyState's props; `children` are filters, which go above the search box.
 */
export function PagedList({ list, searchLabel, renderRow, empty, children }) {
  const { query, items, search, setSearch } = list;
  const loadMore = () => query.hasNextPage && query.fetchNextPage();
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderRow(item)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <Stack style={styles.head}>
          {children}
          {searchLabel && (
            <SearchBox
              label={searchLabel}
              maxLength={100}
              style={null}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {!query.isFetchNextPageError && <LoadState query={query} hasContent={Boolean(items)} />}
        </Stack>
      }
      ListEmptyComponent={items && <EmptyState {...(search.trim() ? NO_MATCH : empty)} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            label="Show more"
            detail={query.isFetchNextPageError && query.error.message}
            look="plain"
            busy={query.isFetchingNextPage}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ head: { padding: 12 } });
