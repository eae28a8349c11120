import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { createThemedStyles } from '@/themes/ThemeContext';
import { borderWidth, spacing } from '@/themes/tokens';

interface ImportBarProps {
  rowCount: number;
  failure: string | null;
  onImport(): void;
}

/** Stays beneath the list, so that the action is at hand however long the file is. */
export function ImportBar({ rowCount, failure, onImport }: ImportBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: spacing.md + insets.bottom }]}>
      {failure !== null && <Banner tone="negative" message={failure} />}
      <Button
        label={rowCount === 0 ? 'Nothing to import' : `Import ${formatCount(rowCount, 'row')}`}
        isDisabled={rowCount === 0}
        onPress={onImport}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: borderWidth.container,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
