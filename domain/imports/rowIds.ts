import { deriveId } from '../records/ids';
import type { StatementRow } from '../statements/statement';
import { normalizeText } from '../text/text';

// Spacing, punctuation and accented letters can differ between two downloads of one row.
const UNSTABLE_CHARACTERS = /[^a-z0-9\u0370-\u1fff\u3040-\ud7ff]+/gi;

/**
 * Returns a function that gives each row of one file, in order, an id from its account, its
 * content and its index among equal rows. The parts of the id are a stored format.
 */
export function createRowIdFactory(accountName: string): (row: StatementRow) => string {
  const accountKey = normalizeText(accountName);
  // Keyed by an id, which the plan holds anyway, instead of by one more string for each row.
  const countsByFirstId = new Map<string, number>();
  return ({ date, amount, text }) => {
    const names = `${text.account}${text.party}`.replace(UNSTABLE_CHARACTERS, '').toLowerCase();
    const content = `${date} ${amount} ${names}`;
    const deriveRowId = (index: number): string =>
      deriveId('statement-row', accountKey, content, index);
    const firstId = deriveRowId(0);
    const index = countsByFirstId.get(firstId) ?? 0;
    countsByFirstId.set(firstId, index + 1);
    return index === 0 ? firstId : deriveRowId(index);
  };
}
