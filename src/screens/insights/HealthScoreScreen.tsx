import { getHealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Section } from '@/components/layout/Section';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

import { HealthHeadline } from './parts/HealthHeadline';
import { HealthParts } from './parts/HealthParts';

export function HealthScoreScreen(): ReactNode {
  const health = getHealthScore(useLedger(), useToday());
  return (
    <PanelScreen title="Health score" panel={<HealthHeadline health={health} />}>
      {health ? (
        <Section title="How it adds up">
          <HealthParts health={health} />
        </Section>
      ) : (
        <EmptyState
          icon="heart-pulse"
          title="No score yet"
          message="It rewards four habits: keeping to limits, steady spending, paying bills on time and saving."
          action={{ label: 'Add an expense', onPress: () => openSheet(ExpenseEditor, {}) }}
        />
      )}
    </PanelScreen>
  );
}
