import { createAmountCodec, integerCodec } from './codecs';

test.each(['12000', '12,000', '12.000', ' 12 000 '])('the integer "%s" is 12000', (text) => {
  expect(integerCodec.parse(text)).toEqual({ value: 12_000 });
});

test.each(['12.5', '-3', '1e3', 'ten'])('"%s" is not an integer', (text) => {
  expect(integerCodec.parse(text)).toEqual({ value: null, error: 'Enter a whole number' });
});

test('a blank amount is null, not an error', () => {
  expect(createAmountCodec({ currency: 'GBP', minorDigits: 2 }).parse(' ')).toEqual({
    value: null,
  });
});
