import type { Instant } from '@waypurse/domain/calendar/instant';
import type { StoredRow } from '@waypurse/domain/records/schema';

import type { SyncedRow } from '../store/store';

/** A row or tombstone as the API returns it outside a packed page. */
export type WireRow = StoredRow & { userId: string; syncedAt: Instant };

export function toWireRow(userId: string, { row, syncedAt }: SyncedRow): WireRow {
  // On Node 20, a spread that is followed by new keys gives each result a hidden class of its own.
  return Object.assign({}, row, { userId, syncedAt });
}
