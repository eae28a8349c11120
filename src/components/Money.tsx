import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { useUser } from '@/data/ledger';

import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  amountMinor: number;
  /** Money coming in, such as income or a refund: green, with a plus sign. */
  isInflow?: boolean;
}

/** An amount in the account's currency. */
export function Money({ amountMinor, isInflow = false, ...props }: MoneyProps): ReactNode {
  const user = useUser();
  return (
    <Text variant="rowAmount" color={isInflow ? 'positive' : undefined} {...props}>
      {formatMoney(amountMinor, user, { showPlus: isInflow })}
    </Text>
  );
}
