import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useUser } from '@/data/ledger';
import { useUserActions } from '@/data/user';

export function NameSheet(): ReactNode {
  const { displayName } = useUser();
  const { updateUser } = useUserActions();
  const form = useForm({
    initialValues: { displayName },
    onSubmit: (values) => updateUser('Your name', values),
  });
  return (
    <FormSheet title="Your name" form={form}>
      <TextField
        name="displayName"
        label="Name"
        hint="Your daily briefing greets you by it"
        autoComplete="given-name"
        autoCapitalize="words"
      />
    </FormSheet>
  );
}
