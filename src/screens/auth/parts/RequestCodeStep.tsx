import { useNavigation } from '@react-navigation/native';
import { emailSchema } from '@waypurse/domain/api/credentials';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { useSession } from '@/auth/SessionProvider';
import { useForm } from '@/components/forms/useForm';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './EmailField';

const requestSchema = object({ email: emailSchema });

interface RequestCodeStepProps {
  initialEmail: string;
  onRequested(email: string): void;
}

export function RequestCodeStep({ initialEmail, onRequested }: RequestCodeStepProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const form = useForm({
    initialValues: { email: initialEmail },
    validationSchema: requestSchema,
    async onSubmit(values) {
      const { email } = requestSchema.cast(values);
      await session.requestResetCode(email);
      onRequested(email);
    },
  });

  return (
    <AuthLayout
      title="Reset your password"
      message="We’ll email you a code for choosing a new one."
      form={form}
      submitLabel="Send code"
      alternative={{ label: 'Back to sign in', onPress: navigation.goBack }}
    >
      <EmailField enterKeyHint="send" onSubmitEditing={form.submit} />
    </AuthLayout>
  );
}
