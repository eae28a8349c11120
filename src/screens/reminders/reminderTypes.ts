import type { Reminder } from '@waypurse/domain/records/schema';

import { type Appearance, listAppearanceOptions } from '@/components/appearance';

const TYPE_APPEARANCES: Record<Reminder['type'], Appearance> = {
  bill: { label: 'Bill', icon: 'file-document', hue: 'blue' },
  subscription: { label: 'Subscription', icon: 'autorenew', hue: 'purple' },
  renewal: { label: 'Renewal', icon: 'calendar-refresh', hue: 'gold' },
  appointment: { label: 'Appointment', icon: 'calendar-clock', hue: 'magenta' },
  vehicle_service: { label: 'Vehicle service', icon: 'car-wrench', hue: 'indigo' },
  travel: { label: 'Travel', icon: 'airplane', hue: 'cyan' },
  task: { label: 'Task', icon: 'clipboard-check', hue: 'teal' },
};
const INCOME_APPEARANCE: Appearance = { label: 'Income', icon: 'cash-plus', hue: 'green' };

export const REMINDER_TYPE_OPTIONS = listAppearanceOptions(TYPE_APPEARANCES);

export function getAppearance({ type, isIncome }: Reminder): Appearance {
  return isIncome ? INCOME_APPEARANCE : TYPE_APPEARANCES[type];
}
