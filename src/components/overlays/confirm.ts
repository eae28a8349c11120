import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { openSheet } from './overlayStore';

/** Asks a question in a dialog. Resolves with true only if the user confirms. */
export function requestConfirmation(options: ConfirmOptions): Promise<boolean> {
  return new Promise((resolve) => {
    const isOpened = openSheet(ConfirmDialog, { ...options, onAnswer: resolve });
    if (!isOpened) resolve(false);
  });
}
