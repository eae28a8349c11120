/** Builds rows and ledgers for unit tests. A test states only the fields that matter to it. */
import { randomUUID } from 'node:crypto';

import { getLocalDay } from '@waypurse/domain/calendar/day';
import { EMPTY_LEDGER, getUser } from '@waypurse/domain/ledger/ledger';
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import { fillDefaults } from '@waypurse/domain/records/rows';
import { RowParser } from '@waypurse/domain/records/validation';
import { applyAction } from '@waypurse/domain/writes/applyAction';
import { buildAction } from '@waypurse/domain/writes/changes';

const createdAt = '2020-01-01T00:00:00.000Z';
const date = '2026-06-15';
const categoryId = DEFAULT_CATEGORIES.food.id;
const file = { title: 'File', storageKey: 'key', mimeType: 'application/pdf', sizeBytes: 1 };

/** A valid value for each required field but the links to parents. */
export const REQUIRED_VALUES = {
  users: { email: 'owner@unit.invalid', currency: 'GBP', minorDigits: 2, createdAt },
  categories: { name: 'Pets', icon: 'paw' },
  budgets: { month: '2026-06', categoryId, limitMinor: 10_000 },
  vehicles: { name: 'Car', odometerUnit: 'mi' },
  'mileage-logs': { date, reading: 1000 },
  'vehicle-documents': { ...file, kind: 'other' },
  events: { name: 'Wedding', type: 'wedding', startDate: date, budgetMinor: 500_000 },
  'savings-goals': { name: 'Rainy day', type: 'emergency', targetMinor: 120_000, startDate: date },
  contributions: { date, amountMinor: 10_000 },
  reminders: { title: 'Water', type: 'bill', dueAt: `${date}T08:00:00.000Z` },
  'timeline-entries': { kind: 'travel', title: 'Lisbon', startDate: date },
  imports: { fileName: 'statement.csv', accountName: 'Current account', createdAt },
  expenses: { amountMinor: 1000, date, categoryId, createdAt },
  incomes: { amountMinor: 100_000, date, createdAt },
  attachments: file,
  dismissals: { month: '2026-06', recommendationKey: 'key' },
  'device-tokens': { token: 'token', platform: 'ios' },
};

export function buildRow(table, values = {}) {
  return fillDefaults(table, {
    id: randomUUID(),
    updatedAt: createdAt,
    ...REQUIRED_VALUES[table],
    ...values,
  });
}

/** `buildLedger({ user: { monthStartDay: 25 }, expenses: [{ amountMinor: 500 }] })`. */
export function buildLedger({ user = {}, ...valuesByTable } = {}) {
  const draft = new LedgerDraft(EMPTY_LEDGER);
  draft.putRow('users', buildRow('users', user));
  for (const category of Object.values(DEFAULT_CATEGORIES)) {
    draft.putRow('categories', buildRow('categories', category));
  }
  for (const [table, rows] of Object.entries(valuesByTable)) {
    for (const values of rows) draft.putRow(table, buildRow(table, values));
  }
  return draft.toLedger();
}

/** The writes that a phone holding `ledger` would queue for `changes` at `now`. */
export function stampChanges(ledger, changes, now = '2027-01-08T12:00:00.000Z') {
  const parser = new RowParser({
    today: getLocalDay(now),
    minorDigits: getUser(ledger).minorDigits,
  });
  return buildAction(new LedgerDraft(ledger), changes, now, parser);
}

export function applyActions(ledger, ...actions) {
  const draft = new LedgerDraft(ledger);
  for (const action of actions) applyAction(draft, action);
  return draft.toLedger();
}

export function applyChanges(ledger, changes, now?) {
  return applyActions(ledger, stampChanges(ledger, changes, now));
}
