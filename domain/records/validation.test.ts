import { buildRow } from '../../test/support/ledger';
import { RowParser } from './validation';

function parseRow(table, values) {
  return new RowParser({ today: '2027-01-08', minorDigits: 2 }).parseRow(
    table,
    buildRow(table, values),
  );
}

test.each([
  ['amountMinor', 0],
  ['amountMinor', 12.5],
  ['amountMinor', '1250'],
  ['amountMinor', 1_000_000_001],
  ['date', '2027-02-30'],
  ['date', '2028-01-09'],
  ['merchant', 'a'.repeat(201)],
  ['merchant', 'half an emoji \ud83d'],
  ['merchant', { toString: 1 }],
  ['note', 'a\0b'],
  ['categoryId', 'food'],
  ['vehicleCostType', 'tyres'],
  ['updatedAt', '2027-01-08 12:00'],
])('refuses an expense whose %s is %j, naming the field', (field, value) => {
  expect(() => parseRow('expenses', { [field]: value })).toThrow(`${field}: `);
});

test.each([
  ['expenses', { amountMinor: 1_000_000_000 }],
  ['expenses', { date: '2028-01-08' }],
  ['expenses', { merchant: 'Café 🥐' }],
  ['reminders', { dueAt: '2030-05-01T09:00:00.000Z' }],
  ['savings-goals', { targetDate: '2035-01-01' }],
])('accepts a row of %s with %j', (table, values) => {
  expect(parseRow(table, values)).toMatchObject(values);
});

test('normalizes an instant to UTC with milliseconds', () => {
  const { updatedAt } = parseRow('expenses', { updatedAt: '2027-01-08T13:00:00+01:00' });
  expect(updatedAt).toBe('2027-01-08T12:00:00.000Z');
});

test('drops fields that the table does not have', () => {
  expect(parseRow('expenses', { userId: 'another' })).not.toHaveProperty('userId');
});

test('reports an end before its start under endDate', () => {
  const values = { startDate: '2027-03-02', endDate: '2027-03-01' };
  expect(() => parseRow('events', values)).toThrow('endDate: ');
});
