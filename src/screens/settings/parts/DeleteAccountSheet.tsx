import { currentPasswordSchema } from '@waypurse/domain/api/credentials';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { object } from 'yup';

import { useSession } from '@/auth/SessionProvider';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { PasswordField } from '@/components/fields/PasswordField';
import { FormContext } from '@/components/forms/FormContext';
import { useForm } from '@/components/forms/useForm';
import { Sheet } from '@/components/overlays/Sheet';

const deletionSchema = object({ password: currentPasswordSchema });

export function DeleteAccountSheet(): ReactNode {
  const session = useSession();
  const form = useForm({
    initialValues: { password: '' },
    validationSchema: deletionSchema,
    onSubmit: ({ password }) => session.deleteAccount(password),
  });
  return (
    <FormContext value={form}>
      <Sheet
        title="Delete your account?"
        footer={
          <>
            {form.failure !== null && <Banner tone="negative" message={form.failure} />}
            <Button
              variant="confirmDestructive"
              label="Delete everything"
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          </>
        }
      >
        <Banner
          tone="warning"
          title="This can’t be undone"
          message="Every record and file is erased, from the server and from your phones. To keep a copy, use Export and backup first."
        />
        {/* The return key only hides the keyboard, so that deleting takes a deliberate press. */}
        <PasswordField
          name="password"
          label="Password"
          autoComplete="current-password"
          enterKeyHint="done"
          onSubmitEditing={() => Keyboard.dismiss()}
        />
      </Sheet>
    </FormContext>
  );
}
