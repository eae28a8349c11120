import { formatMoney } from '@waypurse/domain/money/format';
import type { SavingsGoal } from '@waypurse/domain/records/schema';
import { type ReactNode, useEffect, useRef } from 'react';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/IconTile';
import { Stack } from '@/components/layout/Stack';
import { openSheet } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { Text } from '@/components/Text';
import { useUser } from '@/data/ledger';

import { Confetti } from './parts/Confetti';

/** Opens the sheet when `goal` changes from active to completed, whatever the cause. */
export function useGoalReachedSheet(goal: SavingsGoal): void {
  const previousGoalRef = useRef(goal);
  useEffect(() => {
    const previous = previousGoalRef.current;
    previousGoalRef.current = goal;
    if (previous.id === goal.id && previous.status === 'active' && goal.status === 'completed') {
      openSheet(GoalReachedSheet, { goal });
    }
  }, [goal]);
}

function GoalReachedSheet({ goal }: { goal: SavingsGoal }): ReactNode {
  const user = useUser();
  const { close } = useSheet();
  return (
    <Sheet title="Goal reached" footer={<Button label="Done" onPress={close} />}>
      <Confetti>
        <IconTile icon="trophy" hue="gold" size="lg" />
      </Confetti>
      <Stack gap="xs">
        <Text variant="pushedTitle" align="center">
          {goal.name}
        </Text>
        <Text color="secondaryText" align="center">
          {`You saved all ${formatMoney(goal.targetMinor, user)}. It now has its place on your timeline.`}
        </Text>
      </Stack>
    </Sheet>
  );
}
