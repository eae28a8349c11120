import { normalizeText } from '../../text/text';

const NON_PRINTABLE_ASCII = /[^ -~]/;
/** What a Windows-1252 `€` becomes in a short file that is mistaken for Shift_JIS. */
const MISDECODED_EURO_SIGN = /\x80/g;
const CONTROL_CHARACTERS = /[\0-\t\v-\x1f\x7f-\xa0\u2007\u202f\ufeff]/g;

/** Trims a cell and composes its accents. Line breaks and padding stay, as they separate fields. */
export function cleanCell(cell: string): string {
  if (!NON_PRINTABLE_ASCII.test(cell)) return cell.trim();
  return cell
    .normalize('NFC')
    .replace(MISDECODED_EURO_SIGN, '€')
    .replace(CONTROL_CHARACTERS, ' ')
    .trim();
}

/** The form that word lists match: lower case, no accents, and single spaces for punctuation. */
export function toWords(text: string): string {
  const lowerCase = NON_PRINTABLE_ASCII.test(text)
    ? normalizeText(text.normalize('NFKC'))
        .replace(/ł/g, 'l')
        .replace(/ø/g, 'o')
        .replace(/æ/g, 'ae')
    : text.toLowerCase();
  return lowerCase.replace(/[^a-z0-9]+/g, ' ').trim();
}

function joinAlternatives(list: string): string {
  return list
    .trim()
    .split(/\s*,\s*/)
    .join('|');
}

/** Matches `toWords` text that equals an entry of `list`, which holds comma-separated patterns. */
export function matchWhole(list: string): RegExp {
  return new RegExp(`^(?:${joinAlternatives(list)})$`);
}

/** Matches `toWords` text that contains an entry of `list` as whole words. */
export function matchWithin(list: string): RegExp {
  return new RegExp(`\\b(?:${joinAlternatives(list)})\\b`);
}
