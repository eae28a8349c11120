import type { CategoryColor } from './tables/categories';

interface DefaultCategory {
  id: string;
  name: string;
  icon: string;
  color: CategoryColor;
  isDefault: true;
}

function defineCategory(
  ordinal: number,
  name: string,
  icon: string,
  color: CategoryColor,
): DefaultCategory {
  const id = `00000000-0000-4000-8000-${String(ordinal).padStart(12, '0')}`;
  return { id, name, icon, color, isDefault: true };
}

/** Seeded at sign-up. Their ids are the same in every account, and outlast a rename. */
export const DEFAULT_CATEGORIES = {
  food: defineCategory(1, 'Food', 'silverware-fork-knife', 'orange'),
  groceries: defineCategory(2, 'Groceries', 'cart', 'green'),
  bills: defineCategory(3, 'Bills', 'file-document', 'blue'),
  subscriptions: defineCategory(4, 'Subscriptions', 'autorenew', 'purple'),
  housing: defineCategory(5, 'Housing', 'home', 'brown'),
  transport: defineCategory(6, 'Transport', 'bus', 'teal'),
  vehicle: defineCategory(7, 'Vehicle', 'car', 'indigo'),
  travel: defineCategory(8, 'Travel', 'airplane', 'cyan'),
  shopping: defineCategory(9, 'Shopping', 'shopping', 'magenta'),
  health: defineCategory(10, 'Health', 'heart-pulse', 'red'),
  entertainment: defineCategory(11, 'Entertainment', 'ticket', 'gold'),
  other: defineCategory(12, 'Other', 'dots-horizontal', 'slate'),
};

export const OTHER_CATEGORY_ID = DEFAULT_CATEGORIES.other.id;
