import { ALL_TIME, getYear } from '@waypurse/domain/calendar/day';
import { listMonths, type Month } from '@waypurse/domain/calendar/month';
import { splitIntoChunks } from '@waypurse/domain/collections/arrays';
import { type ReactNode, useState } from 'react';

import { useCurrentMonth } from '@/data/clock';

import { Button, type ButtonAction } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { MonthChips } from '../controls/MonthChips';
import { Inline, Stack } from '../layout/Stack';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

const MONTHS_PER_ROW = 4;

interface MonthSheetProps {
  value: Month | undefined;
  onSelect(month: Month): void;
  /** A choice other than a month, such as "All time". */
  alternative?: ButtonAction;
}

export function MonthSheet({ value, onSelect, alternative }: MonthSheetProps): ReactNode {
  const { close } = useSheet();
  const currentMonth = useCurrentMonth();
  const [year, setYear] = useState(getYear(value ?? currentMonth));
  const months = listMonths(`${year}-01` as Month, `${year}-12` as Month);

  function selectMonth(month: Month): void {
    close();
    onSelect(month);
  }

  function selectAlternative(): void {
    close();
    alternative?.onPress();
  }

  return (
    <Sheet
      title="Choose a month"
      footer={
        <Inline gap="sm">
          {alternative && (
            <Button variant="secondary" label={alternative.label} onPress={selectAlternative} />
          )}
          <Button
            variant="secondary"
            fill
            label="This month"
            onPress={() => selectMonth(currentMonth)}
          />
        </Inline>
      }
    >
      <Inline justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous year"
          isDisabled={year <= getYear(ALL_TIME.start)}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="figure">{year}</Text>
        <IconButton
          icon="chevron-right"
          label="Next year"
          isDisabled={year >= getYear(ALL_TIME.end)}
          onPress={() => setYear(year + 1)}
        />
      </Inline>
      <Stack gap="sm">
        {splitIntoChunks(months, MONTHS_PER_ROW).map((row, rowIndex) => (
          <MonthChips key={rowIndex} months={row} value={value} onChange={selectMonth} />
        ))}
      </Stack>
    </Sheet>
  );
}
