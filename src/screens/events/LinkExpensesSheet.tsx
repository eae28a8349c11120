import { buildLinkChanges, listLinkCandidates } from '@waypurse/domain/events/links';
import { sumExpenses } from '@waypurse/domain/expenses/amounts';
import { listPurchaseParts } from '@waypurse/domain/expenses/purchases';
import { formatMoney } from '@waypurse/domain/money/format';
import type { Expense, LifeEvent } from '@waypurse/domain/records/schema';
import { formatCount } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/controls/Button';
import { SearchBox } from '@/components/controls/SearchBox';
import { EmptyState } from '@/components/feedback/EmptyState';
import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { useSearchPreparation } from '@/data/expenses';
import { useCommitJob, useLedger, useUser } from '@/data/ledger';

import { CandidateGroup } from './parts/CandidateGroup';

export function LinkExpensesSheet({ event }: { event: LifeEvent }): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const commitJob = useCommitJob();
  const { close } = useSheet();
  const [search, setSearch] = useState('');
  const [selection, setSelection] = useState<ReadonlyMap<string, Expense>>(new Map());
  const [isLinking, setIsLinking] = useState(false);
  useSearchPreparation();

  const { withinDates, outsideDates } = listLinkCandidates(ledger, event, search);
  const selectedExpenses = [...selection.values()];
  const countText = formatCount(selection.size, 'expense');
  const actionLabel = joinFacts(
    `Link ${countText}`,
    formatMoney(sumExpenses(selectedExpenses), user),
  );

  function changeSelection(expenses: readonly Expense[], isSelected: boolean): void {
    const nextSelection = new Map(selection);
    for (const part of expenses.flatMap(({ id }) => listPurchaseParts(ledger, id))) {
      if (isSelected) nextSelection.set(part.id, part);
      else nextSelection.delete(part.id);
    }
    setSelection(nextSelection);
  }

  async function linkExpenses(): Promise<void> {
    setIsLinking(true);
    const job = commitJob(actionLabel, (current) =>
      buildLinkChanges(current, selectedExpenses, event.id),
    );
    if (await reportOutcome(job, { title: `${countText} linked`, detail: event.name })) close();
    else setIsLinking(false);
  }

  return (
    <Sheet
      title="Link expenses"
      subtitle={`To ${event.name}`}
      isFullHeight
      hasUnsavedInput={selection.size > 0}
      toolbar={
        <SearchBox placeholder="Search merchants and notes" value={search} onChange={setSearch} />
      }
      footer={
        <Button
          label={selection.size > 0 ? actionLabel : 'Select expenses to link'}
          isDisabled={selection.size === 0}
          isBusy={isLinking}
          onPress={linkExpenses}
        />
      }
    >
      {withinDates.length + outsideDates.length === 0 && (
        <EmptyState
          icon="magnify"
          title="Nothing to link"
          message={
            search
              ? 'Check the spelling, or type less.'
              : 'Everyday expenses that you add will appear here.'
          }
        />
      )}
      <CandidateGroup
        title="During the event"
        expenses={withinDates}
        selection={selection}
        canSelectAll
        onChange={changeSelection}
      />
      <CandidateGroup
        title="Other dates"
        expenses={outsideDates}
        selection={selection}
        canSelectAll={false}
        onChange={changeSelection}
      />
    </Sheet>
  );
}
