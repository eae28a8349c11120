import { type ReactNode, useState } from 'react';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';
import { readTextParam } from '@/navigation/linkParams';
import type { ScreenProps } from '@/navigation/params';
import { NotificationBanner } from '@/screens/notifications/NotificationBanner';

import { useLinkedReminder } from './actions/useLinkedReminder';
import { ReminderList } from './list/ReminderList';
import { ReminderTotals } from './list/ReminderTotals';
import { VIEW_OPTIONS, type ViewName, VIEWS } from './list/views';
import { ReminderEditor } from './ReminderEditor';

export function RemindersScreen({ params }: ScreenProps<'Reminders'>): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const [viewName, setViewName] = useState<ViewName>('toDo');
  const view = VIEWS[viewName];
  useLinkedReminder(readTextParam(params?.id));

  function openEditor(): void {
    openSheet(ReminderEditor, {
      initial: view.initial,
      onSaved: () => setViewName(view.initial ? viewName : 'toDo'),
    });
  }

  const emptyAction = view.addLabel ? { label: view.addLabel, onPress: openEditor } : undefined;
  return (
    <ReminderList
      title="Reminders"
      actions={<IconButton icon="plus" label="Add reminder" onPress={openEditor} />}
      panel={<ReminderTotals onOpenSubscriptions={() => setViewName('subscriptions')} />}
      sections={view.listSections(ledger, today)}
      empty={<EmptyState {...view.empty} action={emptyAction} />}
    >
      <NotificationBanner />
      <ChipGroup label="Show" options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
    </ReminderList>
  );
}
