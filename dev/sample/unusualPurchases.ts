import { randomUUID } from 'node:crypto';

import { addDays } from '@waypurse/domain/calendar/day';
import { derivePartId } from '@waypurse/domain/expenses/purchases';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import type { SampleBuilder } from './SampleBuilder';

const { groceries, health, shopping } = DEFAULT_CATEGORIES;

const SPLIT_PARTS = [
  { categoryId: groceries.id, amountMinor: 1865 },
  { categoryId: health.id, amountMinor: 475 },
];

/** A recent split, refund and foreign purchase. */
export function addUnusualPurchases(sample: SampleBuilder): void {
  const splitId = randomUUID();
  const split = { splitId, date: addDays(sample.today, -1), merchant: 'Thriftmart' };
  for (const [index, part] of SPLIT_PARTS.entries()) {
    sample.addExpense({ ...split, ...part, id: derivePartId(splitId, index) });
  }

  const jumper = { amountMinor: 3400, categoryId: shopping.id, merchant: 'Thimble & Twill' };
  sample.addExpense({ ...jumper, date: addDays(sample.today, -6), note: 'Jumper' });
  sample.addExpense({
    ...jumper,
    date: addDays(sample.today, -2),
    kind: 'refund',
    note: 'Too small',
  });

  sample.addExpense({
    date: addDays(sample.today, -3),
    amountMinor: 2040,
    foreignAmountMinor: 2400,
    foreignCurrency: 'EUR',
    exchangeRate: '0.85',
    categoryId: shopping.id,
    merchant: 'Papelaria Andorinha',
    note: 'Notebooks',
  });
}
