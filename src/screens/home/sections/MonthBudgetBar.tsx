import { type BudgetSummary, getUnbudgetedTotal } from '@waypurse/domain/budgets/summary';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { useUser } from '@/data/ledger';
import { BudgetBar } from '@/screens/budgets/BudgetBar';

/** The bar covers only the categories with a limit, so the rest of the headline is stated too. */
export function MonthBudgetBar({ budgets }: { budgets: BudgetSummary }): ReactNode {
  const user = useUser();
  const { total } = budgets;
  const unbudgetedMinor = getUnbudgetedTotal(budgets);
  const limitText = `${formatMoney(total.limitMinor, user)} budgeted`;
  if (unbudgetedMinor === 0) return <BudgetBar progress={total} caption={`Of ${limitText}`} />;
  return (
    <>
      <BudgetBar
        progress={total}
        caption={`${formatMoney(total.spentMinor, user)} of ${limitText}`}
      />
      <Text variant="caption">{`${formatMoney(unbudgetedMinor, user)} in categories with no limit`}</Text>
    </>
  );
}
