import type { Category } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, toIconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useWindowTraits } from '@/components/useWindowTraits';
import type { ColorRole } from '@/themes/palettes';
import { createThemedStyles, useTheme } from '@/themes/ThemeContext';
import { size, spacing } from '@/themes/tokens';

interface CategoryLegendRowProps {
  category: Category;
  detail: string;
  /** The formatted figure. */
  value: string;
  valueColor?: ColorRole;
  onPress(): void;
}

/** One category's figures, beneath a chart in its card. */
export function CategoryLegendRow({
  category,
  detail,
  value,
  valueColor,
  onPress,
}: CategoryLegendRowProps): ReactNode {
  const styles = useStyles();
  const { hues } = useTheme();
  const { hasLargeText } = useWindowTraits();
  const valueText = (
    <Text variant="strongCaption" color={valueColor} style={styles.value}>
      {value}
    </Text>
  );
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={toIconName(category.icon)} tint={hues[category.color].fill} />
      <View style={styles.texts}>
        <Text variant="chip" style={styles.name}>
          {category.name}
        </Text>
        <Text variant="caption">{detail}</Text>
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
  pressed: { backgroundColor: colors.pressed },
}));
