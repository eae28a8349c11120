import { useNavigation } from '@react-navigation/native';
import type { DayRange } from '@waypurse/domain/calendar/day';
import type { ExpenseFilter } from '@waypurse/domain/expenses/filters';
import { getRangeFilter } from '@waypurse/domain/insights/period';

import { useUser } from '@/data/ledger';

/** Returns a function that opens the expenses in `range` that match a filter. */
export function useOpenExpenses(range: DayRange): (filter: ExpenseFilter) => void {
  const navigation = useNavigation();
  const { monthStartDay } = useUser();
  return (filter) =>
    navigation.navigate('FilteredExpenses', { ...getRangeFilter(range, monthStartDay), ...filter });
}
