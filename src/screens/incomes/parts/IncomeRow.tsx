import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import { UNNAMED_SOURCE } from '@waypurse/domain/incomes/repeating';
import type { Income } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { joinFacts } from '@/components/joinFacts';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';

import { IncomeEditor } from '../IncomeEditor';

export function IncomeRow({ income }: { income: Income }): ReactNode {
  const { id, source, date, note, amountMinor } = income;
  const today = useToday();
  return (
    <CardRow
      title={source ?? UNNAMED_SOURCE}
      subtitle={joinFacts(formatRelativeDay(date, today), note)}
      leading={<IconTile icon="cash-plus" tone="positive" />}
      marker={<PendingIcon table="incomes" id={id} />}
      trailing={<Money amountMinor={amountMinor} isInflow />}
      onPress={() => openSheet(IncomeEditor, { initial: { id } })}
    />
  );
}
