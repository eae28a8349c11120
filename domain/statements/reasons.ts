/** These mean that a real transaction may be missing. */
const UNREADABLE_LABELS = {
  badDate: 'Its date is missing or can’t be read',
  badAmount: 'Its amount is missing or can’t be read',
  badDirection: 'It doesn’t say whether the money went out or came in',
  badCurrency: 'Its currency isn’t one that Waypurse knows',
  extraCells: 'It has more cells than the table has columns',
};

/** Why a record is not a row, in the user's words. */
export const SKIP_REASON_LABELS = {
  ...UNREADABLE_LABELS,
  heading: 'A title or note, not a transaction',
  balance: 'A balance or total, not a transaction',
  pending: 'Still pending at the bank',
  cancelled: 'Cancelled or reverted',
  conversion: 'An exchange between your own currencies',
  zero: 'Its amount is zero',
};

export type SkipReason = keyof typeof SKIP_REASON_LABELS;

export function isUnreadable({ reason }: { reason: string }): boolean {
  return reason in UNREADABLE_LABELS;
}
