import type { SampleBuilder } from './SampleBuilder';

export function addIncomes(_sample: SampleBuilder): void {}
