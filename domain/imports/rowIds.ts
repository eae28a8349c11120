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
  const countsByContent = new Map<string, number>();
  return ({ date, amount, text }) => {
    const names = `${text.account}${text.party}`.replace(UNSTABLE_CHARACTERS, '').toLowerCase();
    const content = `${date} ${amount} ${names}`;
    const index = countsByContent.get(content) ?? 0;
    countsByContent.set(content, index + 1);
    return deriveId('statement-row', accountKey, content, index);
  };
}
