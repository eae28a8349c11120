import { useNavigation } from '@react-navigation/native';
import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import { getMonthRange } from '@waypurse/domain/calendar/month';
import { listExpenses } from '@waypurse/domain/expenses/queries';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import { ExpenseRow } from '@/screens/expenses/ExpenseRow';

const EXPENSE_COUNT = 3;

export function LatestExpenses(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const month = useCurrentMonth();
  const { start } = getMonthRange(month, useUser().monthStartDay);
  const expenses = listExpenses(useLedger(), { start, end: today }).slice(0, EXPENSE_COUNT);
  if (expenses.length === 0) return null;
  return (
    <Section
      title="Latest"
      action={
        <Button
          variant="text"
          label="See all"
          accessibleName="See all expenses"
          onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: { month } })}
        />
      }
    >
      <RowGroup>
        {expenses.map((expense) => (
          <ExpenseRow
            key={expense.id}
            expense={expense}
            detail={formatRelativeDay(expense.date, today)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
