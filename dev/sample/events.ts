import { addDays } from '@waypurse/domain/calendar/day';
import { combineDayAndTime } from '@waypurse/domain/calendar/instant';
import { getNativeUnit } from '@waypurse/domain/money/amount';
import { convertAtRate } from '@waypurse/domain/money/exchange';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Expense, LifeEvent } from '@waypurse/domain/records/schema';

import type { SampleBuilder } from './SampleBuilder';

const EURO_RATE = '0.85';

/** `dayOffset` counts from today. */
type SampleCost = [
  dayOffset: number,
  category: keyof typeof DEFAULT_CATEGORIES,
  merchant: string,
  amountMinor: number,
  foreignCurrency?: 'EUR',
];

interface SampleEvent extends Pick<LifeEvent, 'name' | 'type' | 'budgetMinor'> {
  startOffset: number;
  endOffset?: number;
  costs: SampleCost[];
}

const WEDDING: SampleEvent = {
  name: 'Our wedding',
  type: 'wedding',
  budgetMinor: 800_000,
  startOffset: 155,
  costs: [
    [-96, 'entertainment', 'Hartsmere Barn', 150_000],
    [-58, 'other', 'Silverlane Photography', 45_000],
    [-41, 'food', 'Fennel & Fig Catering', 60_000],
    [-12, 'shopping', 'Inkwell Stationers', 14_500],
  ],
};

const OTHER_EVENTS: SampleEvent[] = [
  {
    name: 'Edinburgh break',
    type: 'holiday',
    budgetMinor: 55_000,
    startOffset: -1,
    endOffset: 2,
    costs: [
      [-24, 'travel', 'Northway Rail', 8640],
      [-1, 'travel', 'Thistledown Guest House', 21_000],
      [-1, 'food', 'The Salted Herring', 4280],
      [0, 'entertainment', 'Old Town Walks', 2400],
    ],
  },
  {
    name: 'Mum’s 60th',
    type: 'birthday',
    budgetMinor: 25_000,
    startOffset: -68,
    costs: [
      [-75, 'shopping', 'Goldfinch Jewellers', 12_000],
      [-68, 'food', 'The Orchard Room', 15_850],
    ],
  },
  {
    name: 'A week in Lisbon',
    type: 'holiday',
    budgetMinor: 120_000,
    startOffset: -124,
    endOffset: -118,
    costs: [
      [-180, 'travel', 'Swiftwing Air', 23_600],
      [-124, 'travel', 'Casa do Mirante', 58_800, 'EUR'],
      [-123, 'transport', 'Colina Trams', 4000, 'EUR'],
      [-122, 'food', 'Tasca da Gaivota', 6450, 'EUR'],
      [-121, 'entertainment', 'Fado ao Luar', 7000, 'EUR'],
      [-120, 'food', 'Marisqueira do Farolim', 9200, 'EUR'],
      [-119, 'shopping', 'Azulejos Andorinha', 4800, 'EUR'],
    ],
  },
];

function convertFromEuros(foreignAmountMinor: number): Partial<Expense> {
  const foreignAmount = { foreignAmountMinor, foreignCurrency: 'EUR' };
  const { amountMinor } = convertAtRate(foreignAmount, EURO_RATE, getNativeUnit('GBP'));
  return { ...foreignAmount, amountMinor, exchangeRate: EURO_RATE };
}

function addEvent(
  sample: SampleBuilder,
  { startOffset, endOffset, costs, ...values }: SampleEvent,
): LifeEvent {
  const event = sample.addRow('events', {
    ...values,
    startDate: addDays(sample.today, startOffset),
    endDate: endOffset === undefined ? null : addDays(sample.today, endOffset),
  });
  for (const [dayOffset, category, merchant, amountMinor, foreignCurrency] of costs) {
    sample.addExpense({
      eventId: event.id,
      date: addDays(sample.today, dayOffset),
      categoryId: DEFAULT_CATEGORIES[category].id,
      merchant,
      amountMinor,
      ...(foreignCurrency && convertFromEuros(amountMinor)),
    });
  }
  return event;
}

export function addEvents(sample: SampleBuilder): void {
  for (const event of OTHER_EVENTS) addEvent(sample, event);
  const wedding = addEvent(sample, WEDDING);
  sample.addRow('reminders', {
    eventId: wedding.id,
    title: 'Venue balance',
    type: 'bill',
    dueAt: combineDayAndTime(addDays(wedding.startDate, -60), '09:00'),
    expectedAmountMinor: 250_000,
    merchant: 'Hartsmere Barn',
    categoryId: DEFAULT_CATEGORIES.entertainment.id,
  });
}
