import { getHealthRating, type HealthRating } from '@waypurse/domain/insights/healthExplanation';
import type { HealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import type { Tone } from '@/themes/palettes';

const RATING_TONES: Record<HealthRating, Tone> = {
  Good: 'positive',
  Fair: 'warning',
  'Needs care': 'negative',
};

export function HealthHeadline({ health }: { health: HealthScore | null }): ReactNode {
  const rating = health && getHealthRating(health.score);
  return (
    <HeadlineTile
      label="Today, out of 100"
      value={health ? String(health.score) : '—'}
      caption={health ? undefined : 'Your score starts with your first everyday expense.'}
      badge={rating && <Badge label={rating} tone={RATING_TONES[rating]} />}
    />
  );
}
