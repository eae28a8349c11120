import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, spacing, tileSize } from '@/themes/tokens';

const MARKER_CENTER_Y = spacing.md + tileSize.md / 2;

interface AxisRowProps {
  /** Drawn on the line, centred in a square of the size of an icon tile. */
  marker: ReactNode;
  /** The line starts at the first row's marker, and stops at the last row's. */
  position?: 'first' | 'middle' | 'last';
  children: ReactNode;
}

/** One row of the timeline, with its part of the vertical line. */
export function AxisRow({ marker, position = 'middle', children }: AxisRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={[styles.line, styles[position]]} />
      <View style={styles.marker}>{marker}</View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  line: {
    position: 'absolute',
    left: (tileSize.md - borderWidth.ring) / 2,
    width: borderWidth.ring,
    backgroundColor: colors.archLine,
  },
  first: { top: MARKER_CENTER_Y, bottom: 0 },
  middle: { top: 0, bottom: 0 },
  last: { top: 0, height: MARKER_CENTER_Y },
  marker: {
    width: tileSize.md,
    height: tileSize.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1, justifyContent: 'center' },
}));
