import { getHealthRating, type HealthRating } from '@waypurse/domain/insights/healthExplanation';
import type { HealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { Badge } from '@/components/Badge';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { ProgressBar } from '@/components/ProgressBar';
import type { Tone } from '@/themes/palettes';

const MAX_SCORE = 100;
const RATING_TONES: Record<HealthRating, Tone> = {
  Good: 'positive',
  Fair: 'warning',
  'Needs care': 'negative',
};

export function HealthHeadline({ health }: { health: HealthScore | null }): ReactNode {
  const rating = health && getHealthRating(health.score);
  return (
    <HeadlineTile
      label={`Today, out of ${MAX_SCORE}`}
      value={health ? String(health.score) : '—'}
      caption={health ? undefined : 'Your score starts with your first everyday expense.'}
      badge={rating && <Badge label={rating} tone={RATING_TONES[rating]} />}
    >
      {rating && <ProgressBar value={health.score} max={MAX_SCORE} tone={RATING_TONES[rating]} />}
    </HeadlineTile>
  );
}
