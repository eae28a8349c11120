import { createRuleContext, listRecommendations } from '@waypurse/domain/insights/recommendations';
import type { ReactNode } from 'react';

import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { Recommendations } from '../Recommendations';

export function RecommendationsSection(): ReactNode {
  const recommendations = listRecommendations(createRuleContext(useLedger(), useToday()));
  return <Recommendations recommendations={recommendations} />;
}
