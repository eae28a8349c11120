import { parsePurchaseAction } from '@waypurse/domain/expenses/purchaseAction';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import type { Action } from '@waypurse/domain/writes/write';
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

/** The editor in which a refused row of each table is fixed. An expense's takes more than a row. */
const EDITORS: { [Table in TableName]?: ComponentType<EditorProps<Table>> } = {
  attachments: AttachmentEditor,
  budgets: BudgetEditor,
  categories: CategoryEditor,
  contributions: ContributionEditor,
  events: EventEditor,
  incomes: IncomeEditor,
  'mileage-logs': ReadingEditor,
  reminders: ReminderEditor,
  'savings-goals': GoalEditor,
  'timeline-entries': TimelineEntryEditor,
  'vehicle-documents': DocumentEditor,
  vehicles: VehicleEditor,
};

/** Opens an editor that is filled in with a refused action. */
type EditorOpener = (onSaved: () => void) => void;

function createRowOpener<Table extends TableName>(
  table: Table,
  initial: Partial<Row<Table>>,
): EditorOpener | null {
  const Editor: ComponentType<EditorProps<Table>> | undefined = EDITORS[table];
  return Editor ? (onSaved) => openSheet(Editor, { initial, onSaved }) : null;
}

/** Null if no editor can hold all that `action` saves. */
export function createEditorOpener(action: Action): EditorOpener | null {
  const purchase = parsePurchaseAction(action);
  if (purchase) {
    const { main: initial, parts: initialParts, reading: initialReading } = purchase;
    return (onSaved) =>
      openSheet(ExpenseEditor, { initial, initialParts, initialReading, onSaved });
  }
  const [first] = action;
  const last = action.findLast(({ table }) => table === first?.table);
  if (!last || last.op === 'delete') return null;
  const hasOneId = action.every(({ row }) => row.id === last.row.id);
  return hasOneId ? createRowOpener(last.table, last.row) : null;
}
