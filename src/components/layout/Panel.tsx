import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useGoBack } from '@/navigation/useGoBack';
import { createThemedStyles } from '@/themes/ThemeContext';
import { size, spacing } from '@/themes/tokens';

import { IconButton } from '../controls/IconButton';
import { SyncPill } from '../sync/SyncPill';
import { Text } from '../Text';
import { Arch } from './Arch';
import { Inline, Stack } from './Stack';
import { SurfaceContext } from './SurfaceContext';

export interface PanelProps {
  /** The screen's title, or an element in its place. */
  title: ReactNode;
  subtitle?: string;
  /** `IconButton`s at the end of the title row. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The green header of a screen. It has a Back button unless the screen is a tab. */
export function Panel({ title, subtitle, actions, children }: PanelProps): ReactNode {
  const styles = useStyles();
  const goBack = useGoBack();
  const { height } = useWindowDimensions();
  return (
    <View>
      <View style={[styles.overscroll, { height, top: -height }]} />
      <SurfaceContext value="panel">
        <View style={styles.panel}>
          <Inline gap="sm" style={styles.titleRow}>
            {goBack && <IconButton icon="arrow-left" label="Back" onPress={goBack} />}
            <Stack gap="xxs" fill style={goBack && styles.titleAfterButton}>
              {typeof title === 'string' ? (
                <Text
                  role="heading"
                  variant={goBack ? 'pushedTitle' : 'screenTitle'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
              ) : (
                title
              )}
              {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
            </Stack>
            <SyncPill />
            {actions}
          </Inline>
          {children}
        </View>
      </SurfaceContext>
      <Arch />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Continues the panel into the area that iOS reveals when the list bounces.
  overscroll: { position: 'absolute', width: '100%', backgroundColor: colors.panel },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.panel,
  },
  titleRow: { minHeight: size.button },
  titleAfterButton: { marginLeft: spacing.xs },
}));
