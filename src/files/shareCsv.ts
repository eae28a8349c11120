import { ALL_TIME, type DayRange } from '@waypurse/domain/calendar/day';
import { generateCsv } from '@waypurse/domain/export/csv';
import type { Ledger } from '@waypurse/domain/ledger/ledger';

import type { FileExchange } from '@/device/files';
import { yieldIfBusy } from '@/sync/scheduling';

async function* encodeChunks(texts: Iterable<string>): AsyncGenerator<Uint8Array> {
  const encoder = new TextEncoder();
  for (const text of texts) {
    yield encoder.encode(text);
    await yieldIfBusy();
  }
}

/** Passes the expenses and incomes in `range` to the share sheet. */
export function shareCsv(files: FileExchange, ledger: Ledger, range: DayRange): Promise<void> {
  return files.shareFile({
    name:
      range === ALL_TIME ? 'waypurse-all-time.csv' : `waypurse-${range.start}-to-${range.end}.csv`,
    mimeType: 'text/csv',
    chunks: encodeChunks(generateCsv(ledger, range)),
  });
}
