import { createContext, use } from 'react';

export interface SheetHandle {
  /** Closes it without asking about unsaved input. */
  close(): void;
}

export interface SheetState {
  /** False while another overlay covers it, and while it closes. */
  isTop: boolean;
  isClosing: boolean;
}

export const SheetContext = createContext<SheetHandle | null>(null);
/** Separate from `SheetContext`, so that closing a sheet does not re-render its form. */
export const SheetStateContext = createContext<SheetState>({ isTop: true, isClosing: false });

/** The sheet or dialog that `openSheet` opened around the calling component. */
export function useSheet(): SheetHandle {
  const sheet = use(SheetContext);
  if (!sheet) throw new Error('useSheet requires a component opened with openSheet');
  return sheet;
}

export function useSheetState(): SheetState {
  return use(SheetStateContext);
}
