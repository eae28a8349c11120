import { getHomeAmount, getPaidUnit } from '@waypurse/domain/expenses/purchaseDraft';
import { deriveRate } from '@waypurse/domain/money/exchange';
import type { ReactNode } from 'react';

import { useAmountCodec } from '@/components/fields/AmountField';
import { TypedField } from '@/components/fields/TypedField';
import { rateCodec } from '@/components/forms/codecs';
import { FieldRow } from '@/components/forms/FieldRow';
import { useFormContext } from '@/components/forms/FormContext';
import { useUser } from '@/data/ledger';

import type { PurchaseValues } from './usePurchaseEditor';

/** The rate and the cost in the account's currency. Typing either one fills in the other. */
export function ExchangeFields(): ReactNode {
  const user = useUser();
  const { values, initialValues, setValues } = useFormContext<PurchaseValues>();
  const amountCodec = useAmountCodec('homeAmountMinor', user);
  const foreignCurrency = getPaidUnit(values, user).currency;
  const { amountMinor: foreignAmountMinor } = values;
  const homeAmountMinor = getHomeAmount(values, initialValues, user).amountMinor ?? null;
  const impliedRate =
    foreignAmountMinor && homeAmountMinor
      ? deriveRate({ foreignAmountMinor, foreignCurrency }, homeAmountMinor, user)
      : null;

  return (
    <FieldRow>
      <TypedField
        name="exchangeRate"
        label="Rate"
        placeholder={`${user.currency} per ${foreignCurrency}`}
        codec={{ ...rateCodec, format: (rate) => rateCodec.format(rate ?? impliedRate) }}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={() => setValues({ homeAmountMinor: null })}
      />
      <TypedField
        name="homeAmountMinor"
        label={`Cost in ${user.currency}`}
        placeholder={amountCodec.format(0)}
        codec={{ ...amountCodec, format: () => amountCodec.format(homeAmountMinor) }}
        inputMode="decimal"
        selectTextOnFocus
        onChangeText={() => setValues({ exchangeRate: null })}
      />
    </FieldRow>
  );
}
