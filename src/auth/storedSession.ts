import type { Tokens } from '@waypurse/domain/api/contract';

import type { StorageDevice } from '@/sync/account';

const SESSION_SECRET_NAME = 'session.v1';
const INSTALLED_KEY = 'installed';

export interface StoredSession {
  userId: string;
  email: string;
  tokens: Tokens;
  /** The user's data stays on the phone, and opens only after they sign in again. */
  isSuspended?: boolean;
}

export async function readSession({
  storage,
  secrets,
}: StorageDevice): Promise<StoredSession | null> {
  const [secret, [installed]] = await Promise.all([
    secrets.getSecret(SESSION_SECRET_NAME),
    storage.multiGet([INSTALLED_KEY]),
  ]);
  if (secret === null) return null;
  if (installed?.[1]) return JSON.parse(secret) as StoredSession;
  // iOS keeps the keychain after an uninstall, and a new installation must start signed out.
  await secrets.removeSecret(SESSION_SECRET_NAME);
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
