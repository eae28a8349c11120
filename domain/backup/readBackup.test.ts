import { randomBytes } from 'node:crypto';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupZip, readBackupZip } from '../../test/support/backup';
import { buildLedger, buildRow } from '../../test/support/ledger';
import { BackupError } from './BackupError';
import { BACKUP_VERSION, MANIFEST_ENTRY_NAME, MAX_RECORD_BYTES } from './format';

const EXPENSES_ENTRY_NAME = 'records/expenses/1.json';
// In a zip's central directory, an entry's uncompressed size lies this far before its name.
const SIZE_FIELD_DISTANCE = 22;

const expense = buildRow('expenses', { amountMinor: 4250 });
const ledger = buildLedger({
  expenses: [expense],
  attachments: [{ expenseId: expense.id, sizeBytes: 200 }],
});

let zip;
beforeEach(async () => {
  zip = await createBackupZip(ledger);
});

async function getErrorCode(content) {
  return (await readBackupZip(content).catch((error) => error)).code;
}

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a CSV', Buffer.from('Date,Amount\n2026-01-01,-4.35\n')],
  ['another zip', zipSync({ 'notes.txt': strToU8('Notes') })],
])('%s is not a backup', async (_name, content) => {
  expect(await getErrorCode(content)).toBe('not_a_backup');
});

test('a newer version is refused', async () => {
  const manifest = strToU8(JSON.stringify({ version: BACKUP_VERSION + 1 }));
  expect(await getErrorCode(zipSync({ [MANIFEST_ENTRY_NAME]: manifest }))).toBe('newer_version');
});

test('records past the size limit are refused before extraction', async () => {
  // fflate rejects a declared size that the compressed size could not produce.
  const oversized = Buffer.from(
    zipSync({ ...unzipSync(zip), [EXPENSES_ENTRY_NAME]: randomBytes(200_000) }),
  );
  const sizeOffset = oversized.lastIndexOf(EXPENSES_ENTRY_NAME) - SIZE_FIELD_DISTANCE;
  oversized.writeUInt32LE(MAX_RECORD_BYTES, sizeOffset);
  expect(await getErrorCode(oversized)).toBe('too_large');
});

describe('a backup is damaged', () => {
  test('if it is truncated', async () => {
    expect(await getErrorCode(zip.subarray(0, -100))).toBe('damaged');
  });

  test('if an entry is missing', async () => {
    const entries = unzipSync(zip, { filter: ({ name }) => name !== EXPENSES_ENTRY_NAME });
    expect(await getErrorCode(zipSync(entries))).toBe('damaged');
  });

  test('if an amount has changed', async () => {
    const edited = strToU8(JSON.stringify([{ ...expense, amountMinor: 4251 }]));
    expect(await getErrorCode(zipSync({ ...unzipSync(zip), [EXPENSES_ENTRY_NAME]: edited }))).toBe(
      'damaged',
    );
  });

  test('if a row is invalid', async () => {
    const invalid = buildLedger({ expenses: [{ date: '2026-02-30' }] });
    expect(await getErrorCode(await createBackupZip(invalid))).toBe('damaged');
  });

  test('if a row has no parent', async () => {
    const orphaned = buildLedger({ 'mileage-logs': [{ vehicleId: expense.id }] });
    expect(await getErrorCode(await createBackupZip(orphaned))).toBe('damaged');
  });

  test('if a file is not of its stated type', async () => {
    const readHtml = async () => Buffer.alloc(200, '<html>');
    expect(await getErrorCode(await createBackupZip(ledger, readHtml))).toBe('damaged');
  });
});

test('a backup that was extracted and zipped again is accepted', async () => {
  const { rows } = await readBackupZip(zipSync({ 'My backup': unzipSync(zip) }));
  expect(rows.expenses).toEqual([expense]);
});

test('one corrupt byte is either refused or harmless', async () => {
  const { rows: expectedRows } = await readBackupZip(zip);
  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (index, byte) => {
      const corrupt = Buffer.from(zip).fill(byte, index, index + 1);
      const outcome = await readBackupZip(corrupt).catch((error) => error);
      if (!(outcome instanceof BackupError)) expect(outcome.rows).toEqual(expectedRows);
    }),
    { seed: 1, numRuns: 500 },
  );
});
