import { randomUUID } from 'node:crypto';

import { addMonthsToDay } from '@waypurse/domain/calendar/day';
import { formatDay } from '@waypurse/domain/calendar/format';
import type { FileRecord, FileTable } from '@waypurse/domain/files/fileRecord';
import { getNativeUnit } from '@waypurse/domain/money/amount';
import { formatMoney } from '@waypurse/domain/money/format';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';

import type { Transport } from '@/api/transport';
import { uploadFile } from '@/files/fileApi';

import { drawPdf, drawPng } from './drawDocument';
import type { SampleBuilder } from './SampleBuilder';

interface SampleFile {
  table: FileTable;
  values: Partial<Row<FileTable>>;
  content: Uint8Array;
}

const UNIT = getNativeUnit('GBP');
const CERTIFICATES = {
  insurance: { title: 'Insurance certificate', color: '#1D4E89', draw: drawPdf },
  mot: { title: 'MOT certificate', color: '#2F6B3C', draw: drawPng },
};

function getSampleRow<Table extends TableName>(
  sample: SampleBuilder,
  table: Table,
  isMatch: (row: Row<Table>) => boolean,
): Row<Table> {
  const entry = sample.rows.findLast(
    (candidate) => candidate.table === table && isMatch(candidate.row as Row<Table>),
  );
  if (!entry) throw new Error(`The sample has no matching row in ${table}`);
  return entry.row as Row<Table>;
}

async function createCertificate(
  sample: SampleBuilder,
  kind: keyof typeof CERTIFICATES,
): Promise<SampleFile> {
  const { title, color, draw } = CERTIFICATES[kind];
  const cost = getSampleRow(sample, 'expenses', ({ vehicleCostType }) => vehicleCostType === kind);
  const vehicle = getSampleRow(sample, 'vehicles', ({ id }) => id === cost.vehicleId);
  const expiryDate = addMonthsToDay(cost.date, 12);
  const content = await draw({
    issuer: cost.merchant ?? '',
    heading: title,
    color,
    lines: [
      ['Vehicle', vehicle.name],
      ['Registration', vehicle.registration ?? ''],
      ['Issued', formatDay(cost.date)],
      ['Valid until', formatDay(expiryDate)],
      ['Paid', formatMoney(cost.amountMinor, UNIT)],
    ],
  });
  const values = { vehicleId: vehicle.id, title, kind, expiryDate };
  return { table: 'vehicle-documents', values, content };
}

async function createReceipt(sample: SampleBuilder): Promise<SampleFile> {
  const expense = getSampleRow(
    sample,
    'expenses',
    ({ categoryId, eventId, splitId, kind }) =>
      categoryId === DEFAULT_CATEGORIES.groceries.id && !eventId && !splitId && kind === 'expense',
  );
  const content = await drawPng({
    issuer: expense.merchant ?? '',
    heading: 'Thank you for shopping with us',
    color: '#3B3F3E',
    lines: [
      ['Date', formatDay(expense.date)],
      ['Items', 'Groceries'],
      ['Payment', 'Contactless card'],
      ['Total', formatMoney(expense.amountMinor, UNIT)],
    ],
  });
  return { table: 'attachments', values: { expenseId: expense.id, title: 'Receipt' }, content };
}

async function createDecisionLetter(sample: SampleBuilder): Promise<SampleFile> {
  const entry = getSampleRow(sample, 'timeline-entries', ({ kind }) => kind === 'immigration');
  const title = 'Decision letter';
  const content = await drawPdf({
    issuer: 'Visa Office',
    heading: title,
    color: '#5B3A7A',
    lines: [
      ['Reference', 'SAMPLE-0042'],
      ['Decided', formatDay(entry.startDate)],
      ['Outcome', 'Granted'],
    ],
  });
  return { table: 'attachments', values: { timelineEntryId: entry.id, title }, content };
}

/** The rows of `sample` must be on the server already. */
export async function uploadSampleFiles(send: Transport, sample: SampleBuilder): Promise<void> {
  const files = [
    await createCertificate(sample, 'insurance'),
    await createCertificate(sample, 'mot'),
    await createReceipt(sample),
    await createDecisionLetter(sample),
  ];
  for (const { table, values, content } of files) {
    const row = { id: randomUUID(), updatedAt: sample.now, ...values };
    await uploadFile(send, { table, row } as FileRecord, new Blob([content.slice()]));
  }
}
