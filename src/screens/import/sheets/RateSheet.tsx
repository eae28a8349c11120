import * as field from '@waypurse/domain/records/fields';
import type { ReactNode } from 'react';
import { object } from 'yup';

import { TypedField } from '@/components/fields/TypedField';
import { rateCodec } from '@/components/forms/codecs';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { useUser } from '@/data/ledger';

const rateSchema = object({ rate: field.exchangeRate });

type Rates = Readonly<Record<string, string>>;

interface RateSheetProps {
  currency: string;
  rates: Rates | undefined;
  onChange(choices: { rates: Rates }): void;
}

export function RateSheet({ currency, rates, onChange }: RateSheetProps): ReactNode {
  const homeCurrency = useUser().currency;
  const form = useForm({
    initialValues: { rate: rates?.[currency] ?? '' },
    validationSchema: rateSchema,
    onSubmit: async ({ rate }) => onChange({ rates: { ...rates, [currency]: rate } }),
  });
  return (
    <FormSheet title={`Rate for ${currency}`} form={form} submitLabel="Use this rate">
      <TypedField
        name="rate"
        label={`1 ${currency} in ${homeCurrency}`}
        hint={`It applies to every ${currency} row of this file. Expenses keep their ${currency} amount too.`}
        inputMode="decimal"
        codec={rateCodec}
      />
    </FormSheet>
  );
}
