import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { size, spacing } from '@/themes/tokens';
import { MAX_COMPACT_FONT_SCALE } from '@/themes/typography';

import { Icon } from '../Icon';
import { Text } from '../Text';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Directly after the title: usually a `PendingIcon`. */
  marker?: ReactNode;
  /** Usually `Money` or a `Badge`. It must not be a control if the row has `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Wraps long text, which is otherwise truncated to one line. */
  isMultiline?: boolean;
  onPress?(): void;
  /** Full-width content beneath the row, such as a `ProgressSummary`. */
  children?: ReactNode;
}

/** A row without an outline. Put several in a `RowGroup`, or use `CardRow` for one on its own. */
export function ListRow({
  title,
  subtitle,
  leading,
  marker,
  trailing,
  hasChevron = false,
  isMultiline = false,
  onPress,
  children,
  ...accessibility
}: ListRowProps): ReactNode {
  const styles = useStyles();
  // Large text leaves no room beside the title, so the trailing content moves beneath it.
  const isStacked = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const lineCount = isMultiline || isStacked ? undefined : 1;
  const content = (
    <>
      <View style={styles.line}>
        {leading}
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="rowTitle" numberOfLines={lineCount} style={styles.title}>
              {title}
            </Text>
            {marker}
          </View>
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
          {isStacked && <View style={styles.titleLine}>{trailing}</View>}
        </View>
        {!isStacked && trailing}
        {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...accessibility}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  pressed: { backgroundColor: colors.pressed },
}));
