/** The files that one user has on this phone: those waiting for upload, and those already opened. */
import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { getFileExtension } from '@waypurse/domain/files/fileTypes';

import type { Files, FileStorage } from '@/device/files';
import type { Account } from '@/sync/account';

import { downloadFile } from './fileApi';

type FileIdentity = Pick<FileRecord['row'], 'id' | 'mimeType'>;

function getUserDirectory(userId: string): string {
  return `files/${userId}`;
}

export function getLocalPath(userId: string, { id, mimeType }: FileIdentity): string {
  return `${getUserDirectory(userId)}/${id}.${getFileExtension(mimeType)}`;
}

/** Returns the path of the file's local copy, downloading it first if there is none. */
export async function ensureLocalCopy(
  storage: FileStorage,
  { userId, send }: Account,
  record: FileRecord,
  signal?: AbortSignal,
): Promise<string> {
  const path = getLocalPath(userId, record.row);
  if (!(await storage.hasFile(path))) {
    await storage.writeFile(path, await downloadFile(send, record, signal));
  }
  return path;
}

/** Reads the local copy, or downloads the file without keeping one. */
export async function readFileContent(
  storage: FileStorage,
  { userId, send }: Account,
  record: FileRecord,
): Promise<Uint8Array> {
  const path = getLocalPath(userId, record.row);
  return (await storage.hasFile(path)) ? storage.readFile(path) : downloadFile(send, record);
}

export async function removeCopiesExcept(
  storage: FileStorage,
  userId: string,
  retainedFiles: readonly FileIdentity[],
): Promise<void> {
  const retainedPaths = new Set(retainedFiles.map((file) => getLocalPath(userId, file)));
  for (const path of await storage.listFiles(getUserDirectory(userId))) {
    if (!retainedPaths.has(path)) await storage.removeFile(path);
  }
}

export async function wipeUserFiles(files: Files, userId: string): Promise<void> {
  await removeCopiesExcept(files, userId, []);
  await files.clearTemporaryFiles();
}
