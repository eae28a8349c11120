import { formatDay } from '@waypurse/domain/calendar/format';
import type { Expense } from '@waypurse/domain/records/schema';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { RowGroup } from '@/components/rows/RowGroup';
import { useToday } from '@/data/clock';
import { ExpenseRow } from '@/screens/expenses/ExpenseRow';

const PAGE_SIZE = 15;

interface CandidateGroupProps {
  title: string;
  expenses: readonly Expense[];
  selection: ReadonlyMap<string, Expense>;
  canSelectAll: boolean;
  onChange(expenses: readonly Expense[], isSelected: boolean): void;
}

/** Expenses with check boxes, shown a page at a time. */
export function CandidateGroup({
  title,
  expenses,
  selection,
  canSelectAll,
  onChange,
}: CandidateGroupProps): ReactNode {
  const today = useToday();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (expenses.length === 0) return null;

  const isAllSelected = expenses.every(({ id }) => selection.has(id));
  const selectAllButton = (
    <Button
      variant="text"
      isCompact
      label={isAllSelected ? 'Select none' : 'Select all'}
      onPress={() => onChange(expenses, !isAllSelected)}
    />
  );
  return (
    <Section title={title} variant="label" action={canSelectAll ? selectAllButton : undefined}>
      <RowGroup>
        {expenses.slice(0, visibleCount).map((expense) => {
          const isSelected = selection.has(expense.id);
          return (
            <ExpenseRow
              key={expense.id}
              expense={expense}
              detail={formatDay(expense.date, today)}
              role="checkbox"
              aria-checked={isSelected}
              leading={
                <Icon
                  name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size="lg"
                  color="brandText"
                />
              }
              onPress={() => onChange([expense], !isSelected)}
            />
          );
        })}
      </RowGroup>
      {expenses.length > visibleCount && (
        <Button
          variant="text"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
