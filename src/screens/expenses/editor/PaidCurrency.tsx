import { findTripCurrency } from '@waypurse/domain/expenses/foreign';
import { getPaidUnit } from '@waypurse/domain/expenses/purchaseDraft';
import { getCurrency } from '@waypurse/domain/money/currency';
import { formatPlainAmount } from '@waypurse/domain/money/format';
import { getIn } from 'formik';
import type { ReactNode } from 'react';

import { Chip } from '@/components/controls/Chip';
import { ChipGroup } from '@/components/controls/ChipGroup';
import { listCurrencyOptions } from '@/components/fields/CurrencyField';
import { useFormContext } from '@/components/forms/FormContext';
import { Stack } from '@/components/layout/Stack';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { useLedger, useUser } from '@/data/ledger';

import type { PurchaseValues } from './usePurchaseEditor';

interface PaidCurrencyState {
  currency: string;
  /** The currency of the linked event's latest foreign expense. */
  tripCurrency: string | undefined;
  setCurrency(currency: string): void;
}

function usePaidCurrency(): PaidCurrencyState {
  const user = useUser();
  const form = useFormContext<PurchaseValues>();
  const paidUnit = getPaidUnit(form.values, user);
  const trip = findTripCurrency(useLedger(), form.values.eventId);

  /** Typed text is parsed again in the new currency, so the digits on screen stay as they are. */
  function keepAmountText(name: string): void {
    const value: number | null = getIn(form.values, name);
    if (value === null || form.typedTexts[name]) return;
    form.setTypedText(name, {
      value,
      text: formatPlainAmount(value, paidUnit).replace(/\.0+$/, ''),
    });
  }

  function setCurrency(currency: string): void {
    if (currency === paidUnit.currency) return;
    keepAmountText('amountMinor');
    form.values.parts.forEach((_, index) => keepAmountText(`parts.${index}.amountMinor`));

    const foreignCurrency = currency === user.currency ? null : currency;
    const exchangeRate = currency === trip?.foreignCurrency ? trip.exchangeRate : null;
    form.setValues({ foreignCurrency, exchangeRate, homeAmountMinor: null });
    if (foreignCurrency !== null && exchangeRate === null) form.setActiveField('exchangeRate');
  }

  return { currency: paidUnit.currency, tripCurrency: trip?.foreignCurrency, setCurrency };
}

/** Opens the list of every currency. */
export function PaidCurrencyChip(): ReactNode {
  const user = useUser();
  const { currency, setCurrency } = usePaidCurrency();
  return (
    <Chip
      label={currency}
      accessibleName={`Currency: ${getCurrency(currency).name}`}
      isSelected={currency !== user.currency}
      hasMenu
      onPress={() =>
        openOptionSheet({
          title: 'Paid in',
          options: listCurrencyOptions(user.currency),
          value: currency,
          onSelect: setCurrency,
        })
      }
    />
  );
}

/** One tap between the account's currency and the trip's. Absent unless the trip has one. */
export function TripCurrencyChoice(): ReactNode {
  const user = useUser();
  const { currency, tripCurrency, setCurrency } = usePaidCurrency();
  if (tripCurrency === undefined) return null;
  return (
    <Stack align="center">
      <ChipGroup
        label="Currency"
        options={[user.currency, tripCurrency].map((code) => ({
          value: code,
          label: `Paid in ${code}`,
        }))}
        value={currency}
        onChange={setCurrency}
        wrap
      />
    </Stack>
  );
}
