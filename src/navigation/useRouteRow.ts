import { useFocusEffect, useNavigation } from '@react-navigation/native';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { useCallback, useState } from 'react';

import { useRow } from '@/data/ledger';

/** The row that a detail screen shows. The screen goes back if the row is deleted while it is open. */
export function useRouteRow<Table extends TableName>(
  table: Table,
  id: string,
): Row<Table> | undefined {
  const navigation = useNavigation();
  const row = useRow(table, id);
  const [initialRowId] = useState(row?.id);
  const isDeleted = row === undefined && initialRowId === id;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
  return row;
}
