import { parseFuelQuantity } from './fuelQuantity';

test.each([
  ['38', 38_000],
  [' 38.25 ', 38_250],
  ['38,25', 38_250],
  ['12,345', 12_345],
  ['1,200.5', 1_200_500],
  ['', null],
])('"%s" is %s thousandths', (text, value) => {
  expect(parseFuelQuantity(text)).toEqual({ value });
});

test.each([
  ['forty', 'Enter a number, such as 38.5'],
  ['-5', 'Enter a number, such as 38.5'],
  ['0', 'Must be more than 0'],
  ['1.2345', 'Use up to 3 decimals'],
  ['10001', 'Must be at most 10,000'],
])('"%s" is refused', (text, error) => {
  expect(parseFuelQuantity(text)).toEqual({ value: null, error });
});
