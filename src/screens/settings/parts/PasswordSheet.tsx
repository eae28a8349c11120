import {
  currentPasswordSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@waypurse/domain/api/credentials';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { showToast } from '@/components/feedback/toast';
import { PasswordField } from '@/components/fields/PasswordField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useUserActions } from '@/data/user';

const passwordChangeSchema = object({
  password: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export function PasswordSheet(): ReactNode {
  const { changePassword } = useUserActions();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { password: '', newPassword: '' },
    validationSchema: passwordChangeSchema,
    async onSubmit({ password, newPassword }) {
      await changePassword(password, newPassword);
      showToast({ title: 'Password changed' });
    },
  });
  return (
    <FormSheet
      title="Change password"
      subtitle="Your other phones will need to sign in again."
      form={form}
    >
      <PasswordField
        name="password"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => newPasswordRef.current?.focus()}
      />
      <PasswordField
        ref={newPasswordRef}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      />
    </FormSheet>
  );
}
