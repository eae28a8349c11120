import { buildLinkChanges } from '@waypurse/domain/events/links';
import type { Expense } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { reportOutcome } from '@/components/feedback/failure';
import { joinFacts } from '@/components/joinFacts';
import { Inline, Stack } from '@/components/layout/Stack';
import { useCommit } from '@/data/ledger';
import { ExpenseRow } from '@/screens/expenses/ExpenseRow';
import { spacing } from '@/themes/tokens';

/** An event's expense, with a button that unlinks it. */
export function LinkedExpenseRow({ expense }: { expense: Expense }): ReactNode {
  const commit = useCommit();
  const { merchant } = expense;

  function commitLink(label: string, eventId: string | null): Promise<void> {
    return commit(joinFacts(label, merchant), (ledger) =>
      buildLinkChanges(ledger, [expense], eventId),
    );
  }

  function unlinkExpense(): void {
    void reportOutcome(commitLink('Unlink expense', null), {
      title: 'Expense unlinked',
      detail: 'It now counts as everyday spending.',
      action: {
        label: 'Undo',
        onPress: () => reportOutcome(commitLink('Link expense', expense.eventId)),
      },
    });
  }

  return (
    <Inline gap="none" style={styles.row}>
      <Stack fill style={styles.expense}>
        {/* Without `eventId`, the row does not repeat the screen's title. */}
        <ExpenseRow expense={{ ...expense, eventId: null }} />
      </Stack>
      <IconButton
        icon="link-variant-off"
        label={`Unlink ${merchant ?? 'expense'}`}
        variant="plain"
        color="secondaryText"
        onPress={unlinkExpense}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  // The button's touch target replaces most of the row's own padding.
  expense: { marginRight: -spacing.md },
});
