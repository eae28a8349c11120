import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Text } from '@/components/Text';

/** The content of an empty section: what would fill it. */
export function SectionHint({ children }: { children: string }): ReactNode {
  return (
    <Card>
      <Text color="secondaryText">{children}</Text>
    </Card>
  );
}
