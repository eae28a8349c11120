import { findRow, type Ledger } from '@waypurse/domain/ledger/ledger';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { type Change, deleteRow, type RowValues, upsertRow } from '@waypurse/domain/writes/changes';
import { useState } from 'react';

import { useCommit, useLedger } from '@/data/ledger';
import { useFixedMinorDigits } from '@/data/sync';
import { useDevice } from '@/device/DeviceContext';

import { reportOutcome } from '../feedback/failure';
import { showToast } from '../feedback/toast';
import { joinFacts } from '../joinFacts';
import { requestConfirmation } from '../overlays/confirm';
import { useSheet } from '../overlays/SheetContext';
import type { Form } from './FormContext';
import { createRowDraft, pickChangedValues, type RowDraft } from './rowDraft';
import { useForm } from './useForm';

/** The props of every editor. It edits if `initial.id` is a live row, and adds otherwise. */
export interface EditorProps<Table extends TableName> {
  initial?: Partial<Row<Table>>;
  onSaved?(id: string): void;
}

interface RecordEditorOptions<Table extends TableName, Extra> {
  /** What the user calls one record, in lower case. */
  noun: string;
  /** Names this record in the toast, the delete dialog and the "Not saved" list. */
  getName(row: RowDraft<Table>): string | null;
  /** The values of a new record, beyond the table's defaults. */
  defaults?: Partial<RowDraft<Table>>;
  /** Initial values of form fields that the row lacks, such as the day and time of an instant. */
  getExtraValues?(row: RowDraft<Table>): Extra;
  /** Row fields that derive from the form's values. For a new record, they may include `id`. */
  toRow?(values: RowDraft<Table> & NoInfer<Extra>): Partial<RowDraft<Table>>;
  /** Adds changes to the action, or throws a `RecordError` for a rule that needs the ledger. */
  buildChanges?(save: Change, values: RowDraft<Table> & NoInfer<Extra>, ledger: Ledger): Change[];
  isDeletable?: boolean;
  /** Says what else a delete changes. */
  describeDeletion?(ledger: Ledger, id: string): string;
  /** Replaces the plain delete of the row. */
  buildDeletion?(ledger: Ledger, id: string): Change[];
}

export interface RecordEditor<Values extends object> {
  form: Form<Values>;
  /** The record's id, which a new record has before it is saved. */
  id: string;
  isEditing: boolean;
  /** Spread these onto a `FormSheet`. */
  sheetProps: { form: Form<Values>; title: string; onDelete?(): void };
}

/** A form whose values are a row of `table`. Saving commits the row, which validates it. */
export function useRecordEditor<Table extends TableName, Extra extends object = object>(
  table: Table,
  { initial, onSaved }: EditorProps<NoInfer<Table>>,
  options: RecordEditorOptions<NoInfer<Table>, Extra>,
): RecordEditor<RowDraft<Table> & Extra> {
  const { noun, getName, isDeletable = true } = options;
  const capitalizedNoun = noun.charAt(0).toUpperCase() + noun.slice(1);
  const ledger = useLedger();
  const commit = useCommit();
  useFixedMinorDigits();
  const { cryptography } = useDevice();
  const { close } = useSheet();
  const [id] = useState(() => initial?.id ?? cryptography.createId());
  const [original] = useState(() => findRow(ledger, table, id));
  const draft = createRowDraft(table, [original ?? options.defaults, initial]);

  const form = useForm({
    initialValues: { ...draft, ...(options.getExtraValues?.(draft) as Extra) },
    async onSubmit(values) {
      const row = { ...values, id, ...options.toRow?.(values) };
      const savedId = original?.id ?? row.id ?? id;
      const name = getName(row);
      await commit(joinFacts(capitalizedNoun, name), (current) => {
        // Only edited fields are written, so a change that synced meanwhile is kept.
        const isLive = original !== undefined && findRow(current, table, id) !== undefined;
        const rowValues = isLive ? pickChangedValues(row, original) : row;
        const save = upsertRow(table, savedId, rowValues as RowValues<Table>);
        return options.buildChanges?.(save, values, current) ?? [save];
      });
      showToast({ title: `${capitalizedNoun} saved`, detail: name ?? undefined });
      onSaved?.(savedId);
    },
  });

  async function deleteRecord(row: Row<Table>): Promise<void> {
    const name = getName(row);
    const consequence = options.describeDeletion?.(ledger, id) ?? 'This can’t be undone.';
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can',
      title: `Delete this ${noun}?`,
      message: name ? `“${name}” will be deleted. ${consequence}` : consequence,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    const deletion = commit(
      joinFacts(`Delete ${noun}`, name),
      (current) => options.buildDeletion?.(current, id) ?? [deleteRow(table, id)],
    );
    if (await reportOutcome(deletion, { title: `${capitalizedNoun} deleted` })) close();
  }

  return {
    form,
    id,
    isEditing: original !== undefined,
    sheetProps: {
      form,
      title: `${original ? 'Edit' : 'New'} ${noun}`,
      onDelete: original && isDeletable ? () => deleteRecord(original) : undefined,
    },
  };
}
