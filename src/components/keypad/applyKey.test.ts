import { applyKey, BACKSPACE_KEY } from './applyKey';

const typeKeys = (keys, maxDecimals = 2) =>
  [...keys].reduce((text, key) => applyKey(text, key, maxDecimals), '');

test.each([
  ['a second point is ignored', '4.2.5', '4.25'],
  ['a leading point gains a zero', '.5', '0.5'],
  ['a lone zero is replaced', '007', '7'],
  ['decimals stop at the currency’s', '1.239', '1.23'],
  ['whole digits stop at eight', '1234567890', '12345678'],
])('%s', (_rule, keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

test('the point is ignored in a currency without decimals', () => {
  expect(typeKeys('860.', 0)).toBe('860');
});

test('a typed decimal comma counts as the point', () => {
  expect(applyKey('23,40', '5', 2)).toBe('23,40');
});

test('backspace removes the last character', () => {
  expect(applyKey('4.2', BACKSPACE_KEY, 2)).toBe('4.');
});
