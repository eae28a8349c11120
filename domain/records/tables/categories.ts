import * as field from '../fields';
import { defineTable } from '../tableDefinition';

export const CATEGORY_COLORS = [
  'orange',
  'green',
  'blue',
  'purple',
  'brown',
  'teal',
  'indigo',
  'cyan',
  'magenta',
  'red',
  'gold',
  'slate',
] as const;
export type CategoryColor = (typeof CATEGORY_COLORS)[number];

export const categories = defineTable({
  name: field.name,
  /** A Material Community icon name. */
  icon: field.name,
  color: field.setDefault(field.defineEnum(CATEGORY_COLORS), 'slate'),
  isDefault: field.flag,
  /** Whether what was left of its limit, or overspent, carries into the next month. */
  rollover: field.flag,
});

export const budgets = defineTable(
  { month: field.month, categoryId: field.id, limitMinor: field.positiveMoney },
  { links: { categoryId: { parent: 'categories', onDelete: 'cascade' } } },
);
