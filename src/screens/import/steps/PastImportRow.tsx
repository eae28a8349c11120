import { getLocalDay } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import { countImportedRows } from '@waypurse/domain/imports/changes';
import type { StatementImport } from '@waypurse/domain/records/schema';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { joinFacts } from '@/components/joinFacts';
import { ListRow } from '@/components/rows/ListRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';
import { useLedger } from '@/data/ledger';

import { useUndoImport } from '../useUndoImport';

export function PastImportRow({ pastImport }: { pastImport: StatementImport }): ReactNode {
  const { id, fileName, accountName, createdAt } = pastImport;
  const today = useToday();
  const rowCount = countImportedRows(useLedger(), id);
  const { isUndoing, undoImport } = useUndoImport(id);
  return (
    <ListRow
      title={fileName}
      subtitle={joinFacts(
        formatCount(rowCount, 'row'),
        formatDay(getLocalDay(createdAt), today),
        accountName,
      )}
      marker={<PendingIcon table="imports" id={id} />}
      trailing={
        <Button
          variant="text"
          isCompact
          label="Undo"
          accessibleName={`Undo ${fileName}`}
          isBusy={isUndoing}
          onPress={undoImport}
        />
      }
    />
  );
}
