import { getPaidUnit, isPaidAbroad } from '@waypurse/domain/expenses/purchaseDraft';
import { DEFAULT_CATEGORIES } from '@waypurse/domain/records/defaultCategories';
import type { Category } from '@waypurse/domain/records/schema';
import { type ReactNode, useState } from 'react';

import { CategoryField } from '@/components/fields/CategoryField';
import { RecentDayField } from '@/components/fields/RecentDayField';
import { useFormContext } from '@/components/forms/FormContext';
import { KeypadAmountField } from '@/components/keypad/KeypadAmountField';
import { useWindowTraits } from '@/components/useWindowTraits';
import { useUser } from '@/data/ledger';
import { TripSuggestion } from '@/screens/events/TripSuggestion';
import { VehicleFields } from '@/screens/vehicles/VehicleFields';

import { ExchangeFields } from './ExchangeFields';
import { MerchantField } from './MerchantField';
import { MoreDetails } from './MoreDetails';
import { TripCurrencyChoice } from './PaidCurrency';
import { SplitFields } from './SplitFields';
import type { PurchaseValues } from './usePurchaseEditor';

interface PurchaseFieldsProps {
  /** The id of the purchase's main part. */
  id: string;
  categories: readonly Category[];
  /** False while the category is only a default, which a merchant or vehicle may replace. */
  hasChosenCategory: boolean;
  onKeypadNeeded(isNeeded: boolean): void;
}

export function PurchaseFields({
  id,
  categories,
  hasChosenCategory,
  onKeypadNeeded,
}: PurchaseFieldsProps): ReactNode {
  const user = useUser();
  const { values, initialValues, setValues } = useFormContext<PurchaseValues>();
  const [isCategoryChosen, setIsCategoryChosen] = useState(hasChosenCategory);
  // A short window fits one field above the keypad, and the default category must not be saved unseen.
  const [isCategoryFirst] = useState(useWindowTraits().isShort);
  const isVehicleCost = initialValues.vehicleId !== null;

  function suggestCategory(categoryId: string): void {
    const exists = categories.some((category) => category.id === categoryId);
    if (exists && !isCategoryChosen) setValues({ categoryId });
  }

  const merchantField = (
    <MerchantField onRecognize={({ categoryId }) => suggestCategory(categoryId)} />
  );
  const vehicleFields = (
    <VehicleFields
      onVehicleChange={(vehicleId) => vehicleId && suggestCategory(DEFAULT_CATEGORIES.vehicle.id)}
    />
  );
  return (
    <>
      <KeypadAmountField
        name="amountMinor"
        label="Amount"
        unit={getPaidUnit(values, user)}
        isInflow={values.kind === 'refund'}
        onActivate={() => onKeypadNeeded(true)}
      />
      <TripCurrencyChoice />
      {isPaidAbroad(values, user) && <ExchangeFields />}
      {isVehicleCost && vehicleFields}
      {!isCategoryFirst && merchantField}
      {values.parts.length > 0 ? (
        <SplitFields categories={categories} />
      ) : (
        <CategoryField
          name="categoryId"
          label="Category"
          categories={categories}
          onChange={() => setIsCategoryChosen(true)}
        />
      )}
      {isCategoryFirst && merchantField}
      <TripSuggestion />
      <RecentDayField name="date" label="Date" isLabelHidden />
      <MoreDetails
        id={id}
        categories={categories}
        vehicleFields={isVehicleCost ? null : vehicleFields}
        onToggle={(isExpanded) => onKeypadNeeded(!isExpanded)}
      />
    </>
  );
}
