import { OMISSION_LABELS, type OmissionReason } from '@waypurse/domain/imports/plan';
import { isUnreadable } from '@waypurse/domain/statements/reasons';
import type { SkippedRecord } from '@waypurse/domain/statements/statement';
import { type ColumnIndexes, getCell } from '@waypurse/domain/statements/table';
import type { ReactNode } from 'react';

import { joinFacts } from '@/components/joinFacts';
import { CardRow } from '@/components/rows/CardRow';

const MAX_PREVIEW_LENGTH = 200;
const SUMMARY_ROLES = [
  'date',
  'payee',
  'description',
  'amount',
  'debit',
  'credit',
  'currency',
] as const;

interface OmittedRowProps {
  omission: SkippedRecord<OmissionReason>;
  columns: ColumnIndexes;
}

export function OmittedRow({ omission, columns }: OmittedRowProps): ReactNode {
  const { record, reason } = omission;
  const fitsColumns = reason !== 'heading' && reason !== 'balance' && !isUnreadable(omission);
  const cells = fitsColumns
    ? SUMMARY_ROLES.map((role) => getCell(record, columns[role]))
    : record.cells;
  return (
    <CardRow
      title={OMISSION_LABELS[reason]}
      subtitle={joinFacts(`Row ${record.rowNumber}`, ...cells).slice(0, MAX_PREVIEW_LENGTH)}
      isMultiline
    />
  );
}
