import { parseAmounts, parseStatement } from '../../../test/support/statements';
import { findMissingRole } from '../readStatement';

const HEADER = 'Date,Description,Amount';

function listReasons(lines) {
  return parseStatement(lines).skipped.map(({ record, reason }) => [record.rowNumber, reason]);
}

test.each([
  ['signed amounts', [HEADER, '2026-03-14,Kiosk,"-1,204.50"', '2026-03-15,Salary,90']],
  [
    'debit and credit columns',
    [
      'Date,Details,Paid in,Paid out',
      '14 Mar 2026,Kiosk,,1204.50',
      '15 Mar 2026,Salary,90.00,0.00',
    ],
  ],
  [
    'negative debits',
    [
      'Data;Descrizione;Accrediti;Addebiti',
      '14/03/2026;Kiosk;;-1.204,50',
      '15/03/2026;Salary;90,00;',
    ],
  ],
  [
    'a flag column',
    ['Datum;Naam;Af Bij;Bedrag', '20260314;Kiosk;Af;1204,50', '20260315;Salary;Bij;90,00'],
  ],
  [
    'markers in the amounts',
    ['Txn date|Narration|Amount', '14-MAR-26|Kiosk|1204.50', '15-MAR-26|Salary|90.00 CR'],
  ],
  [
    'title rows and a footer',
    [
      'sep=;',
      'Konto;4711',
      '',
      'Buchungstag;Empfänger;Betrag',
      '14.03.26;Kiosk;1.204,50-',
      '15.03.26;Salary;90',
      '31.03.26;Endsaldo;12,00',
    ],
  ],
  ['no header', ['03/14/2026\t-1204.50\t1042\tKiosk', '03/15/2026\t90.00\t\tSalary']],
  [
    'no header over two sides',
    ['03/14/2026,Kiosk,1204.50,,10.00', '03/15/2026,Salary,,90.00,100.00'],
  ],
  [
    'a header in an unknown language',
    ['Tarih;Açıklama;Tutar', '14.03.2026;Kiosk;-1204,50', '15.03.2026;Salary;90,00'],
  ],
  [
    'a value date first',
    [
      'Fecha valor;Fecha;Concepto;Importe',
      '16/03/2026;14/03/2026;Kiosk;-1204,5',
      '16/03/2026;15/03/2026;Salary;90',
    ],
  ],
  [
    'a space after each separator',
    ['Date, Libellé, Montant', '2026-03-14, Kiosk, "-1 204,50"', '2026-03-15, Salary, 90'],
  ],
])('a table with %s is read without a question', (_shape, lines) => {
  expect(parseStatement(lines)).toMatchObject({
    questions: [],
    rows: [
      { date: '2026-03-14', amount: -12_045_000, text: { party: 'Kiosk' } },
      { date: '2026-03-15', amount: 900_000, text: { party: 'Salary' } },
    ],
  });
});

test('each record that is not a row is listed with its reason', () => {
  expect(
    listReasons([
      'My statement',
      `${HEADER},Status`,
      '2026-03-14,Kiosk,-1.00,Completed',
      '2026-03-14,Kiosk,-2.00,Pending',
      '2026-03-14,Kiosk,-3.00,Reverted',
      '2026-03-14,Kiosk,n/a,Completed',
      '2026-02-30,Kiosk,-4.00,Completed',
      '2026-03-14,Kiosk,0.00,Completed',
      '2026-03-14,Kiosk,-1,250.00,Completed',
      'Total,,-1260.00,',
    ]),
  ).toEqual([
    [1, 'heading'],
    [4, 'pending'],
    [5, 'cancelled'],
    [6, 'badAmount'],
    [7, 'badDate'],
    [8, 'zero'],
    [9, 'extraCells'],
    [10, 'balance'],
  ]);
});

test('unquoted decimal commas between commas are not read as whole amounts', () => {
  expect(listReasons([HEADER, '2026-03-14,Kiosk,-4,50'])).toEqual([[2, 'extraCells']]);
});

test.each([
  ['-3.00', [-1, -2]],
  ['-40.00', [-1, -2, -40]],
])('a last row named Total is left out only if it is the sum: %s', (amount, expected) => {
  const lines = [
    HEADER,
    '2026-03-14,Bus,-1.00',
    '2026-03-15,Bus,-2.00',
    `2026-03-16,Total,${amount}`,
  ];
  expect(parseAmounts(lines)).toEqual(expected);
});

test('an undated line continues the row above it', () => {
  const { rows } = parseStatement([HEADER, '2026-03-14,CARD PURCHASE,-4.50', ',Kiosk,']);
  expect(rows).toMatchObject([{ text: { party: 'Kiosk', details: 'CARD PURCHASE' } }]);
});

test('a separate fee is added to its row', () => {
  expect(parseAmounts([`${HEADER},Fee`, '2026-03-14,Kiosk,-10.00,0.50'])).toEqual([-10.5]);
});

test('a fee is not added when the balance shows that the amount includes it', () => {
  const lines = [
    `${HEADER},Fee,Balance`,
    '2026-03-15,Kiosk,-10.50,0.50,79.00',
    '2026-03-14,Kiosk,-10.50,0.50,89.50',
  ];
  expect(parseAmounts(lines)).toEqual([-10.5, -10.5]);
});

test.each([
  ['a column', [`${HEADER},Currency`, '2026-03-14,Kiosk,-4.50,EUR']],
  ['a symbol', [HEADER, '2026-03-14,Kiosk,-€4.50']],
  ['the header', [`${HEADER} (EUR)`, '2026-03-14,Kiosk,-4.50']],
  ['a title row', ['Balance: 20.00 EUR', HEADER, '2026-03-14,Kiosk,-4.50']],
])('the currency is taken from %s', (_source, lines) => {
  expect(parseStatement(lines).rows).toMatchObject([{ currency: 'EUR' }]);
});

test('the currency of a foreign amount is not that of the row', () => {
  const { rows } = parseStatement([
    'Date,Text,Foreign amount,Currency,Amount',
    '2026-03-14,Kiosk,-10,EUR,-8.50',
  ]);
  expect(rows).toMatchObject([{ amount: -85_000, currency: null }]);
});

describe('with several unnamed number columns', () => {
  const lines = ['2026-03-14,Kiosk,-1.10,-2.20,-3.30', '2026-03-15,Bus,-7.00,-5.00,-1.00'];

  test('no amount column is guessed', () => {
    expect(findMissingRole(parseStatement(lines).columns)).toBe('amount');
  });

  test('the user’s choice of column is read', () => {
    expect(parseAmounts(lines, { roles: { 3: 'amount' } })).toEqual([-2.2, -5]);
  });
});

test('cells of several lines survive the boundaries between chunks', () => {
  const lines = Array.from({ length: 3000 }, (_, index) => `2026-03-14,"Kiosk\n""${index}""",-1`);
  const { rows } = parseStatement([HEADER, ...lines]);
  expect(rows.map(({ text }) => text.details)).toEqual(lines.map((_, index) => `"${index}"`));
});

test('an unclosed quotation mark is refused with its row', () => {
  const lines = [HEADER, '2026-03-13,Bus,-1', '2026-03-14,"Kiosk,-1', '2026-03-15,Bus,-2'];
  expect(() => parseStatement(lines)).toThrow('quotation mark in row 3');
});

test('a second table with other columns is refused', () => {
  const lines = [
    HEADER,
    '2026-03-14,Kiosk,-1',
    'Date,Description,Balance,Amount',
    '2026-03-15,Bus,80,-2',
  ];
  expect(() => parseStatement(lines)).toThrow('starts at row 3');
});
