import type { TimelineItem } from '@waypurse/domain/timeline/items';

import type { Appearance } from '@/components/appearance';
import { EVENT_APPEARANCES } from '@/screens/events/eventTypes';

import { KIND_APPEARANCES } from '../timelineKinds';

export function getItemAppearance(item: TimelineItem): Appearance {
  switch (item.source) {
    case 'entry':
      return KIND_APPEARANCES[item.row.kind];
    case 'event':
      return EVENT_APPEARANCES[item.row.type];
    case 'goal':
      return { label: 'Goal reached', icon: 'trophy', hue: 'gold' };
    case 'vehiclePurchase':
      return { label: 'Vehicle bought', icon: 'car-key', hue: 'slate' };
    case 'vehicleSale':
      return { label: 'Vehicle sold', icon: 'car', hue: 'slate' };
  }
}
