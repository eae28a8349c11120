import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, radius } from '@/themes/tokens';

/** One outlined card around its child rows, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/**
 * One row's part of a group's outline. A virtualized list uses it directly. It does not clip, which
 * is costly while scrolling, so a row with a background must round its own corners.
 */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    borderWidth: borderWidth.container,
    borderTopWidth: 0,
    // Stands in for the top border, so that a list's estimate of every row's height is exact.
    paddingTop: borderWidth.container,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: borderWidth.container,
    paddingTop: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  last: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
}));
