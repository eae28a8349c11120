import type { ReactNode } from 'react';

import { Text } from '../Text';
import { Card } from './Card';

/** The content of an empty section: what would fill it. */
export function SectionHint({ children }: { children: string }): ReactNode {
  return (
    <Card>
      <Text color="secondaryText">{children}</Text>
    </Card>
  );
}
