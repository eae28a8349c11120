/** What banks and payment processors put before a name. */
const PREFIX = new RegExp(
  `^(?:${[
    '(?:(?:debit |credit )?card|contactless|visa|pos|bill|faster|debit|recurring) (?:payment|purchase|debit|transaction|refund)',
    'purchase authori[sz]ed on',
    'direct debit(?: payment)?|standing order|bank giro credit|payment (?:to|from)|refund',
    'checkcard|eftpos(?: wdl)?|ach (?:debit|credit)|pos|dd|bgc|fp[io]',
    'kartenzahlung|(?:sepa[- ])?lastschrift|dauerauftrag',
    '(?:paiement|achat|facture) (?:par )?(?:carte|cb)|carte|cb|prlv(?: sepa)?|vir(?:ement)? sepa',
    'compra(?: tarj\\.?| tarjeta)?(?: en)?|pago(?: movil)? en|pagamento pos|bea',
    'dankort-nota|visa k[oø]b [a-z]{3}|kortköp|varekjøp|płatność kartą',
    'x?\\d{4,}|\\d+[-/.,][-/.,\\d]*\\d',
  ].join(
    '|',
  )})[:,]?\\s+(?:(?:to|from|at|-)\\s+)?|^(?:sq|sumup|zettle_?|iz|tst|sp|paypal|pp|crv) ?\\*\\s*|^\\[\\w\\w\\]\\s*`,
  'i',
);

/** What follows a name: padding before the town, a store number, a date or a reference. */
const SUFFIX_START =
  /\s\s|\t|\s?\*|\s#\d|\s(?:on|ref|card)[.:]?\s\S*\d|\sref[.:]?\s|\s\S{0,3}\d{3}|\s\d\d?[/.]\d\d|,\s?\d|\/\//i;
const WEB_ADDRESS = /^(?:www\.)?(.*?)\.(?:com|co\.uk|net|org|de|fr|nl|es|it)\b.*/i;
const LEGAL_FORM = /,?\s(?:ltd|limited|plc|inc|llc|gmbh|sarl|b\.?v|s\.?r\.?l)\b\.?(?:\s.*)?$/i;
const MINOR_WORD = /^(?:and|of|for|the|to|from|de|du|la|le|van|von|und)$/;
const INITIALS = /^(?!st$|mr$|mrs$|dr$)[b-df-hj-np-tv-xz&]{2,4}$|^(?:uk|usa|eu|atm)$/;
const MAX_TEXT_LENGTH = 300;

function capitalizeWord(word: string, index: number): string {
  if (INITIALS.test(word)) return word.toUpperCase();
  if (index > 0 && MINOR_WORD.test(word)) return word;
  return word.replace(/(?:^|[-/(.])[^(]/g, (start) => start.toUpperCase());
}

function removePrefixes(text: string): string {
  const remainder = text.replace(PREFIX, '');
  return remainder === text || remainder === '' ? text : removePrefixes(remainder);
}

/** `CARD PAYMENT TO RIVER CAFE 0981 YORK` → `River Cafe`. A name in mixed case keeps its case. */
export function extractMerchantName(bankText: string): string {
  const text = removePrefixes(bankText.slice(0, MAX_TEXT_LENGTH));
  const suffixIndex = text.search(SUFFIX_START);
  const name =
    (suffixIndex > 0 ? text.slice(0, suffixIndex) : text)
      .replace(WEB_ADDRESS, '$1')
      .replace(LEGAL_FORM, '')
      .replace(/[-–\s,:;#]+$/, '') || text;
  return name === name.toUpperCase()
    ? name.toLowerCase().split(' ').map(capitalizeWord).join(' ')
    : name;
}
