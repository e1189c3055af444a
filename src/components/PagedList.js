import { FlashList } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { View } from "react-native";
import { isAccessError } from "../api/errors";
import useIsOnline from "../hooks/useIsOnline";
import useTranslation from "../hooks/useTranslation";
import { probeServer } from "../libs/connection";
import AppText from "./AppText";
import Button from "./Button";
import FrozenWhileCovered from "./FrozenWhileCovered";
import ListCell from "./ListCell";
import QueryState from "./QueryState";
import Spinner from "./Spinner";

const getItemId = (item) => item.id;

/** Shown whenever more pages exist, so that a list is never cut short silently. */
function NextPageState({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <AppText variant="small" tone="muted" align="center">
        {t("common.moreWhenOnline")}
      </AppText>
    );
  }
  if (query.isFetching) return <Spinner />;
  return (
    <Button variant="text" label={t("common.loadMore")} onPress={() => query.fetchNextPage()} />
  );
}

/**
 * A virtualised list for a `usePagedQuery` result, with endless scroll, pull to refresh and all
 * states. `items` replaces the query's own, for example to add queued writes. `renderItem(item)`,
 * `header` and `empty` stand in a column of reading width unless `isFullWidth`. Rows are recycled,
 * so a row with state of its own needs a `key`.
 */
export default function PagedList({
  query,
  items = query.data,
  renderItem,
  header,
  empty,
  isFullWidth,
  bottomPadding = 16,
  contentContainerStyle,
  ...listProps
}) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const visibleItems = isAccessError(query.error) ? [] : items;
  const columnClasses = isFullWidth ? "w-full" : "w-full max-w-reading self-center";
  const renderRow = useCallback(
    ({ item, index }) => <View className={columnClasses}>{renderItem(item, index)}</View>,
    [columnClasses, renderItem],
  );

  async function refreshItems() {
    setIsRefreshing(true);
    // Offline, a refetch would stay paused until the connection returns.
    await (isOnline ? query.refetch() : probeServer());
    setIsRefreshing(false);
  }

  return (
    <FrozenWhileCovered>
      <FlashList
        CellRendererComponent={ListCell}
        data={visibleItems}
        // Without rows the content fills the list, which centres the empty, loading or error state.
        contentContainerStyle={
          visibleItems?.length ? contentContainerStyle : { ...contentContainerStyle, flexGrow: 1 }
        }
        keyExtractor={getItemId}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshItems}
        onEndReachedThreshold={1}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={header ? <View className={columnClasses}>{header}</View> : null}
        ListEmptyComponent={<QueryState query={query}>{() => empty}</QueryState>}
        ListFooterComponent={
          <View className="items-center pt-3" style={{ paddingBottom: bottomPadding }}>
            {query.hasNextPage && <NextPageState query={query} />}
          </View>
        }
        {...listProps}
      />
    </FrozenWhileCovered>
  );
}
