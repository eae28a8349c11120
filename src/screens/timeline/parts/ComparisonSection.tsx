import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';
import { describeComparison, type SpendingComparison } from '@waypurse/domain/timeline/comparison';
import type { ReactNode } from 'react';

import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ProgressSummary } from '@/components/ProgressSummary';
import { Text } from '@/components/Text';
import { useUser } from '@/data/ledger';

const SIDES = ['before', 'after'] as const;

export function ComparisonSection({ comparison }: { comparison: SpendingComparison }): ReactNode {
  const user = useUser();
  const maxMinor = Math.max(comparison.before.averageMinor, comparison.after.averageMinor);
  return (
    <Section title="Before and after" caption="Average everyday spending">
      <Card>
        <Text variant="rowTitle">{describeComparison(comparison, user)}</Text>
        {SIDES.map((side) => (
          <ProgressSummary
            key={side}
            tone="brand"
            value={comparison[side].averageMinor}
            max={maxMinor}
            caption={`${formatCount(comparison[side].monthCount, 'month')} ${side}`}
            status={`${formatMoney(comparison[side].averageMinor, user)} a month`}
          />
        ))}
      </Card>
    </Section>
  );
}
