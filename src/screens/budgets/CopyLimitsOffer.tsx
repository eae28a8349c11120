import { formatMonth } from '@waypurse/domain/calendar/format';
import { addMonths } from '@waypurse/domain/calendar/month';
import { findRows } from '@waypurse/domain/ledger/ledger';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { useCurrentMonth, useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { useCopyLimitsAction } from './useCopyLimitsAction';

/** Offers last month's limits while this month has none. */
export function CopyLimitsOffer(): ReactNode {
  const ledger = useLedger();
  const today = useToday();
  const month = useCurrentMonth();
  const copyAction = useCopyLimitsAction(month);
  if (!copyAction || findRows(ledger, 'budgets', 'month', month).length > 0) return null;
  return (
    <Banner
      icon="gauge"
      title={`${formatMonth(month, today)} has no limits yet`}
      message={`Start from the ones you set for ${formatMonth(addMonths(month, -1), today)}.`}
      action={copyAction}
    />
  );
}
