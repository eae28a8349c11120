import { MAX_MINOR_DIGITS } from '@waypurse/domain/money/currency';
import { defineInteger } from '@waypurse/domain/records/fields';
import { MAX_BATCH_WRITES } from '@waypurse/domain/writes/write';

import { ApiError, createFieldError } from '../http/ApiError';
import { requireObject } from '../http/input';

/** A `BatchRequest` whose actions are not yet validated. */
export interface Batch {
  actions: unknown[];
  minorDigits: number | undefined;
  writeCount: number;
  needsReceipt: boolean;
}

const MINOR_DIGITS_SCHEMA = defineInteger(0, MAX_MINOR_DIGITS);

function parseMinorDigits(input: unknown): number | undefined {
  if (input == null) return undefined;
  if (typeof input === 'number' && MINOR_DIGITS_SCHEMA.isValidSync(input)) return input;
  throw createFieldError('minorDigits', `Must be a whole number from 0 to ${MAX_MINOR_DIGITS}`);
}

export function parseBatch(body: unknown, { needsReceipt = false } = {}): Batch {
  const { actions, minorDigits } = requireObject('body', body);
  if (!Array.isArray(actions)) throw createFieldError('actions', 'Must be an array of actions');

  // An empty or malformed action counts as one write, which bounds the number of results.
  let writeCount = 0;
  for (const action of actions) writeCount += Array.isArray(action) ? action.length || 1 : 1;
  if (writeCount > MAX_BATCH_WRITES) {
    const message = `actions: Must hold at most ${MAX_BATCH_WRITES} writes, got ${writeCount}`;
    throw new ApiError(413, 'too_large', message);
  }
  return { actions, minorDigits: parseMinorDigits(minorDigits), writeCount, needsReceipt };
}
