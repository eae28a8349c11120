import type { Month } from '@waypurse/domain/calendar/month';
import { EMPTY_LEDGER, type Ledger } from '@waypurse/domain/ledger/ledger';
import { TABLE_NAMES } from '@waypurse/domain/records/tableNames';
import { useState } from 'react';

const OTHER_TABLES = TABLE_NAMES.filter((table) => table !== 'expenses');
/** Makes a query for expenses throw, instead of finding none. */
const NO_MONTH_LOADED = { firstLoadedMonth: '9999-12' as Month, storedTotals: new Map() };

function omitExpenses({ tables }: Ledger): Ledger {
  return { ...EMPTY_LEDGER, tables: { ...tables, expenses: new Map() }, partial: NO_MONTH_LOADED };
}

/** The other tables of `ledger`, in an object that keeps its identity until one of them changes. */
export function useLedgerWithoutExpenses(ledger: Ledger): Ledger {
  const [stable, setStable] = useState(() => omitExpenses(ledger));
  if (OTHER_TABLES.some((table) => stable.tables[table] !== ledger.tables[table])) {
    setStable(omitExpenses(ledger));
  }
  return stable;
}
