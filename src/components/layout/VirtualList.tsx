import { useRoute, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRenderWindow } from './useRenderWindow';

// FlashList otherwise scrolls to hide a row that is inserted at the top.
const SCROLL_ANCHORING = { disabled: true };
const WITHOUT_END = { ListEmptyComponent: null, ListFooterComponent: null, onEndReached: null };

interface VirtualListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'onLoad' | 'onScroll'
> {
  data: readonly Item[];
  /** Renders the title, and the first `sectionCount` of the two sections that follow it. */
  renderHeader(sectionCount: number): ReactElement;
  /** Mounts the header and the visible rows over several tasks, instead of in the first frame. */
  isIncremental: boolean;
}

/**
 * A FlashList that is safe in a hidden container. There every row measures zero, and FlashList
 * would render all of them to fill its viewport. So it is unmounted while its container has no
 * size, and returns at the same scroll offset.
 */
export function VirtualList<Item>({
  renderHeader,
  isIncremental,
  ...props
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const { sectionCount, itemLimit, isTruncated, drawDistance, extendWindow } = useRenderWindow(
    props.data.length,
    isIncremental,
  );
  useScrollToTop(listRef);
  // A link to a screen that is already mounted gives it new params, and so other items.
  const { params } = useRoute();
  useEffect(() => {
    scrollOffsetRef.current = 0;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [params]);

  return (
    <View style={styles.container}>
      {/* Precedes the list, so that its layout event arrives before those of the rows. */}
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setIsCollapsed(nativeEvent.layout.width === 0)}
      />
      {!isCollapsed && (
        <FlashList
          ref={listRef}
          ListHeaderComponent={renderHeader(sectionCount)}
          drawDistance={drawDistance}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onScroll={({ nativeEvent }) => {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
            extendWindow();
          }}
          onLoad={() =>
            listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false })
          }
          {...props}
          {...(isTruncated && { data: props.data.slice(0, itemLimit), ...WITHOUT_END })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
