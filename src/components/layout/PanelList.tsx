import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsPreloaded } from '@/navigation/useIsPreloaded';
import { spacing } from '@/themes/tokens';

import { Panel } from './Panel';
import type { PanelScreenProps } from './PanelScreen';
import { ScreenBody } from './ScreenBody';
import { ScreenFrame, useBottomPadding } from './ScreenFrame';
import { VirtualList } from './VirtualList';

export interface PanelListProps<Item> extends PanelScreenProps {
  items: readonly Item[];
  /** Rows are recycled, so they must hold no state of their own. */
  renderItem(item: Item): ReactNode;
  getKey(item: Item): string;
  /** Names an item's layout when there are several, such as headings and rows. */
  getItemType?(item: Item): string;
  /** The space above each item. */
  gap?: keyof typeof spacing;
  /** Shown in place of the items when there are none. */
  empty?: ReactNode;
  /** The sections after the last item. */
  footer?: ReactNode;
  onEndReached?(): void;
  /** For a list that no tap is waiting for. A preloaded screen's list is always incremental. */
  isIncremental?: boolean;
}

/** A `PanelScreen` whose `children` are followed by a virtualized list. */
export function PanelList<Item>({
  items,
  renderItem,
  getKey,
  getItemType,
  gap = 'sm',
  empty,
  footer,
  onEndReached,
  isIncremental = false,
  panel,
  children,
  ...header
}: PanelListProps<Item>): ReactNode {
  // A render as a pushed screen hides the list would measure each row as zero, and mount them all.
  const isPreloaded = useIsPreloaded();
  const paddingBottom = useBottomPadding();
  const itemStyle = [styles.item, { paddingTop: spacing[gap] }];
  return (
    <ScreenFrame>
      <VirtualList
        data={items}
        isIncremental={isIncremental || isPreloaded}
        renderItem={({ item }) => <View style={itemStyle}>{renderItem(item)}</View>}
        keyExtractor={getKey}
        getItemType={getItemType}
        onEndReached={onEndReached}
        onEndReachedThreshold={4}
        contentContainerStyle={{ paddingBottom }}
        renderHeader={(sectionCount) => (
          <>
            <Panel {...header}>{sectionCount >= 1 && panel}</Panel>
            {sectionCount >= 2 && children !== undefined && <ScreenBody>{children}</ScreenBody>}
          </>
        )}
        ListEmptyComponent={empty ? <View style={styles.section}>{empty}</View> : null}
        ListFooterComponent={footer ? <View style={styles.section}>{footer}</View> : null}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter },
  section: { gap: spacing.gutter, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
});
