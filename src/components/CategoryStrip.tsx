import type { CategoryBreakdown } from '@waypurse/domain/categories/breakdown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { radius, size, spacing } from '@/themes/tokens';

/** One bar, divided among categories by their amounts. Decorative: state its total beside it. */
export function CategoryStrip({ lines }: Pick<CategoryBreakdown, 'lines'>): ReactNode {
  const { hues } = useTheme();
  const segments = lines.filter(({ amountMinor }) => amountMinor > 0);
  if (segments.length === 0) return null;
  return (
    <View aria-hidden style={styles.strip}>
      {segments.map(({ category, amountMinor }) => (
        <View
          key={category.id}
          style={[
            styles.segment,
            { flexGrow: amountMinor, backgroundColor: hues[category.color].fill },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: size.progressBar,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  segment: { flexBasis: spacing.xxs },
});
