import { useNavigation } from '@react-navigation/native';
import { listGoalProgress, sumGoalProgress } from '@waypurse/domain/goals/progress';
import { formatMoney } from '@waypurse/domain/money/format';
import type { SavingsGoal } from '@waypurse/domain/records/schema';
import { formatCount } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { EmptyState } from '@/components/feedback/EmptyState';
import { HeadlineTile } from '@/components/layout/HeadlineTile';
import { PanelList } from '@/components/layout/PanelList';
import { StatRow, StatTile } from '@/components/layout/StatTile';
import { openSheet } from '@/components/overlays/overlayStore';
import { useToday } from '@/data/clock';
import { useLedger, useRows, useUser } from '@/data/ledger';

import { GoalEditor } from './GoalEditor';
import { GoalRow } from './GoalRow';

type GoalStatus = SavingsGoal['status'];

const STATUS_OPTIONS: Option<GoalStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'completed', label: 'Completed' },
  { value: 'archived', label: 'Archived' },
];

const EMPTY_MESSAGES: Record<GoalStatus, string> = {
  active: 'Set a target, and Waypurse works out when you’ll get there.',
  completed: 'A goal moves here when its savings reach the target.',
  archived: 'Archive a goal to put it aside and keep its history.',
};

export function GoalsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const user = useUser();
  const [status, setStatus] = useState<GoalStatus>('active');
  const goals = listGoalProgress(useLedger(), status, useToday());
  const hasGoals = useRows('savings-goals').length > 0;
  const totals = sumGoalProgress(goals);

  function addGoal(): void {
    openSheet(GoalEditor, { onSaved: (id) => navigate('Goal', { id }) });
  }

  return (
    <PanelList
      title="Goals"
      actions={<IconButton icon="plus" label="Add goal" onPress={addGoal} />}
      panel={
        <>
          <HeadlineTile
            label={`Saved in ${status} goals`}
            value={formatMoney(totals.savedMinor, user)}
            caption={
              goals.length === 0
                ? undefined
                : `Of ${formatMoney(totals.targetMinor, user)} for ${formatCount(goals.length, 'goal')}`
            }
          />
          {hasGoals && (
            <StatRow>
              <StatTile label="Per month" value={formatMoney(totals.paceMinor, user)} />
              <StatTile label="To go" value={formatMoney(totals.remainingMinor, user)} />
            </StatRow>
          )}
        </>
      }
      items={goals}
      gap="md"
      getKey={({ goal }) => goal.id}
      renderItem={(progress) => <GoalRow progress={progress} />}
      empty={
        <EmptyState
          icon="piggy-bank"
          title={`No ${status} goals`}
          message={EMPTY_MESSAGES[status]}
          action={status === 'active' ? { label: 'Set a goal', onPress: addGoal } : undefined}
        />
      }
    >
      <SegmentedControl label="Show" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
    </PanelList>
  );
}
