import type { TableName } from '@waypurse/domain/records/tableNames';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsPending } from '@/data/ledger';

import { Icon } from '../Icon';

/** Marks a row until the server has confirmed its last change. */
export function PendingIcon({ table, id }: { table: TableName; id: string }): ReactNode {
  const isPending = useIsPending(table, id);
  if (!isPending) return null;
  return (
    <View accessible role="img" aria-label="Waiting to sync">
      <Icon name="cloud-upload-outline" size="sm" color="warning" />
    </View>
  );
}
