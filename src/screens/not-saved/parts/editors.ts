import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import type { ComponentType } from 'react';

import type { EditorProps } from '@/components/forms/useRecordEditor';
import { openSheet } from '@/components/overlays/overlayStore';
import { BudgetEditor } from '@/screens/budgets/BudgetEditor';
import { CategoryEditor } from '@/screens/categories/CategoryEditor';
import { AttachmentEditor } from '@/screens/documents/AttachmentEditor';
import { DocumentEditor } from '@/screens/documents/DocumentEditor';
import { EventEditor } from '@/screens/events/EventEditor';
import { ExpenseEditor } from '@/screens/expenses/ExpenseEditor';
import { ContributionEditor } from '@/screens/goals/ContributionEditor';
import { GoalEditor } from '@/screens/goals/GoalEditor';
import { IncomeEditor } from '@/screens/incomes/IncomeEditor';
import { ReminderEditor } from '@/screens/reminders/ReminderEditor';
import { TimelineEntryEditor } from '@/screens/timeline/TimelineEntryEditor';
import { ReadingEditor } from '@/screens/vehicles/ReadingEditor';
import { VehicleEditor } from '@/screens/vehicles/VehicleEditor';

/** The editor in which a refused row of each table is fixed. */
const EDITORS: { [Table in TableName]?: ComponentType<EditorProps<Table>> } = {
  attachments: AttachmentEditor,
  budgets: BudgetEditor,
  categories: CategoryEditor,
  contributions: ContributionEditor,
  events: EventEditor,
  expenses: ExpenseEditor,
  incomes: IncomeEditor,
  'mileage-logs': ReadingEditor,
  reminders: ReminderEditor,
  'savings-goals': GoalEditor,
  'timeline-entries': TimelineEntryEditor,
  'vehicle-documents': DocumentEditor,
  vehicles: VehicleEditor,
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
