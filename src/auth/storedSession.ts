import type { Tokens } from '@waypurse/domain/api/contract';

import { type StorageDevice, wipeAccountStorage } from '@/sync/account';

import { removeLock } from './storedLock';

const SESSION_SECRET_NAME = 'session.v1';
const INSTALLED_KEY = 'installed';

export interface StoredSession {
  userId: string;
  email: string;
  tokens: Tokens;
  /** The user's data stays on the phone, and opens only after they sign in again. */
  isSuspended?: boolean;
}

export async function readSession(device: StorageDevice): Promise<StoredSession | null> {
  const [secret, [installed]] = await Promise.all([
    device.secrets.getSecret(SESSION_SECRET_NAME),
    device.storage.multiGet([INSTALLED_KEY]),
  ]);
  if (secret === null) return null;
  const session = JSON.parse(secret) as StoredSession;
  if (installed?.[1]) return session;

  // iOS keeps the keychain after an uninstall, and a new installation must start with no secrets.
  await wipeAccountStorage(device, session.userId);
  await removeLock(device.secrets, session.userId);
  await removeSession(device);
  return null;
}

export async function writeNewSession(
  device: StorageDevice,
  session: StoredSession,
): Promise<void> {
  await device.storage.setItem(INSTALLED_KEY, 'true');
  await updateSession(device, session);
}

export function updateSession({ secrets }: StorageDevice, session: StoredSession): Promise<void> {
  return secrets.setSecret(SESSION_SECRET_NAME, JSON.stringify(session));
}

export function removeSession({ secrets }: StorageDevice): Promise<void> {
  return secrets.removeSecret(SESSION_SECRET_NAME);
}
