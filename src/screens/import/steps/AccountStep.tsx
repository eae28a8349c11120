import type { ImportChoices, StatementFile } from '@waypurse/domain/imports/draft';
import { listImports, suggestAccountName } from '@waypurse/domain/imports/savedLayout';
import * as field from '@waypurse/domain/records/fields';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { TextField } from '@/components/fields/TextField';
import { FormContext } from '@/components/forms/FormContext';
import { useForm } from '@/components/forms/useForm';
import { useLedger } from '@/data/ledger';

import type { ImportFlow } from '../useImportFlow';
import { StepScreen } from './StepScreen';

const COMMON_NAMES = ['Current account', 'Credit card', 'Savings'];
const accountSchema = object({ accountName: field.name });

interface AccountStepProps {
  flow: ImportFlow;
  file: StatementFile;
  /** Set when the user has come back from the review. */
  choices?: ImportChoices;
}

export function AccountStep({ flow, file, choices }: AccountStepProps): ReactNode {
  const ledger = useLedger();
  const names = new Set([
    ...listImports(ledger).map(({ accountName }) => accountName),
    ...COMMON_NAMES,
  ]);
  const form = useForm({
    initialValues: { accountName: choices?.accountName ?? suggestAccountName(ledger, file.table) },
    validationSchema: accountSchema,
    async onSubmit(values) {
      const accountName = field.name.validateSync(values.accountName);
      // Another account has its own saved layout, so the earlier answers do not carry over.
      flow.applyChoices(file, accountName === choices?.accountName ? choices : { accountName });
    },
  });

  return (
    <StepScreen
      flow={flow}
      fileName={file.name}
      question="Which account is this from?"
      explanation="Use the same name each time, and no row is added twice. Give each card its own name."
    >
      <FormContext value={form}>
        <TextField
          name="accountName"
          label="Account name"
          enterKeyHint="next"
          onSubmitEditing={form.submit}
        />
      </FormContext>
      <ChipGroup
        wrap
        label="Suggested names"
        options={[...names].map((name) => ({ value: name, label: name }))}
        value={form.values.accountName}
        onChange={(accountName) => form.setValues({ accountName })}
      />
      <Button label="Continue" onPress={form.submit} />
    </StepScreen>
  );
}
