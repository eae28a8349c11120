import type { Option } from './controls/option';

/** How one value of an enum, such as a type of event, is shown. */
export type Appearance = Required<Pick<Option<unknown>, 'label' | 'icon' | 'hue'>>;

export function listAppearanceOptions<Value extends string>(
  appearances: Record<Value, Appearance>,
): Option<Value>[] {
  return (Object.keys(appearances) as Value[]).map((value) => ({ value, ...appearances[value] }));
}
