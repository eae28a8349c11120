import type { Day } from '@waypurse/domain/calendar/day';
import { RENEWAL_WARNING_DAYS } from '@waypurse/domain/files/renewal';
import { DOCUMENT_KINDS } from '@waypurse/domain/records/tables/files';
import type { ReactNode } from 'react';

import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayField } from '@/components/fields/DayField';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { useFormContext } from '@/components/forms/FormContext';

import { DOCUMENT_KIND_APPEARANCES, type DocumentKind } from './documentKinds';

export interface DocumentValues {
  title: string | null;
  kind: DocumentKind;
  expiryDate: Day | null;
  hasReminder: boolean;
}

const KIND_OPTIONS = DOCUMENT_KINDS.map((value) => ({
  value,
  ...DOCUMENT_KIND_APPEARANCES[value],
}));

export function DocumentFields(): ReactNode {
  const { values, setValues } = useFormContext<DocumentValues>();

  function fillTitleFromKind(kind: DocumentKind): void {
    const isUntitled = [null, DOCUMENT_KIND_APPEARANCES[values.kind].label].includes(values.title);
    if (isUntitled)
      setValues({ title: kind === 'other' ? null : DOCUMENT_KIND_APPEARANCES[kind].label });
  }

  return (
    <>
      <ChoiceField
        name="kind"
        label="Kind"
        variant="wrappedChips"
        options={KIND_OPTIONS}
        onChange={fillTitleFromKind}
      />
      <TextField name="title" label="Title" placeholder="Such as Insurance certificate" />
      <DayField name="expiryDate" label="Expiry date" placeholder="Doesn’t expire" isOptional />
      {values.expiryDate !== null && (
        <SwitchField
          name="hasReminder"
          label="Remind me to renew"
          hint={`${RENEWAL_WARNING_DAYS} days before, and on the day`}
        />
      )}
    </>
  );
}
