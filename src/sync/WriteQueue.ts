import type { ErrorDetail } from '@waypurse/domain/api/contract';

import type { EncryptedStorage } from './EncryptedStorage';
import type { QueueEntry, RejectedEntry } from './queueEntry';
import { createRejectedEntry } from './rejection';

const ENTRY_PREFIX = 'queue/';

function createUnreadableEntry(id: string): RejectedEntry {
  const message = 'This phone’s copy of it was damaged. Please enter it again.';
  const rejection = { code: 'unreadable', message };
  return { id, sequence: 0, label: 'An earlier change', writes: [], minorDigits: 0, rejection };
}

/** The durable, ordered queue. Each entry is one stored value, so a save writes only itself. */
export class WriteQueue {
  /** Pending and rejected entries, oldest first. The array is replaced, never mutated. */
  entries: readonly QueueEntry[] = [];
  private nextSequence = 1;

  constructor(private readonly storage: EncryptedStorage) {}

  /** Drops entries that are already confirmed, and those of a job that was never wholly stored. */
  async loadEntries(confirmedEntryIds: readonly string[]): Promise<void> {
    const stored = await Promise.all(
      this.storage.listNames(ENTRY_PREFIX).map(async (name) => {
        const entry = await this.storage.readValue<QueueEntry>(name);
        return entry ?? createUnreadableEntry(name.slice(ENTRY_PREFIX.length));
      }),
    );
    const confirmedIds = new Set(confirmedEntryIds);
    const storedIds = new Set(stored.map(({ id }) => id));
    this.entries = stored
      .filter(({ id, job }) => !confirmedIds.has(id) && (!job || storedIds.has(job.lastEntryId)))
      .sort((left, right) => left.sequence - right.sequence);
    this.nextSequence = (this.entries.at(-1)?.sequence ?? 0) + 1;
    const keptIds = new Set(this.entries.map(({ id }) => id));
    await this.removeEntries([...storedIds].filter((id) => !keptIds.has(id)));
  }

  /** Stores the entries in order. They join the queue together, once the last is on disk. */
  async appendEntries(
    drafts: readonly Omit<QueueEntry, 'sequence'>[],
    onEntryStored?: (index: number) => Promise<void>,
  ): Promise<void> {
    const entries = drafts.map((draft) => ({ sequence: this.nextSequence++, ...draft }));
    for (const [index, entry] of entries.entries()) {
      await this.storage.writeValue(ENTRY_PREFIX + entry.id, entry);
      await onEntryStored?.(index);
    }
    this.entries = [...this.entries, ...entries];
  }

  /** Returns null, having removed the entry, if there is nothing in it for the user to fix. */
  async rejectEntry(entry: QueueEntry, rejection: ErrorDetail): Promise<RejectedEntry | null> {
    const rejected = createRejectedEntry(this.entries, entry, rejection);
    if (!rejected) {
      await this.removeEntries([entry.id]);
      return null;
    }
    await this.storage.writeValue(ENTRY_PREFIX + entry.id, rejected);
    this.entries = this.entries.map((other) => (other.id === entry.id ? rejected : other));
    return rejected;
  }

  async removeEntries(ids: readonly string[]): Promise<void> {
    await this.storage.removeValues(ids.map((id) => ENTRY_PREFIX + id));
    const removedIds = new Set(ids);
    this.entries = this.entries.filter(({ id }) => !removedIds.has(id));
  }
}
