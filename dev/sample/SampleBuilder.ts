import { randomUUID } from 'node:crypto';

import { addDays, countDaysBetween, type Day, getLocalDay } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, type Instant } from '@waypurse/domain/calendar/instant';
import {
  addMonths,
  getCalendarMonth,
  getMonthRange,
  listMonths,
  type Month,
} from '@waypurse/domain/calendar/month';
import { fillDefaults } from '@waypurse/domain/records/rows';
import type { Expense, Row } from '@waypurse/domain/records/schema';
import type { TableName } from '@waypurse/domain/records/tableNames';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const SEED = 20_240_229;
const PAST_MONTH_COUNT = 12;

/** Collects the sample account's rows. Amounts are in pence. Add a parent before its children. */
export class SampleBuilder {
  readonly rows: { table: TableName; row: Row }[] = [];
  readonly today: Day;
  readonly currentMonth: Month;
  /** Twelve whole months and the current one, oldest first. */
  readonly months: Month[];
  /** Every day of `months` up to today, oldest first. */
  readonly days: Day[];
  private readonly generator = xoroshiro128plus(SEED);

  constructor(readonly now: Instant) {
    this.today = getLocalDay(now);
    this.currentMonth = getCalendarMonth(this.today);
    const firstMonth = addMonths(this.currentMonth, -PAST_MONTH_COUNT);
    const firstDay = getMonthRange(firstMonth, 1).start;
    this.months = listMonths(firstMonth, this.currentMonth);
    this.days = Array.from({ length: countDaysBetween(firstDay, this.today) + 1 }, (_, index) =>
      addDays(firstDay, index),
    );
  }

  /** A seeded random integer from `minimum` to `maximum`, both included. */
  drawInteger(minimum: number, maximum: number): number {
    return unsafeUniformIntDistribution(minimum, maximum, this.generator);
  }

  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(0, items.length - 1)] as Item;
  }

  /** Returns the complete row, whose `id` later rows can link to. */
  addRow<Table extends TableName>(table: Table, values: Partial<Row<Table>>): Row<Table> {
    const row = fillDefaults(table, { id: randomUUID(), updatedAt: this.now, ...values });
    this.rows.push({ table, row });
    return row;
  }

  /** Adds an expense that was recorded on its own date. */
  addExpense(values: Partial<Expense> & Pick<Expense, 'amountMinor' | 'date'>): Expense {
    const noon = combineDayAndTime(values.date, '12:00');
    return this.addRow('expenses', { createdAt: noon < this.now ? noon : this.now, ...values });
  }
}
