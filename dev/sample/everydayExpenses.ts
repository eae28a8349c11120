import type { Day } from '@waypurse/domain/calendar/day';
import { getCalendarMonth } from '@waypurse/domain/calendar/month';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';

import { WARNING_CATEGORY } from './budgets';
import type { SampleBuilder } from './SampleBuilder';

interface SpendingPattern {
  category: keyof typeof DEFAULT_CATEGORIES;
  merchants: string[];
  /** The average number of days between purchases. */
  intervalDays: number;
  priceRange: [minimum: number, maximum: number];
  /** Prices are multiples of this many pence. */
  priceStep: number;
  notes?: (string | null)[];
}

const COFFEE: SpendingPattern = {
  category: 'food',
  merchants: ['Kettle & Crumb', 'Kettle & Crumb', 'Platform Beans'],
  intervalDays: 3,
  priceRange: [320, 690],
  priceStep: 5,
};

const PATTERNS: SpendingPattern[] = [
  COFFEE,
  {
    category: 'food',
    merchants: ['The Butty Barge', 'Noodle Lantern'],
    intervalDays: 7,
    priceRange: [650, 1250],
    priceStep: 25,
    notes: ['Lunch', null],
  },
  {
    category: 'food',
    merchants: ['Saffron Wharf', 'The Otter & Oar', 'Forno Piccolo'],
    intervalDays: 14,
    priceRange: [1900, 4800],
    priceStep: 10,
    notes: ['Dinner with friends', 'Takeaway', null],
  },
  {
    category: 'groceries',
    merchants: ['Greenbarrow', 'Greenbarrow', 'Thriftmart'],
    intervalDays: 7,
    priceRange: [3200, 6400],
    priceStep: 1,
    notes: ['Big shop', null, null],
  },
  {
    category: 'groceries',
    merchants: ['Corner Larder', 'Millrace Bakery'],
    intervalDays: 5,
    priceRange: [240, 1400],
    priceStep: 1,
  },
  {
    category: 'transport',
    merchants: ['Eldermere Buses'],
    intervalDays: 5,
    priceRange: [300, 600],
    priceStep: 300,
  },
  {
    category: 'transport',
    merchants: ['Northvale Rail', 'Hopcab'],
    intervalDays: 18,
    priceRange: [900, 3400],
    priceStep: 10,
  },
  {
    category: 'shopping',
    merchants: ['Parcelwick', 'Parcelwick', 'Thimble & Twill', 'Dogeared Books', 'Hearthware'],
    intervalDays: 9,
    priceRange: [800, 5500],
    priceStep: 50,
    notes: ['Present', null, null, null],
  },
  {
    category: 'health',
    merchants: ['Wellspring Chemist'],
    intervalDays: 25,
    priceRange: [350, 1600],
    priceStep: 1,
  },
  {
    category: 'entertainment',
    merchants: ['Starling Cinema', 'Tenpin Yard', 'The Corn Loft'],
    intervalDays: 10,
    priceRange: [1100, 3600],
    priceStep: 50,
  },
  {
    category: 'other',
    merchants: ['Snip & Sweep'],
    intervalDays: 45,
    priceRange: [2200, 2600],
    priceStep: 200,
    notes: ['Haircut'],
  },
];

function addPurchase(sample: SampleBuilder, pattern: SpendingPattern, date: Day): void {
  const price = sample.drawInteger(...pattern.priceRange);
  sample.addExpense({
    date,
    amountMinor: Math.round(price / pattern.priceStep) * pattern.priceStep,
    categoryId: DEFAULT_CATEGORIES[pattern.category].id,
    merchant: sample.drawItem(pattern.merchants),
    note: pattern.notes ? sample.drawItem(pattern.notes) : null,
  });
}

/** Days that are `intervalDays` apart, give or take half of that. */
function drawPurchaseDays(sample: SampleBuilder, days: Day[], intervalDays: number): Day[] {
  const jitterDays = Math.floor(intervalDays / 2);
  const purchaseDays: Day[] = [];
  let index = sample.drawInteger(0, intervalDays - 1);
  while (index < days.length) {
    purchaseDays.push(days[index] as Day);
    index += intervalDays + sample.drawInteger(-jitterDays, jitterDays);
  }
  return purchaseDays;
}

export function addEverydayExpenses(sample: SampleBuilder): void {
  const pastMonthDays = sample.days.filter((day) => getCalendarMonth(day) < sample.currentMonth);
  for (const pattern of PATTERNS) {
    const days = pattern.category === WARNING_CATEGORY ? pastMonthDays : sample.days;
    for (const date of drawPurchaseDays(sample, days, pattern.intervalDays)) {
      addPurchase(sample, pattern, date);
    }
  }
  addPurchase(sample, COFFEE, sample.today);
}
