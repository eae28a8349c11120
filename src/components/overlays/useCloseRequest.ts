import { requestConfirmation } from './confirm';
import { useSheet } from './SheetContext';

/** Returns a function that closes the sheet, first asking if that would discard input. */
export function useCloseRequest(hasUnsavedInput = false): () => Promise<boolean> {
  const { close } = useSheet();
  return async () => {
    const isConfirmed =
      !hasUnsavedInput ||
      (await requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (isConfirmed) close();
    return isConfirmed;
  };
}
