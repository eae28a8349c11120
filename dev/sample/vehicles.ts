import type { SampleBuilder } from './SampleBuilder';

export function addVehicles(_sample: SampleBuilder): void {}
