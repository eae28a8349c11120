import type { ReactNode } from 'react';

import { Card } from '../layout/Card';
import { ListRow, type ListRowProps } from './ListRow';

/** A row in its own outlined card. */
export function CardRow(props: ListRowProps): ReactNode {
  return (
    <Card isPadded={false}>
      <ListRow {...props} />
    </Card>
  );
}
