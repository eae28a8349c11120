import { readBackup } from '@waypurse/domain/backup/readBackup';
import { writeBackup } from '@waypurse/domain/backup/writeBackup';
import { listAllFiles } from '@waypurse/domain/files/queries';

import { createPdf } from '../server/sampleRows';

const ignoreProgress = async () => {};

/** The backup of `ledger`. By default, each of its files is a PDF of the size that its row states. */
export async function createBackupZip(
  ledger,
  readFile = async ({ row }) => createPdf(row.sizeBytes),
) {
  const source = {
    ledger,
    readFile,
    files: listAllFiles(ledger, []),
    createdAt: '2027-01-08T12:00:00.000Z',
  };
  const chunks = [];
  for await (const chunk of writeBackup(source, ignoreProgress)) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export function readBackupZip(zip) {
  return readBackup(new Uint8Array(zip), '2027-01-08', ignoreProgress);
}
