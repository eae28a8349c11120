import { useNavigation } from '@react-navigation/native';
import { explainHealthScore } from '@waypurse/domain/insights/healthExplanation';
import type { HealthPartName, HealthScore } from '@waypurse/domain/insights/healthScore';
import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';
import { useCurrentMonth } from '@/data/clock';
import { useUser } from '@/data/ledger';

/** The four parts of the score. Each opens the records that decide it. */
export function HealthParts({ health }: { health: HealthScore }): ReactNode {
  const navigation = useNavigation();
  const month = useCurrentMonth();
  const parts = explainHealthScore(health, useUser());
  const pressHandlers: Record<HealthPartName, () => void> = {
    budgets: () => navigation.navigate('Budgets'),
    spending: () => navigation.navigate('FilteredExpenses', { month, isEverydayOnly: true }),
    bills: () => navigation.navigate('Reminders'),
    saving: () => navigation.navigate('Goals'),
  };
  return (
    <RowGroup>
      {parts.map(({ name, title, points, maxPoints, reason, advice }) => (
        <ListRow
          key={name}
          title={title}
          subtitle={reason}
          isMultiline
          trailing={<Text variant="strongCaption">{`${points} of ${maxPoints}`}</Text>}
          onPress={pressHandlers[name]}
        >
          <ProgressBar value={points} max={maxPoints} tone={advice ? 'warning' : 'positive'} />
          {advice !== null && (
            <Text variant="strongCaption" color="brandText">
              {advice}
            </Text>
          )}
        </ListRow>
      ))}
    </RowGroup>
  );
}
