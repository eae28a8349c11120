import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import type { ComponentType } from 'react';

import type { EditorProps } from '@/components/forms/useRecordEditor';
import { openSheet } from '@/components/overlays/overlayStore';
import { BudgetEditor } from '@/screens/budgets/BudgetEditor';
import { CategoryEditor } from '@/screens/categories/CategoryEditor';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';

/** The editor in which a refused row of each table is fixed. */
const EDITORS: { [Table in TableName]?: ComponentType<EditorProps<Table>> } = {
  budgets: BudgetEditor,
  categories: CategoryEditor,
  expenses: ExpenseEditor,
};

export function hasEditor(table: TableName): boolean {
  return table in EDITORS;
}

export function openEditor<Table extends TableName>(
  table: Table,
  initial: Partial<Row<Table>>,
  onSaved: () => void,
): void {
  const Editor: ComponentType<EditorProps<Table>> | undefined = EDITORS[table];
  if (Editor) openSheet(Editor, { initial, onSaved });
}
