import { getHealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { HealthHeadline } from './HealthHeadline';
import { HealthParts } from './HealthParts';

export function HealthSection(): ReactNode {
  const health = getHealthScore(useLedger(), useToday());
  return (
    <Section title="Health score">
      <HealthHeadline health={health} />
      {health && <HealthParts health={health} />}
    </Section>
  );
}
