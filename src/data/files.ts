import { getOrInsert } from '@waypurse/domain/collections/maps';
import {
  type AttachmentParent,
  type FileRecord,
  type FileTable,
} from '@waypurse/domain/files/fileRecord';
import { listParentFiles } from '@waypurse/domain/files/queries';
import { useStore } from 'zustand';

import { useDevice } from '@/device/DeviceContext';
import { type Transfer, Uploader } from '@/files/Uploader';
import { type Upload, UPLOADS } from '@/files/UploadQueue';
import type { Account } from '@/sync/account';

import { useAccount } from './AccountProvider';
import { useTableLedger } from './LedgerProvider';
import { useLocalValue } from './localValues';

export type UploadState = Transfer | { status: 'waiting' };

const uploadersByAccount = new WeakMap<Account, Uploader>();

export function useUploader(): Uploader {
  const account = useAccount();
  const { files } = useDevice();
  return getOrInsert(uploadersByAccount, account, () => new Uploader(account, files));
}

/** The files that the server has not confirmed. */
export function useUploads(): readonly Upload[] {
  const [uploads] = useLocalValue(UPLOADS);
  return uploads;
}

/** Null once the server has confirmed the file. */
export function useUploadState(id: string): UploadState | null {
  const upload = useUploads().find(({ row }) => row.id === id);
  const transfer = useStore(useUploader().transfers, (transfers) => transfers[id]);
  if (!upload) return null;
  if (upload.rejection !== undefined) return { status: 'failed', message: upload.rejection };
  return transfer ?? { status: 'waiting' };
}

/** The uploaded and queued files of the record that `parent` links to. */
export function useParentFiles(table: FileTable, parent: object): FileRecord[] {
  return listParentFiles(useTableLedger(table), useUploads(), table, parent);
}

export function useAttachments(parent: AttachmentParent): FileRecord[] {
  return useParentFiles('attachments', parent);
}
