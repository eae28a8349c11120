import type { SecretStorage } from '@/device/storage';

/** One user's lock on this phone. */
export interface StoredLock {
  isEnabled: boolean;
  /** Unsuccessful prompts since the last unlock. */
  failureCount: number;
}

function getSecretName(userId: string): string {
  return `lock.v1.${userId}`;
}

/** Resolves with null until the user has answered the lock offer. */
export async function readLock(secrets: SecretStorage, userId: string): Promise<StoredLock | null> {
  const secret = await secrets.getSecret(getSecretName(userId));
  return secret === null ? null : (JSON.parse(secret) as StoredLock);
}

export function writeLock(secrets: SecretStorage, userId: string, lock: StoredLock): Promise<void> {
  return secrets.setSecret(getSecretName(userId), JSON.stringify(lock));
}

export function removeLock(secrets: SecretStorage, userId: string): Promise<void> {
  return secrets.removeSecret(getSecretName(userId));
}
