import * as field from '../fields';
import { defineTable } from '../tableDefinition';

/** One imported statement file. Its expenses and incomes link to it, so that it can be undone. */
export const imports = defineTable({
  fileName: field.name,
  /** The bank account or card that the rows came from. */
  accountName: field.name,
  /** Identifies files of the same shape. Null until the last of the import's rows is written. */
  layoutKey: field.makeNullable(field.shortText),
  /** JSON: the column choices and answers to reuse for files with the same `layoutKey`. */
  layout: field.makeNullable(field.longText),
  createdAt: field.instant,
});
