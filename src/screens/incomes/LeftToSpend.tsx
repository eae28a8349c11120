import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/IconTile';
import { Money } from '@/components/Money';
import { openSheet } from '@/components/overlays/overlayStore';
import { CardRow } from '@/components/rows/CardRow';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';

import { formatDailyAmount } from './parts/formatDailyAmount';
import { LeftToSpendSheet } from './parts/LeftToSpendSheet';

/** Home's card. It is absent until this month has income. */
export function LeftToSpend(): ReactNode {
  const user = useUser();
  const figures = getLeftToSpend(useLedger(), useToday());
  if (figures.incomeMinor === 0) return null;

  const isShort = figures.leftMinor < 0;
  return (
    <CardRow
      title="Left to spend"
      subtitle={formatDailyAmount(figures, user)}
      isMultiline
      leading={<IconTile icon="wallet" tone={isShort ? 'negative' : 'positive'} />}
      trailing={<Money amountMinor={figures.leftMinor} color={isShort ? 'negative' : 'text'} />}
      onPress={() => openSheet(LeftToSpendSheet, {})}
    />
  );
}
