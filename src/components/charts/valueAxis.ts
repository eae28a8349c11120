import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { getCurrency } from '@waypurse/domain/money/currency';

/** Gridlines at each multiple of `step`, from `minIndex * step` to `maxIndex * step`. */
export interface ValueAxis {
  step: number;
  minIndex: number;
  maxIndex: number;
}

const TARGET_INTERVAL_COUNT = 4;
const ROUND_FACTORS = [1, 2, 5];
const MAGNITUDE_SUFFIXES = ['', 'k', 'm', 'bn'];

/** An axis with a round, whole step that covers zero and every one of `values`. */
export function getValueAxis(values: readonly number[]): ValueAxis {
  const min = Math.min(0, ...values);
  const max = Math.max(0, ...values);
  if (min === max) return { step: 1, minIndex: 0, maxIndex: 1 };
  const minStep = Math.max((max - min) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = (ROUND_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10) * magnitude;
  return { step, minIndex: Math.floor(min / step), maxIndex: Math.ceil(max / step) };
}

/** The value of each gridline, from the top. */
export function listTicks({ step, minIndex, maxIndex }: ValueAxis): number[] {
  return Array.from({ length: maxIndex - minIndex + 1 }, (_, index) => (maxIndex - index) * step);
}

/** `£1.5k`. A currency without a symbol gets no prefix, because its code does not fit the axis. */
export function formatMoneyTick(amountMinor: number, unit: MoneyUnit): string {
  const { symbol, code } = getCurrency(unit.currency);
  const major = Math.abs(amountMinor) / 10 ** unit.minorDigits;
  const exponent = Math.min(
    Math.floor(Math.log10(Math.max(major, 1)) / 3),
    MAGNITUDE_SUFFIXES.length - 1,
  );
  const prefix = `${amountMinor < 0 ? '−' : ''}${symbol === code ? '' : symbol}`;
  return `${prefix}${major / 1000 ** exponent}${MAGNITUDE_SUFFIXES[exponent]}`;
}
