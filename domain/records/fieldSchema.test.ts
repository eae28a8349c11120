import { isAcceptedUnchanged } from './fieldSchema';
import { TABLE_METADATA } from './schema';
import { TABLE_NAMES } from './tableNames';

const context = { today: '2027-01-08', minorDigits: 2 };
const ID = '5b0e6f0c-3d57-4c0a-9a43-0c8f6f1b2d11';
const SAMPLE_VALUES = [
  ...[undefined, null, true, NaN, Infinity, -1, 0, 1, 1.5, 29, 10 ** 9, 10 ** 9 + 1, 10 ** 16],
  ...['', ' ', '1', '\0', '\ud800', 'x'.repeat(201), 'x'.repeat(2001), 'GBP', 'other', '24:00'],
  ...[ID, ID.toUpperCase(), '2027-01', '2027-01-08', '2027-02-30', '2028-01-09'],
  ...['2027-01-08T10:00:00.000Z', '2027-01-08T10:00+01:00'],
];

test.each(TABLE_NAMES)('yup accepts unchanged every value of %s that bypasses it', (table) => {
  for (const [name, field] of TABLE_METADATA[table].fields) {
    const accepted = SAMPLE_VALUES.filter((value) => isAcceptedUnchanged(field, value, context));
    const validated = accepted.map((value) => field.validateSync(value, { context }));
    expect({ [name]: validated }).toEqual({ [name]: accepted });
  }
});

test('the values of a usual expense bypass yup', () => {
  const fields = Object.fromEntries(TABLE_METADATA.expenses.fields);
  const values = { id: ID, amountMinor: 450, date: '2027-01-08', merchant: 'Corner Bakery' };
  for (const [name, value] of Object.entries(values)) {
    expect(isAcceptedUnchanged(fields[name], value, context)).toBe(true);
  }
});
