import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { type ReactNode, useEffect, useState } from 'react';

import { useRow } from '@/data/ledger';

import { EmptyState } from '../feedback/EmptyState';
import { PanelScreen } from './PanelScreen';

interface RecordScreenProps<Table extends TableName> {
  table: Table;
  id: string;
  /** What the user calls one record, in lower case. */
  noun: string;
  children(row: Row<Table>): ReactNode;
}

/** The screen of one record. It closes when the record is deleted, and explains a stale link. */
export function RecordScreen<Table extends TableName>({
  table,
  id,
  noun,
  children,
}: RecordScreenProps<Table>): ReactNode {
  const { goBack } = useNavigation();
  const isFocused = useIsFocused();
  const row = useRow(table, id);
  const [initialRowId] = useState(row?.id);
  const isDeleted = row === undefined && initialRowId === id;

  useEffect(() => {
    if (isDeleted && isFocused) goBack();
  }, [isDeleted, isFocused, goBack]);

  if (row) return children(row);
  if (isDeleted) return null;
  return (
    <PanelScreen title="Not found">
      <EmptyState
        icon="magnify"
        title={`This ${noun} isn’t here`}
        message="It may have been deleted, or it hasn’t reached this phone yet."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </PanelScreen>
  );
}
