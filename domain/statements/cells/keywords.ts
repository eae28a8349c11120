/** The words in a statement's cells that say what a row is, in the main European languages. */
import { matchWhole, matchWithin, toWords } from './words';

/** The sign of a row's amount: -1 is money out, and 1 is money in. */
export type Direction = -1 | 1;

const OUT_FLAG =
  matchWhole(`d, dr, db, dbit, debit, debet, debito, out, outgoing, outflow, expenses?,
  withdrawal, s, soll, belastung, ausgabe, af, depense, cargo, gasto, addebito, uscita, dare,
  obciazenie, wydatek, uttag`);
const IN_FLAG = matchWhole(`c, cr, crdt, credit, kredit, k, credito, in, incoming, inflow, income,
  deposit, h, haben, gutschrift, einnahme, bij, recette, abono, ingreso, accredito, entrata, avere,
  uznanie, wplyw, insattning`);

const PENDING = matchWithin(`pending, processing, authori[sz]ation, on hold, scheduled, vorgemerkt,
  ausstehend, en attente, en cours, pendiente, pendente, in sospeso, non contabilizzato,
  in behandeling, reserv(ed|eret|ert|erat), venter, oczekujac[ae], blokada`);
const CANCELLED = matchWithin(`reverted, reversed, cancell?ed, declined, denied, failed, rejected,
  void(ed)?, expired, storniert, abgelehnt, annulee?, refusee?, (anul|cancel|rechaz)ad[oa],
  (annull|rifiut)at[oa], geannuleerd, geweigerd, annulleret, makulerad, anulowan[ao], odrzucon[ao]`);
const SETTLED = matchWithin(`completed?, posted, cleared, settled, booked, gebucht, abgeschlossen,
  termine, completad[oa], contabilizzato, voltooid, udfort, bokford, zakonczon[ao]`);

export const BALANCE_LINE = matchWhole(`
  (opening|closing|starting|beginning|ending|previous|final|statement) balance( as of| on| at)?[ 0-9]*,
  (balance )?(brought|carried) forward, balance( [bc] f| forward)?, (anfangs|end|begin|eind)saldo,
  (alter |neuer )?kontostand, (ancien |nouveau )?solde( initial| final)?( au[ 0-9]+)?,
  saldo( contabile)?( anterior| inicial| iniziale| finale?| poczatkowe| koncowe| do dia)?,
  (in|ut)gaende saldo`);
export const TOTAL_LINE =
  matchWithin(`(sub)?total[esi]?, sum, summ[ae], gesamt, totaal, suma, razem,
  balance, saldo, solde, kontostand`);

export const INCOME_WORDS = matchWithin(`salary, payroll, wages, pension, dividend, income,
  interest (applied|earned|paid), gehalt, lohn, salaire, nomina, stipendio, salaris, salario, lon,
  lonn, palkka, wynagrodzenie`);
export const REFUND_WORDS =
  matchWithin(`refund(ed)?, return, reversal, chargeback, (ruck)?erstattung,
  retoure, remboursement, devolucion, reembolso, estorno, rimborso, terugbetaling, aterbetalning, zwrot`);
export const PURCHASE_WORDS =
  matchWithin(`card payment to, purchase, sale, direct debit, contactless,
  kartenzahlung, lastschrift, achat, prlv, compra, pagamento pos, betaalautomaat, kortkop, zakup`);

export function readDirection(cell: string): Direction | null {
  const words = toWords(cell);
  if (cell === '-' || OUT_FLAG.test(words)) return -1;
  return cell === '+' || IN_FLAG.test(words) ? 1 : null;
}

export function readStatus(cell: string): 'pending' | 'cancelled' | 'settled' | null {
  const words = toWords(cell);
  if (PENDING.test(words)) return 'pending';
  if (CANCELLED.test(words)) return 'cancelled';
  return SETTLED.test(words) ? 'settled' : null;
}
