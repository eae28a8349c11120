import { createContext, use } from 'react';

export interface SheetHandle {
  /** False while another overlay covers it, and while it closes. */
  isTop: boolean;
  isClosing: boolean;
  /** Closes it without asking about unsaved input. */
  close(): void;
}

export const SheetContext = createContext<SheetHandle | null>(null);

/** The sheet or dialog that `openSheet` opened around the calling component. */
export function useSheet(): SheetHandle {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('useSheet requires a component opened with openSheet');
  return sheet;
}
