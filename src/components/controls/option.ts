import type { Category } from '@waypurse/domain/records/schema';
import type { CategoryColor } from '@waypurse/domain/records/tables/categories';

import { type IconName, toIconName } from '../Icon';

/** One choice of a chip group, segmented control or option sheet. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown only in an option sheet. */
  caption?: string;
  icon?: IconName;
  hue?: CategoryColor;
}

export const NONE_OPTION: Option<null> = { value: null, label: 'None' };

export function toCategoryOption({ id, name, icon, color }: Category): Option<string> {
  return { value: id, label: name, icon: toIconName(icon), hue: color };
}
