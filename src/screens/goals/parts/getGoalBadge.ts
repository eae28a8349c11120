import type { Day } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import type { GoalProgress } from '@waypurse/domain/goals/progress';

import type { BadgeProps } from '@/components/Badge';

function createWarningBadge(label: string): BadgeProps {
  return { label, tone: 'warning', icon: 'alert' };
}

/** A goal's state in a word or two. */
export function getGoalBadge(progress: GoalProgress, today: Day): BadgeProps {
  const { status, startDate, targetDate } = progress.goal;
  if (status === 'archived') return { label: 'Archived', icon: 'archive' };
  if (status === 'completed') return { label: 'Completed', tone: 'positive', icon: 'trophy' };
  if (startDate > today) return { label: `Starts ${formatDay(startDate, today)}` };
  if (progress.isOverdue) return createWarningBadge('Past its date');
  if (progress.projectedMonthCount === null) return createWarningBadge('Not on track');
  if (progress.shortfallMinor > 0) return createWarningBadge('Behind');
  return targetDate === null
    ? { label: 'Growing', icon: 'trending-up' }
    : { label: 'On track', tone: 'positive', icon: 'check' };
}
