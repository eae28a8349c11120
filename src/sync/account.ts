import type { QueryClient } from '@tanstack/react-query';
import { getLocalDay } from '@waypurse/domain/calendar/day';

import { createSyncApi } from '@/api/httpBackend';
import type { Transport } from '@/api/transport';
import type { Device } from '@/device/device';

import { EncryptedStorage, removeUserValues } from './EncryptedStorage';
import { LedgerCache } from './LedgerCache';
import { LedgerStore } from './LedgerStore';
import { LedgerWriter } from './LedgerWriter';
import { LocalValues } from './LocalValues';
import { createQueryClient } from './queries';
import { waitForPaint } from './scheduling';
import { Synchronizer } from './Synchronizer';
import { WriteQueue } from './WriteQueue';

export type StorageDevice = Pick<Device, 'storage' | 'secrets' | 'cryptography'>;

/** Everything that belongs to the signed-in user on this phone. */
export interface Account {
  userId: string;
  /** Sends as this user. */
  send: Transport;
  queryClient: QueryClient;
  store: LedgerStore;
  writer: LedgerWriter;
  synchronizer: Synchronizer;
  localValues: LocalValues;
  /** Stops syncing and writing. What is on disk stays. */
  close(): void;
}

export interface AccountOptions {
  device: StorageDevice;
  userId: string;
  send: Transport;
  getTime(): number;
}

function getKeySecretName(userId: string): string {
  return `storage-key.${userId}`;
}

async function getOrCreateKey(
  { secrets, cryptography }: StorageDevice,
  userId: string,
): Promise<string> {
  const storedKey = await secrets.getSecret(getKeySecretName(userId));
  if (storedKey) return storedKey;
  const key = await cryptography.generateKey();
  await secrets.setSecret(getKeySecretName(userId), key);
  return key;
}

/** Opens what this phone holds for the user. It makes no network call. */
export async function openAccount({
  device,
  userId,
  send,
  getTime,
}: AccountOptions): Promise<Account> {
  const createId = (): string => device.cryptography.createId();
  const cipher = await device.cryptography.createCipher(await getOrCreateKey(device, userId));
  const storage = await EncryptedStorage.open({
    storage: device.storage,
    cipher,
    userId,
    createId,
  });

  const queryClient = createQueryClient();
  const store = new LedgerStore(
    queryClient,
    new LedgerCache(storage, createId),
    new WriteQueue(storage),
  );
  const synchronizer = new Synchronizer(queryClient, store, createSyncApi(send));
  const writer = new LedgerWriter({
    store,
    createId,
    getTime,
    onCommitted: () => void waitForPaint().then(synchronizer.requestSync),
  });
  const localValues = new LocalValues(storage);
  await Promise.all([store.loadRecent(getLocalDay(getTime())), localValues.loadValues()]);

  function close(): void {
    synchronizer.stop();
    storage.close();
  }
  return { userId, send, queryClient, store, writer, synchronizer, localValues, close };
}

/** Removes the user's cache, queue, local values and key. Close the account first. */
export async function wipeAccountStorage(device: StorageDevice, userId: string): Promise<void> {
  await removeUserValues(device.storage, userId);
  await device.secrets.removeSecret(getKeySecretName(userId));
}
