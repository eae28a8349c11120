import { buildUndoChanges, countImportedRows } from '@waypurse/domain/imports/changes';
import { formatCount } from '@waypurse/domain/text/text';
import { useState } from 'react';

import { reportOutcome } from '@/components/feedback/failure';
import { requestConfirmation } from '@/components/overlays/confirm';
import { useCommitJob, useLedger } from '@/data/ledger';

interface ImportUndo {
  isUndoing: boolean;
  /** Asks first. Resolves with whether the import was undone. */
  undoImport(): Promise<boolean>;
}

export function useUndoImport(importId: string): ImportUndo {
  const ledger = useLedger();
  const commitJob = useCommitJob();
  const [isUndoing, setIsUndoing] = useState(false);

  async function undoImport(): Promise<boolean> {
    const rowCount = countImportedRows(ledger, importId);
    const isConfirmed = await requestConfirmation({
      title: 'Undo this import?',
      message: `The ${formatCount(rowCount, 'row')} that it added will be deleted, with any changes that you made since. You can import the file again.`,
      confirmLabel: 'Delete rows',
    });
    if (!isConfirmed) return false;
    setIsUndoing(true);
    const isUndone = await reportOutcome(
      commitJob('Undo an import', (ledger) => buildUndoChanges(ledger, importId)),
      { title: 'Import undone' },
    );
    setIsUndoing(false);
    return isUndone;
  }

  return { isUndoing, undoImport };
}
