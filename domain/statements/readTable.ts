import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import type { Steps } from '../collections/steps';
import { readCsv } from './csv/readCsv';
import { assertByteCount } from './limits';
import { readOfx } from './readOfx';
import { readQif } from './readQif';
import { StatementError } from './StatementError';
import type { Table } from './table';

const SAMPLE_LENGTH = 4096;
const WARM_UP_LENGTH = 512;
const ADVICE = 'Download the statement from your bank as CSV, OFX or QIF.';

/** Each pattern matches the first bytes of a file, read as Latin-1. */
const UNSUPPORTED_FORMATS: readonly [RegExp, string][] = [
  [/^%PDF/, `This is a PDF, which can’t be read exactly. ${ADVICE}`],
  [
    /^(PK\x03\x04|\xd0\xcf\x11\xe0)/,
    'This is a workbook or a zip file. Open it, and save the transactions as CSV.',
  ],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|[^]{4}ftyp)/, `This is a picture. ${ADVICE}`],
];

/** chardet takes seconds over a large file, so it gets the part where ASCII first ends. */
function* selectSample(bytes: Uint8Array): Steps<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += SAMPLE_LENGTH) {
    yield;
    if (bytes.subarray(offset, offset + SAMPLE_LENGTH).some((byte) => byte > 0x7f)) {
      return bytes.subarray(offset, offset + 2 * SAMPLE_LENGTH);
    }
  }
  return bytes.subarray(0, SAMPLE_LENGTH);
}

function* detectEncoding(bytes: Uint8Array): Steps<string | null> {
  // chardet's first call costs as much as a whole sample does, so it gets a step of its own.
  detect(bytes.subarray(0, WARM_UP_LENGTH));
  return detect(yield* selectSample(bytes));
}

function decodeText(bytes: Uint8Array, encoding: string | null): string {
  try {
    return legacyHookDecode(bytes, encoding ?? undefined);
  } catch {
    throw new StatementError('This file’s text encoding can’t be read. Save it as CSV (UTF-8).');
  }
}

function selectReader(text: string): (text: string) => Steps<Table> {
  const start = text.slice(0, SAMPLE_LENGTH);
  if (/OFXHEADER|<OFX[\s>]/i.test(start)) return readOfx;
  return /^[ \t]*!(type:|account|option:)/im.test(start) ? readQif : readCsv;
}

/**
 * Reads a CSV, OFX, QFX or QIF file, which is recognised by its content.
 * @throws StatementError if it is of another kind, is too large or has no records.
 */
export function* readTable(bytes: Uint8Array): Steps<Table> {
  assertByteCount(bytes.length);
  const signature = String.fromCharCode(...bytes.subarray(0, 8));
  const refusal = UNSUPPORTED_FORMATS.find(([pattern]) => pattern.test(signature));
  if (refusal) throw new StatementError(refusal[1]);

  const encoding = yield* detectEncoding(bytes);
  yield;
  const decoded = decodeText(bytes, encoding);
  yield;
  const text = decoded.replace(/\r\n?/g, '\n');
  if (!/\S/.test(text)) throw new StatementError(`This file is empty. ${ADVICE}`);
  yield;

  const table = yield* selectReader(text)(text);
  if (table.records.length === 0) {
    throw new StatementError('This file has no transactions. Download a period that has some.');
  }
  return table;
}
