import { formatRelativeDay } from '@waypurse/domain/calendar/format';
import type { Contribution } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';

import { ContributionEditor } from '../ContributionEditor';

export function ContributionRow({ contribution }: { contribution: Contribution }): ReactNode {
  const today = useToday();
  const { id, date, amountMinor } = contribution;
  const isWithdrawal = amountMinor < 0;
  return (
    <CardRow
      title={isWithdrawal ? 'Withdrawal' : 'Contribution'}
      subtitle={formatRelativeDay(date, today)}
      leading={
        <IconTile
          size="sm"
          icon={isWithdrawal ? 'tray-arrow-up' : 'tray-arrow-down'}
          tone={isWithdrawal ? 'warning' : 'positive'}
        />
      }
      marker={<PendingIcon table="contributions" id={id} />}
      trailing={<Money amountMinor={amountMinor} isInflow={!isWithdrawal} />}
      onPress={() => openSheet(ContributionEditor, { initial: contribution })}
    />
  );
}
