import { buildRenewalChanges, findRenewalReminder } from '@waypurse/domain/files/renewal';
import type { VehicleDocument } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useLedger } from '@/data/ledger';

import { DocumentFields } from './parts/DocumentFields';

/** Edits the details of an uploaded document. */
export function DocumentEditor(props: EditorProps<'vehicle-documents'>): ReactNode {
  const ledger = useLedger();
  const { sheetProps } = useRecordEditor('vehicle-documents', props, {
    noun: 'document',
    getName: ({ title }) => title,
    getExtraValues: (stored) => ({
      hasReminder: findRenewalReminder(ledger, stored as VehicleDocument) !== undefined,
    }),
    // `save` is validated first, so a blank field fails the action before its reminder is read.
    buildChanges: (save, values, current) => [
      save,
      ...buildRenewalChanges(current, values as VehicleDocument, values.hasReminder),
    ],
    isDeletable: false,
  });
  return (
    <FormSheet {...sheetProps}>
      <DocumentFields />
    </FormSheet>
  );
}
