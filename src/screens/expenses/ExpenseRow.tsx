import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Expense } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow, type ListRowProps } from '@/components/rows/ListRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useRow } from '@/data/ledger';

import { ExpenseEditor } from './ExpenseEditor';

interface ExpenseRowProps extends Partial<ListRowProps> {
  expense: Expense;
  /** Leads the second line: the date, for a row that is not under a day's heading. */
  detail?: string;
}

/** An expense, which opens its editor. Any `ListRow` prop overrides the default. */
export function ExpenseRow({ expense, detail, ...overrides }: ExpenseRowProps): ReactNode {
  const { id, merchant, note, amountMinor, kind } = expense;
  const category = useRow('categories', expense.categoryId) ?? DEFAULT_CATEGORIES.other;
  const event = useRow('events', expense.eventId);
  return (
    <ListRow
      title={merchant ?? category.name}
      subtitle={joinFacts(detail, merchant !== null && category.name, event?.name, note)}
      leading={<CategoryTile category={category} />}
      marker={<PendingIcon table="expenses" id={id} />}
      trailing={<Money amountMinor={amountMinor} isInflow={kind === 'refund'} />}
      onPress={() => openSheet(ExpenseEditor, { initial: { id } })}
      {...overrides}
    />
  );
}
