import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/rows/RowGroup';

import { FileRow } from './FileRow';

export function FileList({ records }: { records: readonly FileRecord[] }): ReactNode {
  return (
    <RowGroup>
      {records.map((record) => (
        <FileRow key={record.row.id} record={record} />
      ))}
    </RowGroup>
  );
}
