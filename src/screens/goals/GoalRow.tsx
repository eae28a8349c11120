import { useNavigation } from '@react-navigation/native';
import { formatProjection } from '@waypurse/domain/goals/insight';
import type { GoalProgress } from '@waypurse/domain/goals/progress';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Money } from '@/components/Money';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';

import { GOAL_APPEARANCES } from './goalTypes';
import { getGoalBadge } from './parts/getGoalBadge';
import { GoalBar } from './parts/GoalBar';

export function GoalRow({ progress }: { progress: GoalProgress }): ReactNode {
  const { navigate } = useNavigation();
  const today = useToday();
  const { id, name, type, status } = progress.goal;
  const hasProjection = status === 'active' && progress.projectedMonthCount !== null;
  const { icon, hue } = GOAL_APPEARANCES[type];
  return (
    <CardRow
      title={name}
      subtitle={joinFacts(
        getGoalBadge(progress, today).label,
        hasProjection && `${formatProjection(progress)} away`,
      )}
      leading={<IconTile icon={icon} hue={hue} />}
      marker={<PendingIcon table="savings-goals" id={id} />}
      trailing={<Money amountMinor={progress.savedMinor} />}
      onPress={() => navigate('Goal', { id })}
    >
      <GoalBar progress={progress} />
    </CardRow>
  );
}
