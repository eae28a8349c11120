import type { ReactNode } from 'react';
import { type AccessibilityProps, Pressable, View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius, size, spacing } from '@/themes/tokens';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useWindowTraits } from '../useWindowTraits';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Usually an `IconTile`. */
  leading?: ReactNode;
  /** Directly after the title: usually a `PendingIcon`. */
  marker?: ReactNode;
  /**
   * Usually `Money` or a `Badge`. It moves beneath the text when there is no room beside it.
   * It must not be a control if the row has `onPress`.
   */
  trailing?: ReactNode;
  /** An icon or a switch, which always stays at the row's end. */
  accessory?: ReactNode;
  hasChevron?: boolean;
  /** Wraps long text, which is otherwise truncated. */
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
  accessory,
  hasChevron = false,
  isMultiline = false,
  onPress,
  children,
  ...accessibility
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const { isNarrow, hasLargeText } = useWindowTraits();
  const maxLineCount = isNarrow ? 2 : 1;
  const lineCount = isMultiline || hasLargeText ? undefined : maxLineCount;
  const titleText = (
    <Text variant="rowTitle" numberOfLines={lineCount} style={styles.title}>
      {title}
    </Text>
  );
  // A fast scroll pays for every view of every row, so a wrapper is rendered only if it is needed.
  const line = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, hasLargeText && styles.fullWidth]}>
          {marker ? (
            <View style={styles.titleLine}>
              {titleText}
              {marker}
            </View>
          ) : (
            titleText
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </>
  );
  const hasChildren = Boolean(children);
  const content = hasChildren ? (
    <>
      <View style={styles.line}>{line}</View>
      {children}
    </>
  ) : (
    line
  );
  const rowStyle = [styles.row, !hasChildren && styles.line];

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyle, pressed && styles.pressed]}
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: size.minRowTextWidth, gap: spacing.xxs },
  fullWidth: { flexBasis: '100%' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  pressed: { borderRadius: radius.sheet - borderWidth.container, backgroundColor: colors.pressed },
}));
