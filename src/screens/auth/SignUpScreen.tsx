import { useNavigation } from '@react-navigation/native';
import {
  emailSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@waypurse/domain/api/credentials';
import { DEFAULT_CURRENCY_CODE, isCurrencyCode } from '@waypurse/domain/money/currency';
import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { useSession } from '@/auth/SessionProvider';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { PasswordField } from '@/components/fields/PasswordField';
import { useForm } from '@/components/forms/useForm';
import { useDevice } from '@/device/DeviceContext';

import { AuthLayout } from './parts/AuthLayout';
import { EmailField } from './parts/EmailField';

const signUpSchema = object({ email: emailSchema, password: newPasswordSchema });

function suggestCurrency(localeCurrency: string | null): string {
  return localeCurrency && isCurrencyCode(localeCurrency) ? localeCurrency : DEFAULT_CURRENCY_CODE;
}

export function SignUpScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const device = useDevice();
  const passwordRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: {
      email: '',
      password: '',
      currency: suggestCurrency(device.getLocaleCurrency()),
    },
    validationSchema: signUpSchema,
    onSubmit: (values) => session.signUp({ ...values, ...signUpSchema.cast(values) }),
  });

  return (
    <AuthLayout
      title="Start with a clean page"
      message="Your records are yours alone, and follow you to any phone."
      form={form}
      submitLabel="Sign up"
      alternative={{ label: 'I already have an account', onPress: navigation.goBack }}
    >
      <CurrencyField name="currency" label="Currency" />
      <EmailField onSubmitEditing={() => passwordRef.current?.focus()} />
      <PasswordField
        ref={passwordRef}
        name="password"
        label="Password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      />
    </AuthLayout>
  );
}
