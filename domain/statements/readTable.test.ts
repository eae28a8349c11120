import fc from 'fast-check';

import { buildLedger } from '../../test/support/ledger';
import {
  buildDraft,
  importStatement,
  parseAmounts,
  parseStatement,
  parseTable,
} from '../../test/support/statements';
import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROWS } from './limits';
import { StatementError } from './StatementError';

const CSV =
  'Date,Description,Amount,Balance\n14/03/2026,"Café de la Gare",-£4.50,95.50\n15/03/2026,Salary,£90.00,185.50\n';
const SGML = `OFXHEADER:100
<OFX><STMTRS><CURDEF>GBP<BANKACCTFROM><ACCTID>00114477</BANKACCTFROM><BANKTRANLIST>
<STMTTRN><TRNTYPE>POS<DTPOSTED>20260314120000[0:GMT]<TRNAMT>-4,50<MEMO><NAME>Café de la Gare</STMTTRN>
<STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20260315<TRNAMT>+90<MEMO>Salary</STMTTRN>
</BANKTRANLIST></STMTRS></OFX>`;
const XML = `<?xml version="1.0"?><OFX><CURDEF>GBP</CURDEF>
<STMTTRN><DTPOSTED>20260314</DTPOSTED><TRNAMT>-4.5</TRNAMT><NAME>Caf&#233; de la Gare</NAME></STMTTRN>
<STMTTRN><DTPOSTED>20260315</DTPOSTED><TRNAMT>90</TRNAMT><NAME><![CDATA[Salary]]></NAME></STMTTRN></OFX>`;
const QIF =
  "!Type:Cat\nNFood\nDMeals\n^\n!Type:Bank\nD3/14'26\nT-4.50\nPCafé de la Gare\nSFood\n$-3.00\nSTips\n$-1.50\n^\nD3/15'26\nT90.00\nPSalary";

test.each([
  ['UTF-8 CSV', CSV],
  ['CSV with old Mac line ends', CSV.replaceAll('\n', '\r')],
  ['Latin-1 CSV', Buffer.from(CSV, 'latin1')],
  ['UTF-16 CSV', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['OFX as SGML', SGML],
  ['OFX as XML', XML],
  ['QIF', QIF],
])('%s gives the same rows', (_format, content) => {
  expect(parseStatement(content).rows).toMatchObject([
    { date: '2026-03-14', amount: -45_000, text: { party: 'Café de la Gare' } },
    { date: '2026-03-15', amount: 900_000, text: { party: 'Salary' } },
  ]);
});

test('an accent far into an otherwise ASCII file is decoded', () => {
  const { rows } = parseStatement(`${'2026-03-14,Bus,-1\n'.repeat(1000)}2026-03-15,Café,-1`);
  expect(rows.at(-1).text.party).toBe('Café');
});

test.each([
  ['Shift_JIS', '13/03/2026,TFL,\xa3-92.74', [-92.74]],
  ['ISO-8859-2', '13/03/2026,TESCO,"\xa3147.26"\r\n14/03/2026,Netflix,"\xa310.60"', [147.26, 10.6]],
  ['EUC-JP', '13/03/2026;TFL;-98,93 \x80\r\n14/03/2026;TFL;-30,99 \x80', [-98.93, -30.99]],
])('a short Windows-1252 file that resembles %s keeps its amounts', (_encoding, text, expected) => {
  const bytes = Buffer.from(text, 'latin1');
  expect(parseAmounts(bytes, { signConvention: 'negative' })).toEqual(expected);
});

test('a short Windows-1252 file that resembles Shift_JIS keeps its euro sign', () => {
  const bytes = Buffer.from('22/03/2026\tTFL\t-148,24\x80', 'latin1');
  expect(parseStatement(bytes).rows).toMatchObject([{ currency: 'EUR' }]);
});

test('an OFX debit without a minus sign is money out', () => {
  expect(parseAmounts(SGML.replace('POS<', 'DEBIT<').replace('-4,50', '4,50'))).toEqual([-4.5, 90]);
});

test.each([
  ['a PDF', '%PDF-1.7', /PDF.*CSV, OFX or QIF/],
  ['a workbook', 'PK\x03\x04', /workbook.*as CSV/],
  ['an empty file', '', /empty.*CSV, OFX or QIF/],
  ['prose', 'Dear customer,\nthank you.', /No rows with a date and an amount/],
  ['a header alone', 'Date,Description,Amount', /no transactions/],
  ['a truncated OFX file', SGML.slice(0, -60), /cut short/],
  ['a QIF file of trades', '!Type:Invst\nD3/14/26\nNBuy\nT100\n^', /investment/],
  ['too many bytes', Buffer.alloc(MAX_STATEMENT_BYTES + 1), /25 MB.*shorter period/],
  ['too many rows', '1,2\n'.repeat(MAX_STATEMENT_ROWS + 1), /200,000 rows.*shorter period/],
])('%s is refused with what to bring instead', (_kind, content, message) => {
  expect(() => parseTable(content)).toThrow(message);
});

describe.each([
  ['CSV', CSV],
  ['SGML', SGML],
  ['XML', XML],
  ['QIF', QIF],
])('damaged %s', (_format, text) => {
  const answers = {
    dateOrder: 'DMY',
    decimalMark: '.',
    signConvention: 'negative',
    currency: 'GBP',
  };
  const insertion = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\n',
      '<',
      '>',
      '^',
      '-',
      '\0',
      '99999999999',
      '1e99',
      '<STMTTRN>',
      '!Account\n',
      'constructor',
      ' '.repeat(3000),
      '😀'.repeat(1500),
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.nat(9999).map(String),
  );
  const mutations = fc.array(fc.tuple(fc.nat(text.length), fc.nat(8), insertion), { maxLength: 5 });

  function importOrRefuse(content) {
    const ledger = buildLedger();
    try {
      if (buildDraft(ledger, content, answers).plan) importStatement(ledger, content, answers);
    } catch (error) {
      if (!(error instanceof StatementError)) throw error;
    }
  }

  test('either imports valid rows or is refused with a message', () => {
    const property = fc.property(mutations, (edits) => {
      const damaged = edits.reduce(
        (current, [index, deleteCount, inserted]) =>
          current.slice(0, index) + inserted + current.slice(index + deleteCount),
        text,
      );
      expect(() => importOrRefuse(damaged)).not.toThrow();
    });
    fc.assert(property, { seed: 8, numRuns: 300 });
  });
});
