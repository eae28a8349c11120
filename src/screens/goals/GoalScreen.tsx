import { formatDay } from '@waypurse/domain/calendar/format';
import { listContributions } from '@waypurse/domain/goals/contributions';
import { describeGoalInsight } from '@waypurse/domain/goals/insight';
import { getGoalProgress } from '@waypurse/domain/goals/progress';
import type { SavingsGoal } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { PanelList } from '@/components/layout/PanelList';
import { RecordScreen } from '@/components/layout/RecordScreen';
import { Section } from '@/components/layout/Section';
import { Inline, Stack } from '@/components/layout/Stack';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import type { ScreenProps } from '@/navigation/params';

import { ContributionEditor } from './ContributionEditor';
import { GoalEditor } from './GoalEditor';
import { useGoalReachedSheet } from './GoalReachedSheet';
import { GOAL_APPEARANCES } from './goalTypes';
import { ContributionChart } from './parts/ContributionChart';
import { ContributionRow } from './parts/ContributionRow';
import { GoalSummary } from './parts/GoalSummary';
import { useArchiveAction } from './useArchiveAction';

export function GoalScreen({ params }: ScreenProps<'Goal'>): ReactNode {
  return (
    <RecordScreen table="savings-goals" id={params.id} noun="goal">
      {(goal) => <GoalDetail goal={goal} />}
    </RecordScreen>
  );
}

function GoalDetail({ goal }: { goal: SavingsGoal }): ReactNode {
  const ledger = useLedger();
  const user = useUser();
  const today = useToday();
  const archiveAction = useArchiveAction(goal);
  useGoalReachedSheet(goal);
  const progress = getGoalProgress(ledger, goal, today);
  const contributions = listContributions(ledger, goal.id);
  const isArchived = goal.status === 'archived';

  function editGoal(): void {
    openSheet(GoalEditor, { initial: { id: goal.id } });
  }

  function addContribution(options: { startsAsWithdrawal: boolean }): void {
    openSheet(ContributionEditor, { ...options, initial: { goalId: goal.id } });
  }

  return (
    <PanelList
      title={goal.name}
      subtitle={joinFacts(
        GOAL_APPEARANCES[goal.type].label,
        goal.targetDate && `By ${formatDay(goal.targetDate)}`,
      )}
      actions={<IconButton icon="pencil" label="Edit goal" onPress={editGoal} />}
      panel={<GoalSummary progress={progress} />}
      items={contributions}
      getKey={({ id }) => id}
      renderItem={(contribution) => <ContributionRow contribution={contribution} />}
      footer={
        <>
          {goal.openingMinor > 0 && (
            <CardRow
              title="Already saved"
              subtitle={`Before ${formatDay(goal.startDate, today)}`}
              leading={<IconTile icon="piggy-bank" size="sm" />}
              trailing={<Money amountMinor={goal.openingMinor} />}
              onPress={editGoal}
            />
          )}
          {!isArchived && <Button variant="text" icon="archive-outline" {...archiveAction} />}
        </>
      }
    >
      {isArchived ? (
        <Banner
          icon="archive"
          message="This goal is put aside. Restore it to carry on saving."
          action={archiveAction}
        />
      ) : (
        <Stack>
          <Banner
            icon={goal.status === 'completed' ? 'trophy' : 'lightbulb-on'}
            message={describeGoalInsight(progress, today, user)}
          />
          <Inline gap="sm" wrap>
            <Button
              fill
              variant="secondary"
              isCompact
              label="Withdraw"
              isDisabled={progress.savedMinor <= 0}
              onPress={() => addContribution({ startsAsWithdrawal: true })}
            />
            <Button
              fill
              isCompact
              label="Add contribution"
              onPress={() => addContribution({ startsAsWithdrawal: false })}
            />
          </Inline>
        </Stack>
      )}
      <ContributionChart goalId={goal.id} />
      <Section
        title="History"
        caption={
          contributions.length === 0 ? 'Contributions and withdrawals will appear here.' : undefined
        }
      />
    </PanelList>
  );
}
