import type { SampleBuilder } from './SampleBuilder';

export function addReminders(_sample: SampleBuilder): void {}
