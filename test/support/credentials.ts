import { randomUUID } from 'node:crypto';

import type { Credentials } from '@/api/backend';

export function generateCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 8)}@account.invalid`, password: randomUUID() };
}
