import { getSmallestAmount, type MoneyUnit, sumAmounts } from './amount';

/**
 * Divides `totalMinor` in proportion to positive integer `weights`. Running totals are rounded,
 * not shares, so the shares add up exactly and each is within one coin of its true value.
 */
export function allocateAmount(
  totalMinor: number,
  weights: readonly number[],
  unit: MoneyUnit,
): number[] {
  const stepMinor = getSmallestAmount(unit);
  const totalWeight = sumAmounts(weights, (weight) => weight);
  let runningWeight = 0;
  let allocatedMinor = 0;
  return weights.map((weight) => {
    runningWeight += weight;
    const stepCount = Math.round((totalMinor * (runningWeight / totalWeight)) / stepMinor);
    const runningMinor = runningWeight === totalWeight ? totalMinor : stepCount * stepMinor;
    const shareMinor = runningMinor - allocatedMinor;
    allocatedMinor = runningMinor;
    return shareMinor;
  });
}
