import { buildIncomeSeries, type IncomeSchedule } from '@waypurse/domain/incomes/repeating';
import { formatMoney } from '@waypurse/domain/money/format';

import type { RowDraft } from '@/components/forms/rowDraft';
import {
  type EditorProps,
  type RecordEditor,
  useRecordEditor,
} from '@/components/forms/useRecordEditor';
import { joinFacts } from '@/components/joinFacts';
import { useToday } from '@/data/clock';
import { useUser } from '@/data/ledger';

interface ScheduleValues {
  schedule: IncomeSchedule | null;
}

export type IncomeValues = RowDraft<'incomes'> & ScheduleValues;

export function useIncomeEditor(props: EditorProps<'incomes'>): RecordEditor<IncomeValues> {
  const user = useUser();
  const today = useToday();
  return useRecordEditor('incomes', props, {
    noun: 'income',
    getName: ({ source, amountMinor }) =>
      joinFacts(source, amountMinor !== null && formatMoney(amountMinor, user)),
    defaults: { date: today },
    getExtraValues: (): ScheduleValues => ({ schedule: null }),
    buildChanges(save, { schedule, amountMinor, date, source }, ledger) {
      if (schedule === null || amountMinor === null || date === null) return [save];
      const income = { id: save.id, amountMinor, date, source };
      return [save, ...buildIncomeSeries(ledger, income, schedule)];
    },
  });
}
