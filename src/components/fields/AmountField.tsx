import type { MoneyUnit } from '@waypurse/domain/money/amount';
import { getCurrency } from '@waypurse/domain/money/currency';
import { formatPlainAmount } from '@waypurse/domain/money/format';
import { getIn } from 'formik';
import type { ReactNode } from 'react';

import { useUser } from '@/data/ledger';

import { createAmountCodec } from '../forms/codecs';
import { useFormContext } from '../forms/FormContext';
import type { TextCodec } from '../forms/useTypedField';
import { Text } from '../Text';
import { type InputFieldProps, TypedField } from './TypedField';

export function useAmountCodec(name: string, unit: MoneyUnit): TextCodec<number | null> {
  const { initialValues } = useFormContext();
  return createAmountCodec(unit, getIn(initialValues, name));
}

/** Its value is minor units of `unit` (by default the account's), or null when blank. */
export function AmountField({ unit, ...field }: InputFieldProps & { unit?: MoneyUnit }): ReactNode {
  const user = useUser();
  const moneyUnit = unit ?? user;
  const codec = useAmountCodec(field.name, moneyUnit);
  return (
    <TypedField
      codec={codec}
      inputMode="decimal"
      placeholder={formatPlainAmount(0, moneyUnit)}
      leading={
        <Text variant="rowTitle" color="secondaryText">
          {getCurrency(moneyUnit.currency).symbol}
        </Text>
      }
      {...field}
    />
  );
}
