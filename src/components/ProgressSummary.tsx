import type { ReactNode } from 'react';

import { Inline, Stack } from './layout/Stack';
import { ProgressBar, type ProgressBarProps } from './ProgressBar';
import { Text } from './Text';

interface ProgressSummaryProps extends ProgressBarProps {
  /** Under the bar's start, such as `£85.00 of £100.00`. */
  caption: string;
  /** In bold under the bar's end, such as `£15.00 left`. */
  status?: string;
}

/** A bar with its figures in words beneath it. */
export function ProgressSummary({ caption, status, ...bar }: ProgressSummaryProps): ReactNode {
  const statusColor = bar.tone === 'warning' || bar.tone === 'negative' ? bar.tone : 'text';
  return (
    <Stack gap="sm">
      <ProgressBar {...bar} />
      <Inline gap="xs" justify="space-between" wrap>
        <Text variant="caption">{caption}</Text>
        {status !== undefined && (
          <Text variant="strongCaption" color={statusColor}>
            {status}
          </Text>
        )}
      </Inline>
    </Stack>
  );
}
