import { diffRoles } from '@waypurse/domain/imports/draft';
import type { Layout, Statement } from '@waypurse/domain/statements/statement';
import {
  COLUMN_ROLES,
  type ColumnRole,
  findRole,
  listSampleCells,
} from '@waypurse/domain/statements/table';
import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/controls/Button';
import type { Option } from '@/components/controls/option';
import { joinFacts } from '@/components/joinFacts';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/SheetContext';
import { ListRow } from '@/components/rows/ListRow';
import { RowGroup } from '@/components/rows/RowGroup';
import { Text } from '@/components/Text';

import { ROLE_LABELS } from '../labels';

const IGNORED_LABEL = 'Ignored';
const ROLE_OPTIONS: Option<ColumnRole | null>[] = [
  { value: null, label: IGNORED_LABEL },
  ...COLUMN_ROLES.map((role) => ({ value: role, label: ROLE_LABELS[role] })),
];

interface ColumnsSheetProps {
  statement: Statement;
  onChange(layout: Pick<Layout, 'roles'>): void;
}

export function ColumnsSheet({
  statement: { table, columns },
  onChange,
}: ColumnsSheetProps): ReactNode {
  const { close } = useSheet();
  const initialRoles = Array.from({ length: table.columnCount }, (_, index) =>
    findRole(columns, index),
  );
  const [roles, setRoles] = useState(initialRoles);
  const getName = (index: number): string => table.header[index] || `Column ${index + 1}`;

  /** A role belongs to one column, so the column that had it becomes ignored. */
  function assignRole(index: number, role: ColumnRole | null): void {
    const nextRoles = roles.map((other) => (other === role ? null : other));
    nextRoles[index] = role;
    setRoles(nextRoles);
  }

  function applyRoles(): void {
    close();
    onChange({ roles: diffRoles(table, roles) });
  }

  return (
    <Sheet
      title="Columns"
      subtitle="Tap a column to change what it holds."
      hasUnsavedInput={roles.some((role, index) => role !== initialRoles[index])}
      footer={<Button label="Use these columns" onPress={applyRoles} />}
    >
      <RowGroup>
        {roles.map((role, index) => (
          <ListRow
            key={index}
            title={getName(index)}
            subtitle={joinFacts(...listSampleCells(table, index)) || 'Empty'}
            trailing={
              role ? (
                <Badge label={ROLE_LABELS[role]} />
              ) : (
                <Text variant="caption">{IGNORED_LABEL}</Text>
              )
            }
            hasChevron
            onPress={() =>
              openOptionSheet({
                title: getName(index),
                options: ROLE_OPTIONS,
                value: role,
                onSelect: (selected) => assignRole(index, selected),
              })
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
