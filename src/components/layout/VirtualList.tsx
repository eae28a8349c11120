import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

// FlashList otherwise scrolls to hide a row that is inserted at the top.
const SCROLL_ANCHORING = { disabled: true };
/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 500;

/**
 * A FlashList that is safe in a hidden container. There every row measures zero, and FlashList
 * would render all of them to fill its viewport. So it is unmounted while its container has no
 * size, and returns at the same scroll offset.
 */
export function VirtualList<Item>(
  props: Omit<FlashListProps<Item>, 'onLoad' | 'onScroll'>,
): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollOffsetRef = useRef(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  // The first frame renders only the rows that it shows.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);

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
          drawDistance={drawDistance}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          onScroll={({ nativeEvent }) => {
            scrollOffsetRef.current = nativeEvent.contentOffset.y;
          }}
          onLoad={() =>
            listRef.current?.scrollToOffset({ offset: scrollOffsetRef.current, animated: false })
          }
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
