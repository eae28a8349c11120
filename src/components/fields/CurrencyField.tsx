import { CURRENCIES, getCurrency } from '@waypurse/domain/money/currency';
import { compareNames } from '@waypurse/domain/text/text';
import type { ReactNode } from 'react';

import { NONE_OPTION, type Option } from '../controls/option';
import { useFieldState } from '../forms/FormContext';
import { joinFacts } from '../joinFacts';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

const COMMON_CURRENCY_CODES = ['GBP', 'EUR', 'USD'];
const CODES_BY_NAME = [...CURRENCIES]
  .sort((left, right) => compareNames(left.name, right.name))
  .map((currency) => currency.code);

/** Every currency: `selectedCode`, then the common ones, then the rest by name. */
export function listCurrencyOptions(selectedCode: string | null): Option<string>[] {
  const codes = new Set([selectedCode ?? [], COMMON_CURRENCY_CODES, CODES_BY_NAME].flat());
  return [...codes].map(getCurrency).map(({ code, name, symbol }) => ({
    value: code,
    label: name,
    caption: joinFacts(code, symbol !== code && symbol),
  }));
}

/** Its value is an ISO 4217 code. An optional one also offers "None", which is null. */
export function CurrencyField(
  field: Omit<ChoiceFieldProps<string | null>, 'options' | 'variant'>,
): ReactNode {
  const options = listCurrencyOptions(useFieldState<string | null>(field.name).value);
  return (
    <ChoiceField
      variant="sheet"
      options={field.isOptional ? [NONE_OPTION, ...options] : options}
      {...field}
    />
  );
}
