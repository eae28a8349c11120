import { addDays, addMonthsToDay, type Day } from '@waypurse/domain/calendar/day';
import { combineDayAndTime, type Instant } from '@waypurse/domain/calendar/instant';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Expense } from '@waypurse/domain/records/schema';
import { isServiceCost } from '@waypurse/domain/vehicles/costs';

import type { SampleBuilder } from './SampleBuilder';

const categoryId = DEFAULT_CATEGORIES.vehicle.id;
const GARAGE = 'Hobday’s Garage';
const INSURER = 'Keelstone Insurance';
const FILLING_STATIONS = ['Wayfield Fuel', 'Northgate Filling Station'];
const FIRST_READING = 38_420;
const DAYS_BETWEEN_FILLS = 16;
const DAYS_BETWEEN_PARKING = 19;
const DAYS_SINCE_MOT = 342;
const DAYS_SINCE_INSURANCE = 250;

const OCCASIONAL_COSTS = [
  [DAYS_SINCE_MOT, 'mot', 5485, GARAGE, 'Passed with no advisories'],
  [318, 'service', 21_500, GARAGE, 'Full service'],
  [DAYS_SINCE_INSURANCE, 'insurance', 46_800, INSURER, null],
  [171, 'repair', 16_400, GARAGE, 'Front brake pads'],
  [140, 'other', 1200, 'Sudsy Car Wash', null],
  [128, 'maintenance', 14_200, 'Treadwell Tyres', 'Two front tyres'],
] as const;

function addReading(
  sample: SampleBuilder,
  vehicleId: string,
  cost: Expense,
  reading: number,
): void {
  sample.addRow('mileage-logs', { id: cost.id, vehicleId, date: cost.date, reading });
}

/** A full tank after `distance` miles, at 43 to 51 UK mpg. */
function addFill(sample: SampleBuilder, vehicleId: string, date: Day, distance: number): Expense {
  const millilitres = Math.round((distance * sample.drawInteger(89, 105)) / 10) * 10;
  const pencePerLitre = sample.drawInteger(136, 149);
  return sample.addExpense({
    vehicleId,
    categoryId,
    date,
    amountMinor: Math.round((millilitres * pencePerLitre) / 1000),
    merchant: sample.drawItem(FILLING_STATIONS),
    vehicleCostType: 'fuel',
    fuelQuantityMilli: millilitres,
    fuelUnit: 'litre',
    fuelFill: 'full',
  });
}

/** Returns today's odometer reading. */
function addCosts(sample: SampleBuilder, vehicleId: string): number {
  let reading = FIRST_READING;
  let lastFillReading = FIRST_READING - 330;
  for (const [dayIndex, date] of sample.days.entries()) {
    const common = { vehicleId, categoryId, date };
    if (dayIndex % DAYS_BETWEEN_FILLS === 0) {
      const fill = addFill(sample, vehicleId, date, reading - lastFillReading);
      addReading(sample, vehicleId, fill, reading);
      lastFillReading = reading;
    }
    if (dayIndex % DAYS_BETWEEN_PARKING === 0) {
      const amountMinor = sample.drawItem([240, 380, 650]);
      sample.addExpense({
        ...common,
        amountMinor,
        merchant: 'Quayside Car Park',
        vehicleCostType: 'parking',
      });
    }
    for (const [daysAgo, vehicleCostType, amountMinor, merchant, note] of OCCASIONAL_COSTS) {
      if (date !== addDays(sample.today, -daysAgo)) continue;
      const cost = sample.addExpense({ ...common, vehicleCostType, amountMinor, merchant, note });
      if (isServiceCost(cost)) addReading(sample, vehicleId, cost, reading);
    }
    reading += sample.drawInteger(8, 36);
  }
  return reading;
}

function addMaintenanceReminders(sample: SampleBuilder, vehicleId: string, reading: number): void {
  const getAnniversary = (daysAgo: number): Instant =>
    combineDayAndTime(addMonthsToDay(addDays(sample.today, -daysAgo), 12), '09:00');
  sample.addRow('reminders', {
    vehicleId,
    title: 'Full service',
    type: 'vehicle_service',
    dueMileage: Math.ceil(reading / 500) * 500 + 500,
    repeatDistance: 8000,
    expectedAmountMinor: 22_000,
    merchant: GARAGE,
  });
  sample.addRow('reminders', {
    vehicleId,
    title: 'MOT',
    type: 'vehicle_service',
    dueAt: getAnniversary(DAYS_SINCE_MOT),
    repeat: 'yearly',
    expectedAmountMinor: 5485,
    merchant: GARAGE,
  });
  sample.addRow('reminders', {
    vehicleId,
    categoryId,
    title: 'Car insurance',
    type: 'renewal',
    dueAt: getAnniversary(DAYS_SINCE_INSURANCE),
    repeat: 'yearly',
    expectedAmountMinor: 46_800,
    merchant: INSURER,
  });
}

export function addVehicles(sample: SampleBuilder): void {
  const { id } = sample.addRow('vehicles', {
    name: 'Blue hatchback',
    registration: 'WP19 QRS',
    odometerUnit: 'mi',
    purchaseDate: addDays(sample.today, -sample.days.length),
    purchasePriceMinor: 845_000,
  });
  const reading = addCosts(sample, id);
  addMaintenanceReminders(sample, id, reading);
}
