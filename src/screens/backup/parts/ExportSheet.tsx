import type { DayRange } from '@waypurse/domain/calendar/day';
import { formatDayRange } from '@waypurse/domain/calendar/format';
import { listExportedRows } from '@waypurse/domain/export/csv';
import { type ExportPeriod, getExportRange } from '@waypurse/domain/export/periods';
import { END_NOT_BEFORE_START } from '@waypurse/domain/records/tableDefinition';
import { RecordError } from '@waypurse/domain/records/validation';
import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { Banner } from '@/components/feedback/Banner';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { DayField } from '@/components/fields/DayField';
import { FieldRow } from '@/components/forms/FieldRow';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { joinFacts } from '@/components/joinFacts';
import { useToday } from '@/data/clock';
import { useLedger, useUser } from '@/data/ledger';
import { useDevice } from '@/device/DeviceContext';
import { shareCsv } from '@/files/shareCsv';

interface ExportValues extends DayRange {
  period: ExportPeriod | 'custom';
}

const PERIOD_OPTIONS: Option<ExportValues['period']>[] = [
  { value: 'allTime', label: 'All time' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'custom', label: 'Choose dates' },
];

export function ExportSheet(): ReactNode {
  const { files } = useDevice();
  const { monthStartDay } = useUser();
  const ledger = useLedger();
  const today = useToday();

  function getRange({ period, start, end }: ExportValues): DayRange {
    return period === 'custom' ? { start, end } : getExportRange(period, today, monthStartDay);
  }

  const form = useForm<ExportValues>({
    initialValues: { period: 'allTime', ...getExportRange('thisMonth', today, monthStartDay) },
    async onSubmit(values) {
      const range = getRange(values);
      if (range.end < range.start) {
        throw new RecordError('invalid_field', { end: END_NOT_BEFORE_START.message });
      }
      await shareCsv(files, ledger, range);
    },
  });
  const { period } = form.values;
  const range = getRange(form.values);
  const isValidRange = range.start <= range.end;
  const rowCount = listExportedRows(ledger, range).length;

  return (
    <FormSheet
      // A chosen period is not worth a question on closing.
      form={{ ...form, isDirty: false }}
      title="Export CSV"
      subtitle="Expenses, refunds and income"
      submitLabel="Export"
      isSubmitDisabled={isValidRange && rowCount === 0}
    >
      <ChoiceField name="period" label="Period" variant="wrappedChips" options={PERIOD_OPTIONS} />
      {period === 'custom' && (
        <FieldRow>
          <DayField name="start" label="Start date" />
          <DayField name="end" label="End date" />
        </FieldRow>
      )}
      {isValidRange && (
        <Banner
          icon="table"
          tone={rowCount === 0 ? 'warning' : 'brand'}
          message={joinFacts(
            rowCount === 0 ? 'Nothing to export' : formatCount(rowCount, 'row'),
            period !== 'allTime' && formatDayRange(range),
          )}
        />
      )}
    </FormSheet>
  );
}
