import type { ReactNode } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Sheet } from '@/components/overlays/Sheet';
import { useLedger } from '@/data/ledger';
import { LedgerProvider } from '@/data/LedgerProvider';

/** Gives a sheet the ledger once the whole history is loaded, so that it may query any month. */
export function SheetHistoryGate({ children }: { children: ReactNode }): ReactNode {
  return (
    <LedgerProvider isDeferred>
      <LoadingSheetFallback>{children}</LoadingSheetFallback>
    </LedgerProvider>
  );
}

function LoadingSheetFallback({ children }: { children: ReactNode }): ReactNode {
  const { partial } = useLedger();
  if (!partial) return children;
  return (
    <Sheet title="One moment">
      <LoadingState label="Opening your records" />
    </Sheet>
  );
}
