import { formatForeignAmount, getForeignAmount } from '@waypurse/domain/expenses/foreign';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Expense } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { CategoryTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow, type ListRowProps } from '@/components/rows/ListRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { Text } from '@/components/Text';
import { useAttachments } from '@/data/files';
import { useIsPending, useRow, useUser } from '@/data/ledger';
import { AttachmentIcon } from '@/screens/documents/AttachmentIcon';

import { ExpenseEditor } from './ExpenseEditor';

interface ExpenseRowProps extends Partial<ListRowProps> {
  expense: Expense;
  /** Leads the second line: the date, for a row that is not under a day's heading. */
  detail?: string;
}

/** An expense, which opens its editor. Any `ListRow` prop overrides the default. */
export function ExpenseRow({ expense, detail, ...overrides }: ExpenseRowProps): ReactNode {
  const { id, merchant, note, amountMinor, kind, splitId } = expense;
  const { currency } = useUser();
  const category = useRow('categories', expense.categoryId) ?? DEFAULT_CATEGORIES.other;
  const event = useRow('events', expense.eventId);
  const foreign = getForeignAmount(expense, currency);
  const hasAttachment = useAttachments({ expenseId: id }).length > 0;
  const isPending = useIsPending('expenses', id);
  const amount = <Money amountMinor={amountMinor} isInflow={kind === 'refund'} />;
  return (
    <ListRow
      title={merchant ?? category.name}
      subtitle={joinFacts(
        detail,
        kind === 'refund' && 'Refund',
        merchant !== null && category.name,
        splitId !== null && 'Split',
        event?.name,
        note,
      )}
      leading={<CategoryTile category={category} />}
      marker={
        (hasAttachment || isPending) && (
          <>
            {hasAttachment && <AttachmentIcon />}
            <PendingIcon table="expenses" id={id} />
          </>
        )
      }
      trailing={
        foreign ? (
          <Stack gap="xxs" align="flex-end">
            {amount}
            <Text variant="caption">{formatForeignAmount(foreign, currency)}</Text>
          </Stack>
        ) : (
          amount
        )
      }
      onPress={() => openSheet(ExpenseEditor, { initial: { id } })}
      {...overrides}
    />
  );
}
