import { getYearRange } from '@waypurse/domain/calendar/day';
import { formatMoney } from '@waypurse/domain/money/format';
import { formatCount } from '@waypurse/domain/text/text';
import { getRangeBreakdown } from '@waypurse/domain/timeline/spending';
import type { ReactNode } from 'react';

import { Inline, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { useLedger, useUser } from '@/data/ledger';

import { AxisDot } from './AxisDot';
import { AxisRow } from './AxisRow';

interface YearRowProps {
  year: number;
  itemCount: number;
  isFirst: boolean;
}

export function YearRow({ year, itemCount, isFirst }: YearRowProps): ReactNode {
  const user = useUser();
  const { totalMinor, lines } = getRangeBreakdown(useLedger(), getYearRange(year));
  return (
    <AxisRow marker={<AxisDot />} position={isFirst ? 'first' : 'middle'}>
      <Inline gap="xs" justify="space-between" wrap>
        <Text role="heading" variant="screenTitle" color="brandText">
          {year}
        </Text>
        <Stack gap="none" align="flex-end">
          <Text variant="label">{formatCount(itemCount, 'moment')}</Text>
          {lines.length > 0 && (
            <Text variant="caption">{`${formatMoney(totalMinor, user)} in the year`}</Text>
          )}
        </Stack>
      </Inline>
    </AxisRow>
  );
}
