import { prepareSearch } from '@waypurse/domain/expenses/search';
import { useEffect } from 'react';

import { useLedger } from './ledger';

/** About one frame, so that input is handled between two steps. */
const STEP_INTERVAL_MS = 16;

/** Indexes the whole history in the background, so that the first keystroke of a search is quick. */
export function useSearchPreparation(): void {
  const ledger = useLedger();
  useEffect(() => {
    const steps = prepareSearch(ledger);
    const timer = setInterval(() => {
      if (steps.next().done) clearInterval(timer);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [ledger]);
}
