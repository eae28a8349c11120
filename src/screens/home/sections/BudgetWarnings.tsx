import { useNavigation } from '@react-navigation/native';
import type { BudgetLine } from '@waypurse/domain/budgets/summary';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { BudgetRow } from '@/screens/budgets/BudgetRow';

export function BudgetWarnings({ warnings }: { warnings: readonly BudgetLine[] }): ReactNode {
  const navigation = useNavigation();
  if (warnings.length === 0) return null;
  return (
    <Section title="Budget warnings">
      {warnings.map((line) => (
        <BudgetRow
          key={line.budget.id}
          line={line}
          onPress={() => navigation.navigate('Budgets')}
        />
      ))}
    </Section>
  );
}
