import type { Entry } from '../readEntries';

export const EXAMPLE_COUNT = 3;

/** What a file itself says about one convention. */
export interface Finding<Value> {
  /** The likeliest value, or undefined if the convention makes no difference to the file. */
  value: Value | undefined;
  /** The values that the file does not rule out. */
  validValues: readonly Value[];
  /** Entries that show why the user must be asked. Empty if the file settles the value. */
  examples: { entry: Entry; cell: string }[];
}
