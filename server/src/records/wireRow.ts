import type { Instant } from '@waypurse/domain/calendar/instant';
import type { StoredRow } from '@waypurse/domain/records/schema';

import type { SyncedRow } from '../store/store';
import { mergeFields } from './mergeFields';

/** A row or tombstone as the API returns it outside a packed page. */
export type WireRow = StoredRow & { userId: string; syncedAt: Instant };

export function toWireRow(userId: string, { row, syncedAt }: SyncedRow): WireRow {
  return mergeFields(row, { userId, syncedAt });
}
