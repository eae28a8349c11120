import { getLeftToSpend } from '@waypurse/domain/incomes/leftToSpend';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { Figure } from '@/components/Figure';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Card } from '@/components/layout/Card';
import { Inline, Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { Text } from '@/components/Text';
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
    <Card onPress={() => openSheet(LeftToSpendSheet, {})}>
      <Inline>
        <IconTile icon="wallet" tone={isShort ? 'negative' : 'positive'} />
        <Stack gap="xxs" fill>
          <Text variant="label">Left to spend</Text>
          <Figure variant="figure" color={isShort ? 'negative' : 'text'}>
            {formatMoney(figures.leftMinor, user)}
          </Figure>
          <Text variant="caption">{formatDailyAmount(figures, user)}</Text>
        </Stack>
        <Icon name="chevron-right" color="secondaryText" />
      </Inline>
    </Card>
  );
}
