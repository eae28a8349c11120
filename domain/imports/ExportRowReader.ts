import { validate as isUuid } from 'uuid';

import { getOrInsert } from '../collections/maps';
import { EXPORT_TYPES, type ExportColumn, unescapeCell } from '../export/columns';
import { type Ledger, listRows } from '../ledger/ledger';
import { getCurrency, isCurrencyCode } from '../money/currency';
import { parseRate } from '../money/exchange';
import { OTHER_CATEGORY_ID } from '../records/defaultCategories';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../records/fields';
import { deriveId } from '../records/ids';
import { VEHICLE_COST_TYPES } from '../records/tables/expenses';
import { AMOUNT_DIGITS, getSignedValue, readAmount } from '../statements/cells/amounts';
import { indexExportColumns } from '../statements/csv/exportLayout';
import type { Statement, StatementRow } from '../statements/statement';
import { getCell } from '../statements/table';
import { normalizeText } from '../text/text';
import type { ExpenseExtras, NewParent, RowDescription } from './plan';
import { toStorableText } from './storableText';

/** Reads the rows of Waypurse's own export, in which nothing is rewritten or inferred. */
export class ExportRowReader {
  readonly newParents = new Map<string, NewParent>();
  private readonly parentIdsByName = new Map<string, string>();
  private readonly seenIds = new Set<string>();
  private readonly indexes: ReadonlyMap<ExportColumn, number>;

  constructor(
    private readonly ledger: Ledger,
    statement: Statement,
  ) {
    this.indexes = indexExportColumns(statement.table.header);
  }

  /** The row's exported id. Null for a row that was added or copied in a spreadsheet. */
  claimId(row: StatementRow): string | null {
    const id = this.readId(row, 'Id');
    if (id === null || this.seenIds.has(id)) return null;
    this.seenIds.add(id);
    return id;
  }

  readonly describeRow = (row: StatementRow): RowDescription => {
    const isRefund =
      normalizeText(this.readCell(row, 'Type')) === normalizeText(EXPORT_TYPES.refund);
    const inflowKind = isRefund ? 'refund' : 'income';
    return {
      kind: row.amount < 0 ? 'expense' : inflowKind,
      merchant: this.readText(row, 'Merchant', MAX_NAME_LENGTH),
      note: this.readText(row, 'Note', MAX_NOTE_LENGTH),
      categoryId: this.resolveParentId(row, 'Category', 'categories') ?? OTHER_CATEGORY_ID,
      extras: {
        eventId: this.resolveParentId(row, 'Event', 'events'),
        vehicleId: this.resolveParentId(row, 'Vehicle', 'vehicles'),
        vehicleCostType: VEHICLE_COST_TYPES.find(
          (type) => type === this.readCell(row, 'Vehicle cost'),
        ),
        splitId: this.readId(row, 'Split'),
        ...this.readForeignAmount(row),
      },
      reviewFlag: null,
    };
  };

  private readCell({ record }: StatementRow, column: ExportColumn): string {
    return getCell(record, this.indexes.get(column));
  }

  private readText(
    { record }: StatementRow,
    column: ExportColumn,
    maxLength: number,
  ): string | null {
    return toStorableText(
      unescapeCell(record.rawCells?.[this.indexes.get(column) ?? -1] ?? ''),
      maxLength,
    );
  }

  private readId(row: StatementRow, column: ExportColumn): string | null {
    const id = this.readCell(row, column).toLowerCase();
    return isUuid(id) ? id : null;
  }

  private readForeignAmount(row: StatementRow): ExpenseExtras {
    const foreignCurrency = this.readCell(row, 'Foreign currency');
    const cell = readAmount(this.readCell(row, 'Foreign amount'));
    if (!cell || !isCurrencyCode(foreignCurrency)) return {};
    // The export has no thousands separators, so a comma is a spreadsheet's decimal mark.
    const value = Math.abs(getSignedValue(cell, cell.text.includes('.') ? '.' : ','));
    const foreignAmountMinor = Math.round(
      value / 10 ** (AMOUNT_DIGITS - getCurrency(foreignCurrency).digits),
    );
    const exchangeRate = parseRate(this.readCell(row, 'Exchange rate').replace(',', '.')).rate;
    return foreignAmountMinor > 0 ? { foreignAmountMinor, foreignCurrency, exchangeRate } : {};
  }

  private resolveParentId(
    row: StatementRow,
    column: ExportColumn,
    table: NewParent['table'],
  ): string | null {
    const name = this.readText(row, column, MAX_NAME_LENGTH);
    if (name === null) return null;
    return getOrInsert(this.parentIdsByName, `${table} ${name}`, () => {
      const key = normalizeText(name);
      const parent = listRows(this.ledger, table).find(
        (other) => normalizeText(other.name) === key,
      );
      if (parent) return parent.id;
      const id = deriveId('exported-parent', table, key);
      this.newParents.set(id, { table, name });
      return id;
    });
  }
}
