import { addDays } from '@waypurse/domain/calendar/day';
import type { TimelineKind } from '@waypurse/domain/timeline/items';

import type { SampleBuilder } from './SampleBuilder';

/** Offsets are in days from today. */
type SampleEntry = [
  kind: TimelineKind,
  title: string,
  startOffset: number,
  endOffset: number | null,
  note?: string,
];

const ENTRIES: SampleEntry[] = [
  ['achievement', 'First half marathon', -89, null, '1 h 58 min, in the rain.'],
  ['family', 'Got engaged', -121, null, 'On a rooftop in Lisbon.'],
  ['employment', 'Senior designer at Brightwick', -205, null],
  ['travel', 'Walked the coast path', -262, -254, 'Nine days, 104 miles.'],
  ['immigration', 'Settled in the UK for good', -540, null],
  ['family', 'Adopted Biscuit', -830, null, 'A beagle with opinions.'],
  ['travel', 'Three weeks in Japan', -1180, -1160],
  ['employment', 'Designer at Oxbow Studio', -1890, -230],
  ['education', 'MA in Graphic Design', -2660, -1960],
  ['immigration', 'Moved to Eldermere', -2675, null, 'Two suitcases and a student visa.'],
];

export function addTimelineEntries(sample: SampleBuilder): void {
  for (const [kind, title, startOffset, endOffset, note = null] of ENTRIES) {
    sample.addRow('timeline-entries', {
      kind,
      title,
      note,
      startDate: addDays(sample.today, startOffset),
      endDate: endOffset === null ? null : addDays(sample.today, endOffset),
    });
  }
}
