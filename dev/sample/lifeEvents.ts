import { addEvents } from './events';
import { addGoals } from './goals';
import type { SampleBuilder } from './SampleBuilder';
import { addTimelineEntries } from './timeline';

export function addLifeEvents(sample: SampleBuilder): void {
  addEvents(sample);
  addGoals(sample);
  addTimelineEntries(sample);
}
