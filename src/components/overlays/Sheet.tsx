import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '@/themes/tokens';

import { IconButton } from '../controls/IconButton';
import { FormScrollView } from '../forms/FormScrollView';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';
import { useCloseRequest } from './useCloseRequest';

export interface SheetProps extends SheetFrameProps {
  subtitle?: string;
  /** A control opposite the title. The default is a Close button, and null is none. */
  headerAction?: ReactNode;
  /** Replaces the title row. `title` still names the sheet for screen readers. */
  header?: ReactNode;
  /** Fixed beneath the title, such as a search box. */
  toolbar?: ReactNode;
  /** Fixed beneath the scrolling `children`, and always above the keyboard. */
  footer?: ReactNode;
}

/** The root of a component that is passed to `openSheet`. */
export function Sheet({
  subtitle,
  headerAction,
  header,
  toolbar,
  footer,
  children,
  ...frame
}: SheetProps): ReactNode {
  const requestClose = useCloseRequest(frame.hasUnsavedInput);
  return (
    <SheetFrame {...frame}>
      <Stack gap="sm" style={styles.fixed}>
        {header ? (
          <View style={styles.customHeader}>{header}</View>
        ) : (
          <Inline style={styles.header}>
            <Stack gap="xxs" fill style={styles.titles}>
              <Text role="heading" variant="title" numberOfLines={2}>
                {frame.title}
              </Text>
              {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
            </Stack>
            {headerAction === undefined ? (
              <IconButton icon="close" label="Close" variant="plain" onPress={requestClose} />
            ) : (
              headerAction
            )}
          </Inline>
        )}
        {toolbar}
      </Stack>
      <FormScrollView alwaysBounceVertical={false} contentStyle={styles.content}>
        {children}
      </FormScrollView>
      {footer !== undefined && <Stack style={[styles.fixed, styles.footer]}>{footer}</Stack>}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fixed: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  // Aligns the glyph of a plain icon button, not its touch target, with the margin.
  header: { minHeight: size.touchTarget, marginRight: -spacing.sm },
  customHeader: { paddingTop: spacing.sm },
  footer: { paddingTop: spacing.sm },
  titles: { paddingVertical: spacing.sm },
  content: {
    gap: spacing.field,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
