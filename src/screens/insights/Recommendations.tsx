import { getRecommendationKey } from '@waypurse/domain/insights/recommendations';
import type { Recommendation } from '@waypurse/domain/insights/rules/rule';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { ExpandableRows } from '@/components/rows/ExpandableRows';

import { RecommendationRow } from './parts/RecommendationRow';

export function Recommendations({
  recommendations,
}: {
  recommendations: readonly Recommendation[];
}): ReactNode {
  if (recommendations.length === 0) return null;
  return (
    <Section title="Recommendations">
      <ExpandableRows
        noun="recommendations"
        items={recommendations}
        renderItem={(item) => (
          <RecommendationRow key={getRecommendationKey(item)} recommendation={item} />
        )}
      />
    </Section>
  );
}
