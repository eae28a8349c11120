import { reportOutcome } from '@/components/feedback/failure';
import { useSheet } from '@/components/overlays/SheetContext';
import { useDevice } from '@/device/DeviceContext';

/** For an action without a form. The sheet closes at once, so a double tap commits only once. */
export function useClosingAction(): (action: Promise<void>) => void {
  const { close } = useSheet();
  const { haptics } = useDevice();
  return async (action) => {
    close();
    if (await reportOutcome(action)) haptics.play('success');
  };
}
