import type { Day } from '@waypurse/domain/calendar/day';
import { formatLongDay } from '@waypurse/domain/calendar/format';
import { type ReactNode, useState } from 'react';

import { useToday } from '@/data/clock';
import { useDevice } from '@/device/DeviceContext';

import { Button } from '../controls/Button';
import { Inline, Stack } from '../layout/Stack';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

interface DaySheetProps {
  title: string;
  /** Where the picker starts. Null is today. */
  value: Day | null;
  onSelect(day: Day): void;
  /** Adds a Clear button, for an optional date. */
  onClear?(): void;
}

export function DaySheet({ title, value, onSelect, onClear }: DaySheetProps): ReactNode {
  const { DayPicker } = useDevice();
  const { close } = useSheet();
  const today = useToday();
  const [day, setDay] = useState(value ?? today);

  function confirmDay(): void {
    close();
    onSelect(day);
  }

  function clearDay(): void {
    close();
    onClear?.();
  }

  return (
    <Sheet
      title={title}
      subtitle={formatLongDay(day)}
      footer={
        <Inline gap="sm">
          {onClear && <Button variant="text" label="Clear" onPress={clearDay} />}
          <Button variant="secondary" label="Today" onPress={() => setDay(today)} />
          <Button fill label="Done" onPress={confirmDay} />
        </Inline>
      }
    >
      <Stack align="center">
        <DayPicker label={title} value={day} onChange={setDay} />
      </Stack>
    </Sheet>
  );
}
