import type { Instant } from '@waypurse/domain/calendar/instant';

import { addBudgets } from './budgets';
import { addEverydayExpenses } from './everydayExpenses';
import { addMonthlyBills } from './monthlyBills';
import { addLifeEvents } from './lifeEvents';
import { addVehicles } from './vehicles';
import { addReminders } from './reminders';
import { addIncomes } from './incomes';
import { SampleBuilder } from './SampleBuilder';
import { addUnusualPurchases } from './unusualPurchases';

/** A year of one person's records in the UK, up to `now`. Every merchant is invented. */
export function buildSample(now: Instant): SampleBuilder {
  const sample = new SampleBuilder(now);
  addMonthlyBills(sample);
  addEverydayExpenses(sample);
  addUnusualPurchases(sample);
  addLifeEvents(sample);
  addVehicles(sample);
  addReminders(sample);
  addIncomes(sample);
  addBudgets(sample);
  return sample;
}
