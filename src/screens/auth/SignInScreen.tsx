import { useNavigation } from '@react-navigation/native';
import { currentPasswordSchema, emailSchema } from '@waypurse/domain/api/credentials';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import type { SignedOutReason } from '@/auth/Session';
import { useSession, useSessionState } from '@/auth/SessionProvider';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/feedback/Banner';
import { PasswordField } from '@/components/fields/PasswordField';
import { useForm } from '@/components/forms/useForm';
import { Inline } from '@/components/layout/Stack';

import { AuthLayout } from './parts/AuthLayout';
import { EmailField } from './parts/EmailField';

const signInSchema = object({ email: emailSchema, password: currentPasswordSchema });

const REASON_MESSAGES: Record<SignedOutReason, string> = {
  expired: 'Please sign in again. Everything you entered is still on this phone.',
  passwordRequired: 'Enter your password to unlock Waypurse.',
  accountDeleted: 'Your account and all its records have been deleted.',
};

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const state = useSessionState();
  const signedOut = state.status === 'signedOut' ? state : undefined;
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { email: signedOut?.email ?? '', password: '' },
    validationSchema: signInSchema,
    onSubmit: (values) => session.signIn(signInSchema.cast(values)),
  });
  const { email } = form.values;

  return (
    <AuthLayout
      title="Your money, and the life around it"
      message="Spending, budgets and plans in one private place. It works offline too."
      form={form}
      submitLabel="Sign in"
      alternative={{ label: 'Create an account', onPress: () => navigation.navigate('SignUp') }}
    >
      {signedOut?.reason && <Banner message={REASON_MESSAGES[signedOut.reason]} />}
      <EmailField onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        ref={passwordRef}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
      <Inline justify="flex-end">
        <Button
          variant="text"
          label="Reset password"
          onPress={() => navigation.navigate('ResetPassword', email ? { email } : undefined)}
        />
      </Inline>
    </AuthLayout>
  );
}
