import { useNavigation } from '@react-navigation/native';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  resetCodeSchema,
} from '@waypurse/domain/api/credentials';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { useSession } from '@/auth/SessionProvider';
import { Button } from '@/components/controls/Button';
import { reportOutcome } from '@/components/feedback/failure';
import { PasswordField } from '@/components/fields/PasswordField';
import { TypedField } from '@/components/fields/TypedField';
import { verbatimCodec } from '@/components/forms/codecs';
import { useForm } from '@/components/forms/useForm';
import { Inline } from '@/components/layout/Stack';

import { AuthLayout } from './AuthLayout';

const resetSchema = object({ code: resetCodeSchema, password: newPasswordSchema });

export function NewPasswordStep({ email }: { email: string }): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const form = useForm({
    initialValues: { code: '', password: '' },
    validationSchema: resetSchema,
    onSubmit: (values) => session.resetPassword({ email, ...resetSchema.cast(values) }),
  });

  return (
    <AuthLayout
      title="Check your email"
      message={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      form={form}
      submitLabel="Set password"
      alternative={{ label: 'Back to sign in', onPress: navigation.goBack }}
    >
      <TypedField
        name="code"
        label="Code"
        codec={verbatimCodec}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        name="password"
        label="New password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      />
      <Inline justify="flex-end">
        <Button
          variant="text"
          label="Send it again"
          onPress={() =>
            reportOutcome(session.requestResetCode(email), { title: 'New code requested' })
          }
        />
      </Inline>
    </AuthLayout>
  );
}
