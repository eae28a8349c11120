import type { ReactNode } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';

const STEP_COUNT = 2;

interface StepCardProps {
  stepNumber: number;
  icon: IconName;
  title: string;
  message: string;
  onDismiss(): void;
  /** The step's buttons. */
  children: ReactNode;
}

export function StepCard({
  stepNumber,
  icon,
  title,
  message,
  onDismiss,
  children,
}: StepCardProps): ReactNode {
  return (
    <Card>
      <Inline align="flex-start">
        <IconTile icon={icon} />
        <Stack gap="xxs" fill>
          <Text variant="label">{`Step ${stepNumber} of ${STEP_COUNT}`}</Text>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Stack>
        <IconButton
          icon="close"
          label="Hide getting started"
          variant="plain"
          color="secondaryText"
          onPress={onDismiss}
        />
      </Inline>
      <Text color="secondaryText">{message}</Text>
      <Stack gap="xs">{children}</Stack>
    </Card>
  );
}
