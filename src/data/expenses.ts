import { prepareSearch } from '@waypurse/domain/expenses/search';
import { useEffect } from 'react';

import { runInSlices } from '@/sync/scheduling';

import { useLedger } from './ledger';

/** About one frame, so that the ledger's change is painted first. */
const START_DELAY_MS = 16;

/** Indexes the whole history in the background, so that the first keystroke of a search is quick. */
export function useSearchPreparation(): void {
  const ledger = useLedger();
  useEffect(() => {
    const steps = prepareSearch(ledger);
    const timer = setTimeout(() => runInSlices(steps), START_DELAY_MS);
    return () => {
      clearTimeout(timer);
      steps.return();
    };
  }, [ledger]);
}
