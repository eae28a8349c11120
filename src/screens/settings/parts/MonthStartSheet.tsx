import { buildMonthStartChanges } from '@waypurse/domain/budgets/monthStart';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { getMonthRangeOfDay } from '@waypurse/domain/calendar/month';
import { MAX_MONTH_START_DAY } from '@waypurse/domain/records/tables/account';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { IntegerField } from '@/components/fields/IntegerField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useToday } from '@/data/clock';
import { useCommit, useUser } from '@/data/ledger';

export function MonthStartSheet(): ReactNode {
  const today = useToday();
  const user = useUser();
  const commit = useCommit();
  const form = useForm({
    initialValues: { monthStartDay: user.monthStartDay },
    onSubmit: (values) =>
      commit('Month start day', (ledger) =>
        buildMonthStartChanges(ledger, values.monthStartDay, today),
      ),
  });
  const { monthStartDay } = form.values;
  const isValid = monthStartDay >= 1 && monthStartDay <= MAX_MONTH_START_DAY;
  const range = isValid && getMonthRangeOfDay(today, monthStartDay);

  return (
    <FormSheet
      title="Month start day"
      subtitle="Budgets and monthly totals follow it, past months too."
      form={form}
    >
      <IntegerField
        name="monthStartDay"
        label="Day of the month"
        hint={`From 1 to ${MAX_MONTH_START_DAY}, such as your payday`}
        selectTextOnFocus
      />
      {range && (
        <Banner
          icon="calendar-range"
          message={`This month runs from ${formatDayRange(range, today)}.`}
        />
      )}
    </FormSheet>
  );
}
