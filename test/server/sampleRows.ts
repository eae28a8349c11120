import { randomUUID } from 'node:crypto';

import type { WireWrite } from '@waypurse/domain/api/contract';
import type { FieldValues } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

const DAY = '2026-03-05';

/** Valid fields for a row of each table, without its id and links. */
export const SAMPLE_VALUES: Record<TableName, FieldValues> = {
  users: { monthStartDay: 25 },
  categories: { name: 'Pets', icon: 'paw' },
  budgets: { month: '2026-03', limitMinor: 10_000 },
  vehicles: { name: 'Estate', odometerUnit: 'mi', purchasePriceMinor: 800_000 },
  'mileage-logs': { date: DAY, reading: 12_000 },
  'vehicle-documents': { title: 'Policy', kind: 'insurance', expiryDate: '2030-01-31' },
  events: { name: 'Wedding', type: 'wedding', startDate: DAY, budgetMinor: 500_000 },
  'savings-goals': { name: 'Deposit', type: 'property', targetMinor: 120_000, startDate: DAY },
  contributions: { date: DAY, amountMinor: 10_000 },
  reminders: {
    title: 'Rent',
    type: 'bill',
    dueAt: `${DAY}T09:00:00.000Z`,
    expectedAmountMinor: 80,
  },
  'timeline-entries': { kind: 'family', title: 'Moved house', startDate: DAY },
  imports: { fileName: 'march.csv', accountName: 'Current account' },
  expenses: { amountMinor: 850, date: DAY, merchant: 'Corner Café' },
  incomes: { amountMinor: 240_000, date: DAY, source: 'Salary' },
  attachments: { title: 'Receipt' },
  dismissals: { month: '2026-03', recommendationKey: 'over-budget' },
  'device-tokens': { token: 'device-1', platform: 'ios' },
};

export function createPdf(sizeBytes = 200): Buffer {
  return Buffer.alloc(sizeBytes, '%PDF-1.7\nPolicy number 4711\n');
}

export function buildWrite(
  op: WireWrite['op'],
  table: TableName,
  values: FieldValues = {},
): WireWrite & { row: { id: string } } {
  return { op, table, row: { id: randomUUID(), ...SAMPLE_VALUES[table], ...values } };
}
