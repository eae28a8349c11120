import { convertToMinor, readDecimalDigits } from '../money/parse';
import { NOT_POSITIVE_MESSAGE } from '../records/fields';
import type { Expense } from '../records/schema';
import { MAX_FUEL_QUANTITY_MILLI } from '../records/tables/expenses';
import { formatInteger } from '../text/text';

const QUANTITY_DECIMALS = 3;
export const MILLI_PER_UNIT = 10 ** QUANTITY_DECIMALS;

const UNIT_SYMBOLS = { litre: 'L', uk_gallon: 'UK gal', us_gallon: 'US gal', kwh: 'kWh' };

/** `38250` → `38.25`. */
export function formatFuelQuantity(quantityMilli: number | null): string {
  return quantityMilli === null ? '' : String(quantityMilli / MILLI_PER_UNIT);
}

/** `38.25 L`, `12 L, partial`, or null for a cost without a quantity. */
export function describeFuel({ fuelQuantityMilli, fuelUnit, fuelFill }: Expense): string | null {
  if (fuelQuantityMilli === null || fuelUnit === null) return null;
  const quantity = `${formatFuelQuantity(fuelQuantityMilli)} ${UNIT_SYMBOLS[fuelUnit]}`;
  return fuelFill === 'partial' ? `${quantity}, partial` : quantity;
}

/**
 * Reads typed text as thousandths, or as null if it is blank. Pumps show three decimals and no tank
 * holds thousands of litres, so `12,345` is 12.345.
 */
export function parseFuelQuantity(text: string): { value: number | null; error?: string } {
  const numberText = text.trim();
  if (numberText === '') return { value: null };
  const digits = readDecimalDigits(numberText, numberText.includes('.') ? '.' : ',');
  if (!digits) return { value: null, error: 'Enter a number, such as 38.5' };
  if (digits.fraction.length > QUANTITY_DECIMALS) {
    return { value: null, error: `Use up to ${QUANTITY_DECIMALS} decimals` };
  }
  const value = convertToMinor(digits, QUANTITY_DECIMALS);
  if (value === 0) return { value: null, error: NOT_POSITIVE_MESSAGE };
  if (value > MAX_FUEL_QUANTITY_MILLI) {
    const maxQuantity = formatInteger(MAX_FUEL_QUANTITY_MILLI / MILLI_PER_UNIT);
    return { value: null, error: `Must be at most ${maxQuantity}` };
  }
  return { value };
}
