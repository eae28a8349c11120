import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/themes/ThemeContext';
import { iconSize, radius, size } from '@/themes/tokens';

export function AxisDot({ isFilled = false }: { isFilled?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, isFilled && styles.filled]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dot: {
    width: iconSize.md,
    height: iconSize.md,
    borderRadius: radius.pill,
    borderWidth: size.stripe,
    borderColor: colors.brand,
    backgroundColor: colors.page,
  },
  filled: { borderColor: colors.brandTint, backgroundColor: colors.brand },
}));
