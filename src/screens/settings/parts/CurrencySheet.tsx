import { getNativeUnit, scaleAmount } from '@waypurse/domain/money/amount';
import { formatMoney } from '@waypurse/domain/money/format';
import type { ReactNode } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { reportOutcome } from '@/components/feedback/failure';
import { showToast } from '@/components/feedback/toast';
import { CurrencyField } from '@/components/fields/CurrencyField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useUser } from '@/data/ledger';
import { useUserActions } from '@/data/user';

const EXAMPLE_MAJOR_AMOUNT = 50;

function formatExample(currency: string): string {
  const unit = getNativeUnit(currency);
  return formatMoney(scaleAmount(EXAMPLE_MAJOR_AMOUNT, 0, unit.minorDigits), unit);
}

export function CurrencySheet(): ReactNode {
  const previousCurrency = useUser().currency;
  const { changeCurrency } = useUserActions();
  const undoChange = (): Promise<boolean> =>
    reportOutcome(changeCurrency(previousCurrency), {
      title: `Currency is ${previousCurrency} again`,
    });

  const form = useForm({
    initialValues: { currency: previousCurrency },
    async onSubmit({ currency }) {
      await changeCurrency(currency);
      showToast({
        title: `Currency is now ${currency}`,
        action: { label: 'Undo', onPress: undoChange },
      });
    },
  });
  const example = form.isDirty
    ? `${formatExample(form.initialValues.currency)} becomes ${formatExample(form.values.currency)}.`
    : 'Only its symbol changes.';

  return (
    <FormSheet title="Change currency" form={form} isSubmitDisabled={!form.isDirty}>
      <CurrencyField name="currency" label="Currency" />
      <Banner
        title="Nothing is converted"
        message={`Every amount keeps its number. ${example} You can change back at any time.`}
      />
    </FormSheet>
  );
}
