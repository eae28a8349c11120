import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/themes/tokens';

import { Text } from '../Text';
import { Inline, Stack } from './Stack';

interface SectionProps {
  title: string;
  caption?: string;
  /** `label` is the quiet, small-capitals heading above a group of settings. */
  variant?: 'heading' | 'label';
  /** A control opposite the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  caption,
  variant = 'heading',
  action,
  children,
}: SectionProps): ReactNode {
  return (
    <Stack gap={variant === 'heading' ? 'md' : 'sm'}>
      <Inline>
        <Stack gap="xxs" fill>
          <Text role="heading" variant={variant}>
            {title}
          </Text>
          {caption !== undefined && <Text variant="caption">{caption}</Text>}
        </Stack>
        {action !== undefined && <View style={styles.action}>{action}</View>}
      </Inline>
      {children !== undefined && <Stack gap="sm">{children}</Stack>}
    </Stack>
  );
}

// A control is taller than the title, and would otherwise push the section's content down.
const styles = StyleSheet.create({ action: { marginVertical: -spacing.xs } });
