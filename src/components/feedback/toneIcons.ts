import type { Tone } from '@/themes/palettes';

import type { IconName } from '../Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information',
  positive: 'check-circle',
  warning: 'alert',
  negative: 'alert-circle',
};
