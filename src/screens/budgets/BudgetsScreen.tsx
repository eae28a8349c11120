import { getBudgetSummary, listCategoriesWithoutLimit } from '@waypurse/domain/budgets/summary';
import type { Budget } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { MonthPicker } from '@/components/controls/MonthPicker';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PanelScreen } from '@/components/layout/PanelScreen';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { useCurrentMonth } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { readMonthParam } from '@/navigation/linkParams';
import type { ScreenProps } from '@/navigation/params';
import { useStateFromParams } from '@/navigation/useStateFromParams';

import { BudgetEditor } from './BudgetEditor';
import { BudgetRow } from './BudgetRow';
import { BudgetTotals } from './parts/BudgetTotals';
import { UnbudgetedSection } from './parts/UnbudgetedSection';
import { useCopyLimitsAction } from './useCopyLimitsAction';

export function BudgetsScreen({ params }: ScreenProps<'Budgets'>): ReactNode {
  const ledger = useLedger();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useStateFromParams(
    params,
    readMonthParam(params?.month) ?? currentMonth,
  );
  const copyAction = useCopyLimitsAction(month);
  const summary = getBudgetSummary(ledger, month);
  const canAddLimit = listCategoriesWithoutLimit(ledger, month).length > 0;

  function openEditor(budget?: Partial<Budget>): void {
    openSheet(BudgetEditor, { initial: { month, ...budget } });
  }

  return (
    <PanelScreen
      title="Budgets"
      actions={canAddLimit && <IconButton icon="plus" label="Add limit" onPress={openEditor} />}
      panel={<BudgetTotals month={month} summary={summary} />}
    >
      <MonthPicker value={month} onChange={setMonth} />
      {summary.lines.length === 0 ? (
        <EmptyState
          icon="gauge"
          title="No limits yet"
          message="Give a category a limit, and Waypurse warns you before you pass it."
          action={{ label: 'Set the first limit', onPress: openEditor }}
          secondaryAction={copyAction}
        />
      ) : (
        <Stack gap="sm">
          {summary.lines.map((line) => (
            <BudgetRow key={line.category.id} line={line} onPress={() => openEditor(line.budget)} />
          ))}
          {copyAction && <Button variant="text" icon="content-copy" {...copyAction} />}
        </Stack>
      )}
      <UnbudgetedSection
        lines={summary.unbudgetedLines}
        onSetLimit={(categoryId) => openEditor({ categoryId })}
      />
    </PanelScreen>
  );
}
