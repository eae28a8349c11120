import { type ReactNode, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';

import { Button } from '../controls/Button';
import { Stack } from '../layout/Stack';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

interface TimeSheetProps {
  title: string;
  /** `HH:mm`. */
  value: string;
  onSelect(time: string): void;
}

export function TimeSheet({ title, value, onSelect }: TimeSheetProps): ReactNode {
  const { TimePicker } = useDevice();
  const { close } = useSheet();
  const [time, setTime] = useState(value);

  function confirmTime(): void {
    close();
    onSelect(time);
  }

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={confirmTime} />}>
      <Stack align="center">
        <TimePicker label={title} value={time} onChange={setTime} />
      </Stack>
    </Sheet>
  );
}
