import type { TimelineKind } from '@waypurse/domain/timeline/items';

import { type Appearance, listAppearanceOptions } from '@/components/appearance';

export const KIND_APPEARANCES: Record<TimelineKind, Appearance> = {
  travel: { label: 'Travel', icon: 'airplane', hue: 'cyan' },
  employment: { label: 'Employment', icon: 'briefcase', hue: 'indigo' },
  immigration: { label: 'Immigration', icon: 'passport', hue: 'green' },
  family: { label: 'Family', icon: 'heart', hue: 'magenta' },
  education: { label: 'Education', icon: 'school', hue: 'purple' },
  achievement: { label: 'Achievement', icon: 'medal', hue: 'gold' },
};

export const KIND_OPTIONS = listAppearanceOptions(KIND_APPEARANCES);
