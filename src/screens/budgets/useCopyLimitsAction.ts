import type { Month } from '@waypurse/domain/calendar/month';
import { formatCount } from '@waypurse/domain/text/text';

import type { ButtonAction } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { useBudgetCopy } from '@/data/budgets';

/** The button that copies the previous month's limits, or undefined if `month` lacks none. */
export function useCopyLimitsAction(month: Month): ButtonAction | undefined {
  const { copyableCount, copyLimits } = useBudgetCopy(month);
  if (copyableCount === 0) return undefined;
  return {
    label: 'Copy last month',
    onPress: () =>
      reportOutcome(copyLimits(), { title: `${formatCount(copyableCount, 'limit')} copied` }),
  };
}
