import type { BudgetState } from '@waypurse/domain/budgets/state';
import type { CategoryColor } from '@waypurse/domain/records/tables/categories';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_ROLES } from '@/themes/palettes';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { borderWidth, opacity, radius, size } from '@/themes/tokens';

export const BUDGET_TONES: Record<BudgetState, Tone> = {
  ok: 'positive',
  warning: 'warning',
  over: 'negative',
};

export interface ProgressBarProps {
  value: number;
  /** The limit or target. When the bar runs past it, a notch marks where it fell. */
  max: number;
  /** A paler segment after `value`, for what is promised and not yet paid. */
  committed?: number;
  tone?: Tone;
  /** A category's fill. It overrides `tone`. */
  hue?: CategoryColor;
}

/** Decorative: its figures must be stated in text beside it, as `ProgressSummary` does. */
export function ProgressBar({
  value,
  max,
  committed = 0,
  tone = 'positive',
  hue,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const backgroundColor = hue ? hues[hue].fill : colors[TONE_ROLES[tone].fill];
  const filled = Math.max(value, 0);
  const scale = Math.max(max, filled + committed);
  const toPercent = (amount: number): `${number}%` => `${scale > 0 ? (amount / scale) * 100 : 0}%`;

  return (
    <View aria-hidden style={styles.track}>
      {committed > 0 && (
        <View
          style={[
            styles.segment,
            styles.committed,
            { backgroundColor, width: toPercent(filled + committed) },
          ]}
        />
      )}
      {filled > 0 && (
        <View style={[styles.segment, { backgroundColor, width: toPercent(filled) }]} />
      )}
      {max > 0 && scale > max && <View style={[styles.notch, { left: toPercent(max) }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: size.progressBar,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  segment: {
    position: 'absolute',
    height: '100%',
    minWidth: size.progressBar,
    borderRadius: radius.pill,
  },
  committed: { opacity: opacity.disabled },
  notch: {
    position: 'absolute',
    height: '100%',
    width: borderWidth.ring,
    backgroundColor: colors.card,
  },
}));
