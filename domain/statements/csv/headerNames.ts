/** Column names in the main European languages. */
import { findCurrencies } from '../cells/amounts';
import { matchWhole, matchWithin, toWords } from '../cells/words';
import type { ColumnRole } from '../table';

const MAX_NAME_LENGTH = 60;
const JOINED_SUFFIX = /\B(date|amount|balance|description|name|number)$/i;
const OUT = `debits?, debet, debito, withdrawals?, outflows?, out, outgoings?, spent, expenses?, soll,
  belastung, ausgang, ausgaben?, af, cargos?, debe, gastos?, addebit[oi], uscite, dare, uttag, ut,
  haevet, obciazenia, wydatki`;
const IN = `credits?, kredit, credito, deposits?, inflows?, (paid|money|amount) in, ^in, incoming, received,
  receipts, income, haben, gutschrift, eingang, einnahmen?, bij, abonos?, haber, ingresos?,
  accredit[oi], entrate, avere, insattning(ar)?, inn, innskudd, indsat, uznania, wplywy`;
const OUT_NAME = matchWithin(OUT);
const IN_NAME = matchWithin(IN);

/** A name takes the first role that it matches. */
const ROLE_NAMES: readonly [ColumnRole, RegExp][] = [
  ['date', matchWithin(`date, dated, day, timestamp, \\w*datum, \\w*dato, buchungstag, wertstellung,
    \\w+sdag, fecha, f (valor|operacion), data, \\w*paiva, (created|finished) (on|at)`)],
  ['balance', matchWithin('balance, bal, \\w*saldo, solde, kontostand, disponible')],
  ['direction', matchWhole('direction, d c, c d, dr cr, cr dr, s h, sens, signo')],
  ['fee', matchWhole(`(source |total |transaction )?fees?( amount)?, commissions?, gebue?hr(en)?, frais,
    comision, commission[ei], avgift, gebyr, prowizja`)],
  ['account', matchWhole(`account( name| number| no)?, (debit |credit )?card( number| no)?,
    auftragskonto, rekening, compte, cuenta, conto`)],
  ['debit', OUT_NAME],
  ['credit', IN_NAME],
  ['amount', matchWithin(`amount, amt, value, ^gross$, ^net$, ^total$, ^cost$, ^price$, ^sum$, \\w*betrag,
    ^umsatz$, ^brutto$, montant, importe, cantidad, monto, importo, \\w*bedrag, belopp?, belob, maara,
    summa, kwota, valor, montante, castka`)],
  ['status', matchWhole('(transaction )?status, state, statut, etat, estado, stato, stan')],
  ['category', matchWithin('category, categories?, categoria, kategori[ea]?, luokka')],
  ['type', matchWhole(`(transaction )?type?, subcategory, buchungstext, umsatz(art|typ), mutatiesoort,
    type (d |de l )?operation, tipo, transaktionstyp, typ (transakcji|operacji)`)],
  ['payer', matchWhole('payer, sender, source name, zahlungspflichtige ?r, avsandare, afsender')],
  ['payee', matchWithin(`payee$, (merchant|payee|target|partner|counter ?party)( name)?$, ^name$, vendor,
    beneficiary, \\w*empfae?nger, begue?nstigter, name zahlungsbeteiligter, beneficiaire, beneficiario,
    comercio, esercente, ^naam, ^navn$, ^namn$, saaja, odbiorca, kontrahenta?`)],
  ['description', matchWithin(`description, narrative, narration, particulars, verwendungszweck,
    beschreibung, libelle, concepto, descripcion, descrizione, descricao, historico, omschrijving,
    beskriv(ning|else), te(x|ks)t, rubrik, forklaring, selite, opis, tytul`)],
  ['note', matchWithin(`memo, notes?, details?, reference, comments?, notiz, mededeling(en)?, causale,
    observaciones, meddelande, viesti`)],
]; // prettier-ignore

/** Marks the lesser of two columns with one role, such as a value date. */
export const SECONDARY_NAME =
  matchWithin(`value, valuta\\w*, wertstellung, valeur, valor, rente\\w+, post,
  posted, posting, completed, finished, clearing, settle\\w+, ksiegowania, statement, due, net, tax,
  vat, group, reference, extended, round ?ups?, cash ?back, rewards?, tips?, discount, interest`);
export const FOREIGN_NAME = matchWithin(`local, foreign, original\\w*, target, currency amount,
  fremdwae?hrung\\w*, valutabelopp?`);
export const PRIMARY_NAME = matchWithin('billing, billed');

export const MINOR_UNIT_NAME = matchWithin('cents?, pence, minor');

function isCurrencyWord(word: string): boolean {
  return findCurrencies(word).length > 0;
}

/** The currency in a name such as `Amount (EUR)` or `Betrag in €`. */
export function findNamedCurrencies(name: string): readonly string[] {
  const words = name
    .normalize('NFKC')
    .replace(/\beuros?\b/i, 'EUR')
    .split(/[\s()[\]_]+/)
    .filter(Boolean);
  return findCurrencies(words.findLast(isCurrencyWord) ?? '');
}

/** `RunningBalance` → `running balance`; `Amount in EUR` → `amount`. */
export function normalizeName(name: string): string {
  const spaced = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(JOINED_SUFFIX, ' $&')
    .replace(/ in [€£$]/i, '');
  return toWords(spaced).replace(/(?: in)? ([a-z]{3})$/, (suffix, code: string) =>
    isCurrencyWord(code) ? '' : suffix,
  );
}

export function findNamedRole(name: string): ColumnRole | null {
  if (name.length > MAX_NAME_LENGTH) return null;
  const words = normalizeName(name);
  if (OUT_NAME.test(words) && IN_NAME.test(words)) return 'direction';
  return ROLE_NAMES.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** The number of roles that `cells` name, or 0 unless a date and an amount are among them. */
export function scoreHeader(cells: readonly string[]): number {
  const roles = new Set(cells.flatMap((cell) => findNamedRole(cell) ?? []));
  const hasAmount = (['amount', 'debit', 'credit', 'direction'] as const).some((role) =>
    roles.has(role),
  );
  return roles.has('date') && hasAmount ? roles.size : 0;
}
