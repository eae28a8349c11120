import type { SampleBuilder } from './SampleBuilder';

export function addLifeEvents(_sample: SampleBuilder): void {}
