export const BACKSPACE_KEY = 'backspace';
export const POINT_KEY = '.';

const MAX_WHOLE_DIGITS = 8;
const PLAIN_AMOUNT_PATTERN = /^(\d*)(?:[.,](\d*))?$/;

/** The amount's text after one key. A key that would make it malformed is ignored. */
export function applyKey(text: string, key: string, maxDecimals: number): string {
  if (key === BACKSPACE_KEY) return text.slice(0, -1);
  const match = PLAIN_AMOUNT_PATTERN.exec(text);
  // Pasted text, such as "£1,250.0", is left for `parseAmount` to judge.
  if (!match) return text + key;

  const [, whole = '', decimals] = match;
  if (key === POINT_KEY)
    return decimals !== undefined || maxDecimals === 0 ? text : `${whole || '0'}.`;
  if (decimals !== undefined) return decimals.length < maxDecimals ? text + key : text;
  if (whole === '0') return key;
  return whole.length < MAX_WHOLE_DIGITS ? text + key : text;
}
