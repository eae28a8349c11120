import { useNavigation } from '@react-navigation/native';
import { getHealthRating } from '@waypurse/domain/insights/healthExplanation';
import { getHealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { StatTile } from '@/components/layout/StatTile';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

export function HealthScoreTile(): ReactNode {
  const navigation = useNavigation();
  const health = getHealthScore(useLedger(), useToday());
  return (
    <StatTile
      label="Health score"
      value={health ? joinFacts(String(health.score), getHealthRating(health.score)) : '—'}
      onPress={() => navigation.navigate('HealthScore')}
    />
  );
}
