import { formatCount } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { NONE_OPTION } from '@/components/controls/option';
import { CategoryField } from '@/components/fields/CategoryField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { CollapsibleFields } from '@/components/forms/CollapsibleFields';
import { useFormContext } from '@/components/forms/FormContext';
import { joinFacts } from '@/components/joinFacts';
import { useRow } from '@/data/ledger';
import { EventField } from '@/screens/events/EventField';
import { VehicleChoice } from '@/screens/vehicles/VehicleChoice';

import { isService, type ReminderFormValues } from './formValues';

const FIELD_NAMES = ['warnDaysBefore', 'categoryId', 'merchant', 'eventId'];
const WARNING_DAY_COUNTS = [1, 3, 7, 14, 30, 60, 90];

export function MoreDetails(): ReactNode {
  const { values, initialValues } = useFormContext<ReminderFormValues>();
  const { warnDaysBefore, merchant } = values;
  const category = useRow('categories', values.categoryId);
  const event = useRow('events', values.eventId);
  const vehicle = useRow('vehicles', isService(values) ? null : values.vehicleId);
  const warningOptions = [
    ...new Set([null, ...WARNING_DAY_COUNTS, initialValues.warnDaysBefore]),
  ].map((value) => (value === null ? NONE_OPTION : { value, label: formatCount(value, 'day') }));
  const summary = joinFacts(
    warnDaysBefore !== null && `Warn ${formatCount(warnDaysBefore, 'day')} ahead`,
    category?.name,
    merchant,
    vehicle?.name,
    event?.name,
  );

  return (
    <CollapsibleFields
      label="More details"
      summary={summary || 'Warning, category, merchant'}
      fieldNames={FIELD_NAMES}
    >
      {values.dueDay !== null && (
        <ChoiceField<number | null>
          name="warnDaysBefore"
          label="Warn me ahead"
          options={warningOptions}
        />
      )}
      <CategoryField name="categoryId" label="Category" isOptional />
      <TextField
        name="merchant"
        label="Merchant"
        placeholder="Who do you pay?"
        autoCapitalize="words"
        isOptional
      />
      {!isService(values) && <VehicleChoice />}
      <EventField />
    </CollapsibleFields>
  );
}
