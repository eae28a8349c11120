import { useNavigation } from '@react-navigation/native';
import { getBudgetSummary, listBudgetWarnings } from '@waypurse/domain/budgets/summary';
import type { ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { useCurrentMonth } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { BudgetRow } from '@/screens/budgets/BudgetRow';

export function BudgetWarnings(): ReactNode {
  const navigation = useNavigation();
  const warnings = listBudgetWarnings(getBudgetSummary(useLedger(), useCurrentMonth()));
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
