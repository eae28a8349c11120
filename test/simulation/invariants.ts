/** What must hold once a history has settled. None of this uses the write rules under test. */
import assert from 'node:assert/strict';

import { groupBy } from '@waypurse/domain/collections/maps';
import { findRow, getUser, listRows } from '@waypurse/domain/ledger/ledger';
import { isDerivedId } from '@waypurse/domain/records/ids';
import { TABLE_METADATA } from '@waypurse/domain/records/schema';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';

import { assertReminderInvariants } from './reminderInvariants';

function serializeLedger(ledger) {
  return TABLE_NAMES.flatMap((table) =>
    listRows(ledger, table).map((row) => JSON.stringify(row)),
  ).sort();
}

function assertPhonesEqualServer({ phones }, serverLedger) {
  for (const phone of phones) {
    assert.deepEqual(serializeLedger(phone.ledger), serializeLedger(serverLedger));
    assert.deepEqual(phone.entries, []);
  }
}

function assertNewestExpenseWriteWon({ savedEntries }, serverLedger) {
  const writes = savedEntries
    .flatMap((entry) => entry.writes.map((write) => ({ ...write, minorDigits: entry.minorDigits })))
    .filter(({ table, row }) => table === 'expenses' && !isDerivedId(row.id));
  const writesById = groupBy(writes, ({ row }) => row.id);

  for (const { id } of listRows(serverLedger, 'expenses')) {
    assert.ok(isDerivedId(id) || writesById.has(id), `Expense ${id} was never saved by a phone`);
  }
  for (const [id, rowWrites] of writesById) {
    const stored = findRow(serverLedger, 'expenses', id);
    if (!stored) {
      assert.ok(
        rowWrites.some(({ op }) => op === 'delete'),
        `Expense ${id} was lost`,
      );
      continue;
    }
    const winner = rowWrites.find(({ row }) => row.note === stored.note);
    assert.ok(
      rowWrites.every(({ row }) => row.updatedAt <= winner.row.updatedAt),
      `An older write to expense ${id} beat a newer one`,
    );
    const scale = 10 ** (getUser(serverLedger).minorDigits - winner.minorDigits);
    assert.equal(stored.amountMinor, winner.row.amountMinor * scale, `Expense ${id} changed value`);
  }
}

/** Only a row with a derived id can be created a second time. */
function assertNothingDeletedReturned({ serverLedgers }) {
  const deletedIds = new Set();
  let previousIds = new Set();
  for (const ledger of serverLedgers) {
    const ids = new Set(
      TABLE_NAMES.flatMap((table) => listRows(ledger, table).map(({ id }) => id)),
    );
    for (const id of ids) assert.ok(!deletedIds.has(id), `Deleted row ${id} returned`);
    for (const id of previousIds) if (!ids.has(id) && !isDerivedId(id)) deletedIds.add(id);
    previousIds = ids;
  }
}

function assertLinksResolve(serverLedger) {
  for (const table of TABLE_NAMES) {
    for (const { field, parent } of TABLE_METADATA[table].links) {
      for (const row of listRows(serverLedger, table).filter((child) => child[field])) {
        assert.ok(findRow(serverLedger, parent, row[field]), `${table}.${field} has no parent`);
      }
    }
  }
}

export function assertInvariants(simulation) {
  const serverLedger = simulation.serverLedgers.at(-1);
  assertNothingDeletedReturned(simulation);
  assertNewestExpenseWriteWon(simulation, serverLedger);
  assertReminderInvariants(simulation);
  assertLinksResolve(serverLedger);
  assertPhonesEqualServer(simulation, serverLedger);
}
