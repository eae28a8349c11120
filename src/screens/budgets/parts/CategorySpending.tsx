import { useNavigation } from '@react-navigation/native';
import { formatShortMonth } from '@waypurse/domain/calendar/format';
import { addMonths, type Month } from '@waypurse/domain/calendar/month';
import { getCategoryTotals } from '@waypurse/domain/expenses/totals';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { useFormContext } from '@/components/forms/FormContext';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { useCloseRequest } from '@/components/overlays/useCloseRequest';
import { useLedger, useUser } from '@/data/ledger';

interface CategorySpendingProps {
  categoryId: string;
  month: Month;
}

/** What the category cost in `month` and the month before, as a guide to its limit. */
export function CategorySpending({ categoryId, month }: CategorySpendingProps): ReactNode {
  const navigation = useNavigation();
  const ledger = useLedger();
  const user = useUser();
  const requestClose = useCloseRequest(useFormContext().isDirty);

  async function openExpenses(period: Month): Promise<void> {
    if (!(await requestClose())) return;
    navigation.navigate('FilteredExpenses', { month: period, categoryId, isEverydayOnly: true });
  }

  return (
    <StatRow>
      {[addMonths(month, -1), month].map((period) => (
        <StatTile
          key={period}
          label={`Spent in ${formatShortMonth(period)}`}
          value={formatMoney(getCategoryTotals(ledger, period).get(categoryId) ?? 0, user)}
          onPress={() => openExpenses(period)}
        />
      ))}
    </StatRow>
  );
}
