import { type ReactNode, useState } from 'react';

import type { ScreenProps } from '@/navigation/params';

import { NewPasswordStep } from './parts/NewPasswordStep';
import { RequestCodeStep } from './parts/RequestCodeStep';

export function ResetPasswordScreen({ params }: ScreenProps<'ResetPassword'>): ReactNode {
  const [recipient, setRecipient] = useState<string | null>(null);
  return recipient === null ? (
    <RequestCodeStep initialEmail={params?.email ?? ''} onRequested={setRecipient} />
  ) : (
    <NewPasswordStep email={recipient} />
  );
}
