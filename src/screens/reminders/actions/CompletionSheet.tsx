import type { Reminder } from '@waypurse/domain/records/schema';
import type { Completion } from '@waypurse/domain/reminders/completion';
import { suggestCostType } from '@waypurse/domain/reminders/payment';
import type { ReactNode } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { RecentDayField } from '@/components/fields/RecentDayField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useToday } from '@/data/clock';
import { useRow } from '@/data/ledger';
import { useFixedMinorDigits } from '@/data/sync';
import { COST_TYPE_OPTIONS } from '@/screens/vehicles/costTypes';
import { OdometerField } from '@/screens/vehicles/OdometerField';

import { useReminderActions } from './useReminderActions';

/** Asks what was really paid and when, then marks the occurrence done. */
export function CompletionSheet({ reminder }: { reminder: Reminder }): ReactNode {
  const { title, type, isIncome, expectedAmountMinor } = reminder;
  const today = useToday();
  const vehicle = useRow('vehicles', reminder.vehicleId);
  const { completeOccurrence } = useReminderActions(reminder);
  useFixedMinorDigits();
  const form = useForm<Completion>({
    initialValues: {
      amountMinor: expectedAmountMinor,
      date: today,
      reading: null,
      vehicleCostType: suggestCostType(reminder),
    },
    onSubmit: completeOccurrence,
  });
  const isService = type === 'vehicle_service';
  const costLabel = isService ? 'Actual cost' : 'Amount paid';

  return (
    <FormSheet form={form} title={title} subtitle={vehicle?.name} submitLabel="Mark done">
      <AmountField
        name="amountMinor"
        label={isIncome ? 'Amount received' : costLabel}
        hint={`Logged as ${isIncome ? 'income' : 'an expense'}. Leave it blank to log nothing.`}
        selectTextOnFocus
      />
      <RecentDayField name="date" label="Date" />
      {vehicle && (
        <ChoiceField name="vehicleCostType" label="Cost type" options={COST_TYPE_OPTIONS} />
      )}
      {isService && vehicle && (
        <OdometerField vehicle={vehicle} date={form.values.date} isOptional />
      )}
    </FormSheet>
  );
}
