import { addDays, getLocalDay } from '@waypurse/domain/calendar/day';
import { getUser, listRows } from '@waypurse/domain/ledger/ledger';
import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';
import { deriveBudgetId } from '@waypurse/domain/records/ids';
import { compareStrings } from '@waypurse/domain/text/text';
import { createRow, deleteRow, updateRow, upsertRow } from '@waypurse/domain/writes/changes';

import { REQUIRED_VALUES } from '../support/ledger';

/** Draws from the few rows with the lowest ids, so that phones often change the same one. */
function drawRow({ random, ledger }, table) {
  const rows = listRows(ledger, table).filter(({ id }) => id !== OTHER_CATEGORY_ID);
  return random.drawItem(rows.sort((left, right) => compareStrings(left.id, right.id)).slice(0, 3));
}

function drawExpenseValues(context) {
  const { random, ledger, now } = context;
  return {
    amountMinor: random.drawInteger(1, 999) * 10 ** getUser(ledger).minorDigits,
    date: addDays(getLocalDay(now), -random.drawInteger(0, 300)),
    categoryId: drawRow(context, 'categories')?.id,
    eventId: drawRow(context, 'events')?.id ?? null,
    // Unique, so that the stored note identifies the write that won.
    note: random.drawId(),
  };
}

function addRow({ random }, table, values) {
  return [createRow(table, random.drawId(), { ...REQUIRED_VALUES[table], ...values })];
}

function deleteAnyRow(context, table) {
  const row = drawRow(context, table);
  return row ? [deleteRow(table, row.id)] : [];
}

/** Each entry is a weight and a function that builds the action's changes. */
export const SPENDING_ACTIONS = {
  addExpense: [6, (context) => addRow(context, 'expenses', drawExpenseValues(context))],
  editExpense: [
    6,
    (context) => {
      const expense = drawRow(context, 'expenses');
      return expense ? [updateRow('expenses', expense.id, drawExpenseValues(context))] : [];
    },
  ],
  deleteExpense: [2, (context) => deleteAnyRow(context, 'expenses')],
  deleteCategory: [1, (context) => deleteAnyRow(context, 'categories')],
  addEvent: [1, (context) => addRow(context, 'events')],
  deleteEvent: [1, (context) => deleteAnyRow(context, 'events')],
  setBudget: [
    2,
    (context) => {
      const categoryId = drawRow(context, 'categories')?.id ?? OTHER_CATEGORY_ID;
      const budget = { ...REQUIRED_VALUES.budgets, categoryId };
      return [upsertRow('budgets', deriveBudgetId(budget.month, categoryId), budget)];
    },
  ],
  deleteBudget: [1, (context) => deleteAnyRow(context, 'budgets')],
};

/** One action that a user could take on a phone that shows `ledger`. */
export function drawChanges(actions, random, ledger, now) {
  const weighted = Object.values(actions).flatMap(([weight, build]) => Array(weight).fill(build));
  return random.drawItem(weighted)({ random, ledger, now });
}
