import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';

interface ActionCardProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

export function ActionCard({ icon, title, description, children }: ActionCardProps): ReactNode {
  return (
    <Card>
      <Inline align="flex-start">
        <IconTile icon={icon} />
        <Stack gap="xxs" fill>
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text variant="caption">{description}</Text>
        </Stack>
      </Inline>
      {children}
    </Card>
  );
}
