import { parseAmounts, parseStatement } from '../../../test/support/statements';

const HEADER = 'Date;Description;Amount';

function buildDatedLines(...dates) {
  return [HEADER, ...dates.map((date) => `${date};Kiosk;-1`)];
}

function buildAmountLines(...rows) {
  return [`${HEADER};Balance`, ...rows.map((row, index) => `2026-03-1${index};${row}`)];
}

function listDates(lines, layout?) {
  return parseStatement(lines, layout).rows.map(({ date }) => date);
}

function listTopics(lines) {
  return parseStatement(lines).questions.map(({ topic }) => topic);
}

describe('the date order', () => {
  test('one date settles it for the whole file', () => {
    expect(listDates(buildDatedLines('03/04/2026', '03/25/2026'))).toEqual([
      '2026-03-04',
      '2026-03-25',
    ]);
  });

  test('is asked with the file’s own rows when no date settles it', () => {
    expect(parseStatement(buildDatedLines('03/03/2026', '03/04/2026')).questions).toEqual([
      { topic: 'dateOrder', examples: [{ party: 'Kiosk', cell: '03/04/2026' }] },
    ]);
  });

  test('follows the answer', () => {
    expect(listDates(buildDatedLines('03/04/2026'), { dateOrder: 'MDY' })).toEqual(['2026-03-04']);
  });

  test('is not asked for dotted dates', () => {
    expect(parseStatement(buildDatedLines('03.04.2026'))).toMatchObject({
      questions: [],
      rows: [{ date: '2026-04-03' }],
    });
  });

  test('is asked when a two-digit year may come first', () => {
    expect(listTopics(buildDatedLines('26-03-05', '26-03-17'))).toEqual(['dateOrder']);
  });

  test('a file that mixes two orders is refused', () => {
    expect(() => parseStatement(buildDatedLines('25/03/2026', '03/26/2026'))).toThrow(
      '“25/03/2026” in row 2 and “03/26/2026” in row 3',
    );
  });
});

describe('the decimal mark', () => {
  test('another amount settles it', () => {
    expect(parseAmounts(buildAmountLines('Rent;-1.250', 'Kiosk;-4,50'))).toEqual([-1250, -4.5]);
  });

  test('is asked when no amount settles it', () => {
    expect(listTopics(buildAmountLines('Rent;-1.250', 'Kiosk;-4'))).toEqual(['decimalMark']);
  });
});

describe('the sign of spending', () => {
  const cardLines = buildAmountLines('Kiosk;4.50', 'Bus;2.00', 'Bank;-50.00');

  test('is asked when most amounts are positive', () => {
    expect(listTopics(cardLines)).toEqual(['signConvention']);
  });

  test('follows the answer', () => {
    expect(parseAmounts(cardLines, { signConvention: 'positive' })).toEqual([-4.5, -2, 50]);
  });

  test('is asked when the words contradict the majority', () => {
    const lines = buildAmountLines('Payment received;-50', 'Refund;-5', 'Kiosk;4.50');
    expect(listTopics(lines)).toEqual(['signConvention']);
  });

  test('is positive when the balance falls by positive amounts', () => {
    expect(parseAmounts(buildAmountLines('Kiosk;4.50;95.50', 'Bus;2.00;93.50'))).toEqual([
      -4.5, -2,
    ]);
  });

  test('is asked when a rising balance could be a card’s debt', () => {
    expect(listTopics(buildAmountLines('Kiosk;4.50;4.50', 'Bus;2.00;6.50'))).toEqual([
      'signConvention',
    ]);
  });

  test('is not asked when a rising balance and the words both mean money in', () => {
    expect(parseAmounts(buildAmountLines('Gift;40;40', 'Interest paid;2;42'))).toEqual([40, 2]);
  });

  test('unsigned amounts take their direction from the balance, where it shows one', () => {
    const statement = parseStatement(buildAmountLines('First;10;90', 'Bus;20;70', 'Gift;50;120'));
    expect(statement).toMatchObject({
      rows: [{ amount: -200_000 }, { amount: 500_000 }],
      skipped: [{ reason: 'badDirection' }],
    });
  });

  test('a negative amount among positive debits is a reversal', () => {
    const lines = [
      'Date,Name,Debit,Credit',
      '2026-03-14,Bus,2,',
      '2026-03-15,Bus,3,',
      '2026-03-16,Bus,-3,',
    ];
    expect(parseAmounts(lines)).toEqual([-2, -3, 3]);
  });
});

test('a row of type "Refund" among unsigned spending is money in', () => {
  const lines = [
    'Date,Type,Details,Amount',
    '2026-03-14,Purchase,Kiosk,2.20',
    '2026-03-15,Refund,Kiosk,1.00',
  ];
  expect(parseAmounts(lines, { signConvention: 'positive' })).toEqual([-2.2, 1]);
});

test('a card repayment among unsigned spending is money in', () => {
  const lines = [
    'Date,Details,Amount',
    '2026-03-14,Kiosk,2.20',
    '2026-03-15,PAYMENT - THANK YOU,50',
  ];
  expect(parseAmounts(lines, { signConvention: 'positive' })).toEqual([-2.2, 50]);
});
