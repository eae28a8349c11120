import type { ReactNode } from 'react';

import { StatTile } from '@/components/layout/StatTile';

export function HealthScoreTile(): ReactNode {
  return <StatTile label="Health score" value="—" />;
}
