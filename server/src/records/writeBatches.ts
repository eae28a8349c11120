import type { BatchReceipt, WireWrite } from '@waypurse/domain/api/contract';
import type { Instant } from '@waypurse/domain/calendar/instant';
import { getOrInsert } from '@waypurse/domain/collections/maps';
import { RecordError, type RowParser } from '@waypurse/domain/records/validation';
import { applyAction } from '@waypurse/domain/writes/applyAction';
import { type RecordSet, scaleAction } from '@waypurse/domain/writes/write';

import { createFieldError } from '../http/ApiError';
import type { RecordTransaction, SyncedRow, SyncState } from '../store/store';
import { isStoredVerbatim } from './isStoredVerbatim';
import { stampUndatedWrites, parseAction, type ParsedAction } from './parseAction';
import type { Batch } from './parseBatch';
import { RecordWriter } from './RecordWriter';
import { createRequestParser } from './createRequestParser';

/** A refusal is a value here, so that it leaves the transaction's other actions unaffected. */
type Outcome<Value> = Value | RecordError;

export interface WrittenBatch {
  /** For each action, the stored rows of its writes. */
  actions: Outcome<SyncedRow[]>[];
  receipt?: BatchReceipt;
}

export type BatchOutcome = Outcome<WrittenBatch>;

function isAccepted<Value>(outcome: Outcome<Value>): outcome is Value {
  return !(outcome instanceof RecordError);
}

/** Transforms each accepted value. A RecordError that `transform` throws becomes its outcome. */
function mapOutcomes<Input, Output>(
  outcomes: Outcome<Input>[],
  transform: (input: Input, index: number) => Output,
): Outcome<Output>[] {
  return outcomes.map((outcome, index) => {
    try {
      return isAccepted(outcome) ? transform(outcome, index) : outcome;
    } catch (error) {
      if (error instanceof RecordError) return error;
      throw error;
    }
  });
}

function parseBatches(
  batches: Batch[],
  accountDigits: number,
  now: Instant,
): Outcome<Outcome<ParsedAction>[]>[] {
  const parsersByDigits = new Map<number, RowParser>();
  return mapOutcomes(batches, ({ actions, minorDigits = accountDigits }) => {
    if (minorDigits > accountDigits) {
      throw createFieldError('minorDigits', `Must be at most the account’s ${accountDigits}`);
    }
    const parser = getOrInsert(parsersByDigits, minorDigits, () =>
      createRequestParser(now, minorDigits),
    );
    return mapOutcomes(actions, (action) =>
      scaleAction(parseAction(parser, action, now), minorDigits, accountDigits),
    );
  });
}

function applyParsedAction(
  writer: RecordWriter,
  records: RecordSet,
  action: ParsedAction,
): SyncedRow[] {
  applyAction(records, stampUndatedWrites(records, action));
  return action.flatMap(({ table, row }) => {
    const stored = records.getRow(table, row.id);
    return stored ? writer.attachStamp(table, stored) : [];
  });
}

/** @param batch Its actions are all valid. */
function buildReceipt(
  batch: Batch,
  { changedRows, syncedAt }: RecordWriter,
  { tableStamps }: SyncState,
): BatchReceipt | undefined {
  if (!isStoredVerbatim(batch.actions.flat() as WireWrite[], changedRows)) return undefined;
  const stamps = [...changedRows.keys()].map((table) => [table, tableStamps[table] ?? null]);
  return { previousStamps: Object.fromEntries(stamps), syncedAt };
}

/** Validates and applies the batches of one account, in order. */
export async function writeBatches(
  transaction: RecordTransaction,
  batches: Batch[],
  now: Instant,
): Promise<BatchOutcome[]> {
  const parsedBatches = parseBatches(batches, transaction.syncState.minorDigits, now);
  const validActions = parsedBatches.filter(isAccepted).flat().filter(isAccepted);

  const writer = new RecordWriter(transaction, now);
  await writer.preloadRows(validActions.flat());
  const outcomes = await writer.writeChanges((records) =>
    mapOutcomes(parsedBatches, (actions) =>
      mapOutcomes(actions, (action) => applyParsedAction(writer, records, action)),
    ),
  );
  return mapOutcomes(outcomes, (actions, index) => {
    const batch = batches[index];
    if (!batch?.needsReceipt || !actions.every(isAccepted)) return { actions };
    return { actions, receipt: buildReceipt(batch, writer, transaction.syncState) };
  });
}
