import type { Conventions, Statement } from '@waypurse/domain/statements/statement';
import type { ColumnRole } from '@waypurse/domain/statements/table';

import type { Option } from '@/components/controls/option';

type Topic = keyof Conventions;
export type ConventionValue = NonNullable<Conventions[Topic]>;

export const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  amount: 'Amount',
  debit: 'Money out',
  credit: 'Money in',
  direction: 'Debit or credit mark',
  fee: 'Fee',
  balance: 'Balance',
  currency: 'Currency',
  status: 'Status',
  payee: 'Merchant',
  payer: 'Who paid you',
  description: 'Description',
  note: 'Note',
  category: 'Category',
  type: 'Kind of payment',
  account: 'Account or card',
};

export const CONVENTION_LABELS: Record<ConventionValue, string> = {
  DMY: 'Day first',
  MDY: 'Month first',
  YMD: 'Year first',
  '.': 'Decimal point',
  ',': 'Decimal comma',
  negative: 'Spending has a minus sign',
  positive: 'Spending has no minus sign',
};

export const CONVENTION_QUESTIONS: Record<Topic, string> = {
  dateOrder: 'How are the dates written?',
  decimalMark: 'How are the amounts written?',
  signConvention: 'Which rows are spending?',
};

export function listConventionOptions(
  statement: Statement,
  topic: Topic,
): Option<ConventionValue>[] {
  return statement.validConventions[topic].map((value) => ({
    value,
    label: CONVENTION_LABELS[value],
  }));
}
