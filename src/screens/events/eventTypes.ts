import type { LifeEvent } from '@waypurse/domain/records/schema';

import { type Appearance, listAppearanceOptions } from '@/components/appearance';

export const EVENT_APPEARANCES: Record<LifeEvent['type'], Appearance> = {
  holiday: { label: 'Holiday', icon: 'beach', hue: 'cyan' },
  business_trip: { label: 'Business trip', icon: 'bag-suitcase', hue: 'blue' },
  birthday: { label: 'Birthday', icon: 'cake-variant', hue: 'orange' },
  wedding: { label: 'Wedding', icon: 'ring', hue: 'magenta' },
  education: { label: 'Education', icon: 'school', hue: 'purple' },
  party: { label: 'Party', icon: 'party-popper', hue: 'gold' },
  custom: { label: 'Custom', icon: 'calendar-star', hue: 'slate' },
};

export const EVENT_TYPE_OPTIONS = listAppearanceOptions(EVENT_APPEARANCES);
