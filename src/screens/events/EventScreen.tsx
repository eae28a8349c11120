import { formatDayRange } from '@waypurse/domain/calendar/format';
import { buildCategoryBreakdown, sumByCategory } from '@waypurse/domain/categories/breakdown';
import { listEventExpenses } from '@waypurse/domain/events/links';
import { getEventRange } from '@waypurse/domain/events/schedule';
import type { LifeEvent } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { joinFacts } from '@/components/joinFacts';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { Section } from '@/components/layout/Section';
import { Inline } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { useLedger } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';
import { CategoryBreakdownSection } from '@/screens/categories/CategoryBreakdownSection';
import { Attachments } from '@/screens/documents/Attachments';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';
import { ExpenseList } from '@/screens/expenses/ExpenseList';

import { EventEditor } from './EventEditor';
import { EVENT_APPEARANCES } from './eventTypes';
import { LinkExpensesSheet } from './LinkExpensesSheet';
import { EventReminders } from './parts/EventReminders';
import { EventSummary } from './parts/EventSummary';
import { LinkedExpenseRow } from './parts/LinkedExpenseRow';

export function EventScreen({ params }: ScreenProps<'Event'>): ReactNode {
  return (
    <RecordScreen table="events" id={params.id} noun="event">
      {(event) => <EventDetail event={event} />}
    </RecordScreen>
  );
}

function EventDetail({ event }: { event: LifeEvent }): ReactNode {
  const ledger = useLedger();
  const { id } = event;
  const expenses = listEventExpenses(ledger, id);
  const { lines } = buildCategoryBreakdown(ledger, sumByCategory(expenses));
  return (
    <ExpenseList
      title={event.name}
      subtitle={joinFacts(
        EVENT_APPEARANCES[event.type].label,
        formatDayRange(getEventRange(event)),
      )}
      actions={
        <IconButton
          icon="pencil"
          label="Edit event"
          onPress={() => openSheet(EventEditor, { initial: { id } })}
        />
      }
      panel={<EventSummary event={event} />}
      expenses={expenses}
      Row={LinkedExpenseRow}
    >
      <Inline gap="sm" wrap>
        <Button
          fill
          variant="secondary"
          isCompact
          label="Link existing"
          onPress={() => openSheet(LinkExpensesSheet, { event })}
        />
        <Button
          fill
          isCompact
          label="Add expense"
          onPress={() => openSheet(ExpenseEditor, { initial: { eventId: id } })}
        />
      </Inline>
      <CategoryBreakdownSection lines={lines} filter={{ eventId: id }} />
      <EventReminders event={event} />
      <Attachments eventId={id} />
      <Section
        title="Expenses"
        caption={
          expenses.length === 0
            ? 'None yet. Add one, or link some that you already have.'
            : undefined
        }
      />
    </ExpenseList>
  );
}
