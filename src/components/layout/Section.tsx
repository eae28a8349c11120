import type { ReactNode } from 'react';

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
        {action}
      </Inline>
      {children !== undefined && <Stack gap="sm">{children}</Stack>}
    </Stack>
  );
}
