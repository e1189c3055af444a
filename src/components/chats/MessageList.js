import { FlashList } from "@shopify/flash-list";
import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import { memo, useCallback, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import useEndTracking, { FOLLOW_THRESHOLD } from "../../hooks/chats/useEndTracking";
import useIsOnline from "../../hooks/useIsOnline";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Button from "../Button";
import CountBadge from "../CountBadge";
import FrozenWhileCovered from "../FrozenWhileCovered";
import IconButton from "../IconButton";
import ListCell from "../ListCell";

const TARGET_VIEW_POSITION = 0.3;
// FlashList's default on phones. In browsers it is 500, and each message measures every mounted row.
const DRAW_DISTANCE = 250;

const getRowKey = (row) => row.message.id;
const getRowType = (row) => (row.message.attachmentIds.length > 0 ? "media" : "text");

const PagingState = memo(function PagingState({ paging, label }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!paging.hasMore) return <View className="h-2" />;
  return (
    <View className="h-14 items-center justify-center">
      {isOnline ? (
        <Button
          isCompact
          variant="text"
          label={label}
          isBusy={paging.isLoading}
          onPress={paging.loadPage}
        />
      ) : (
        <AppText variant="small" tone="muted" align="center">
          {t("common.moreWhenOnline")}
        </AppText>
      )}
    </View>
  );
});

/** Pages in both directions, follows new messages while at the end, and scrolls to each `target`. */
export default function MessageList({
  listRef,
  rows,
  renderRow,
  target,
  targetIndex,
  olderPaging,
  newerPaging,
  unreadCount,
  onShowNewest,
  onViewedIndexChange,
}) {
  const { t } = useTranslation();
  const hasTarget = targetIndex >= 0;
  const [initialIndex] = useState(hasTarget ? targetIndex : undefined);
  const [initialTarget] = useState(hasTarget ? target : null);
  const [isLoaded, setIsLoaded] = useState(false);
  const { isAwayFromEnd, handleScroll, handleLayout } = useEndTracking(listRef, {
    startsAtEnd: !hasTarget,
  });

  const scrollToTarget = useEffectEvent(() => {
    listRef.current.scrollToIndex({
      index: targetIndex,
      viewPosition: TARGET_VIEW_POSITION,
      animated: false,
    });
  });
  useEffect(() => {
    if (isLoaded && hasTarget && target !== initialTarget) scrollToTarget();
  }, [isLoaded, hasTarget, target, initialTarget]);

  const trackViewedRows = useCallback(
    ({ viewableItems }) => onViewedIndexChange(viewableItems.at(-1)?.index ?? -1),
    [onViewedIndexChange],
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <FrozenWhileCovered>
        <FlashList
          CellRendererComponent={ListCell}
          ref={listRef}
          testID="messages"
          data={rows}
          keyExtractor={getRowKey}
          getItemType={getRowType}
          renderItem={renderRow}
          drawDistance={DRAW_DISTANCE}
          initialScrollIndex={initialIndex}
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            animateAutoScrollToBottom: false,
            autoscrollToBottomThreshold: newerPaging.hasMore ? undefined : FOLLOW_THRESHOLD,
          }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          onLoad={() => setIsLoaded(true)}
          onScroll={handleScroll}
          onViewableItemsChanged={trackViewedRows}
          onStartReachedThreshold={0.5}
          onStartReached={olderPaging.loadPage}
          onEndReached={newerPaging.loadPage}
          ListHeaderComponent={
            <PagingState paging={olderPaging} label={t("chats.olderMessages")} />
          }
          ListFooterComponent={<PagingState paging={newerPaging} label={t("common.loadMore")} />}
        />
      </FrozenWhileCovered>
      {(isAwayFromEnd || newerPaging.hasMore) && (
        <View className="absolute bottom-3 end-3 rounded-full border border-border bg-surface">
          <IconButton
            icon={ChevronsDown}
            label={t("chats.newestMessages")}
            onPress={onShowNewest}
          />
          <CountBadge
            count={unreadCount}
            className="pointer-events-none absolute -top-3 self-center"
          />
        </View>
      )}
    </View>
  );
}
