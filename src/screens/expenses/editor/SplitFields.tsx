import { getPaidUnit, type PartDraft } from '@waypurse/domain/expenses/purchaseDraft';
import { MAX_PART_COUNT } from '@waypurse/domain/expenses/purchases';
import {
  describeImbalance,
  getBlankPartAmount,
  SPLIT_TOTAL_FIELD,
} from '@waypurse/domain/expenses/split';
import { formatMoney, formatPlainAmount } from '@waypurse/domain/money/format';
import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';
import type { Category } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { AmountField } from '@/components/fields/AmountField';
import { Field } from '@/components/forms/Field';
import { useFormContext } from '@/components/forms/FormContext';
import { Inline, Stack } from '@/components/layout/Stack';
import { useWindowTraits } from '@/components/useWindowTraits';
import { useUser } from '@/data/ledger';

import { PartCategoryChip } from './PartCategoryChip';
import type { PurchaseValues } from './usePurchaseEditor';

interface SplitProps {
  categories: readonly Category[];
}

/** A blank part in the first category that `parts` does not use. */
function createPart(categories: readonly Category[], parts: readonly PartDraft[]): PartDraft {
  const unused = categories.find(({ id }) => parts.every((part) => part.categoryId !== id));
  return { categoryId: unused?.id ?? OTHER_CATEGORY_ID, amountMinor: null };
}

/** Starts a split, or joins its parts again. */
export function SplitChip({ categories }: SplitProps): ReactNode {
  const { values, setValues, setActiveField } = useFormContext<PurchaseValues>();
  const isSplit = values.parts.length > 0;

  function startSplit(): void {
    const mainPart = { categoryId: values.categoryId ?? OTHER_CATEGORY_ID, amountMinor: null };
    setValues({ parts: [mainPart, createPart(categories, [mainPart])] });
    setActiveField(SPLIT_TOTAL_FIELD);
  }

  return (
    <Chip
      role="checkbox"
      icon="call-split"
      label="Split"
      isSelected={isSplit}
      onPress={isSplit ? () => setValues({ parts: [] }) : startSplit}
    />
  );
}

/** A category and an amount for each part of a split. */
export function SplitFields({ categories }: SplitProps): ReactNode {
  const user = useUser();
  const { hasLargeText } = useWindowTraits();
  const { values, setValue, setValues, setError } = useFormContext<PurchaseValues>();
  const { parts } = values;
  const unit = getPaidUnit(values, user);
  const totalMinor = values.amountMinor ?? 0;
  const status = parts.every((part) => part.amountMinor === null)
    ? 'Leave one part blank, and it takes the rest'
    : (describeImbalance(totalMinor, parts, unit) ??
      `The parts add up to ${formatMoney(totalMinor, unit)}`);
  const vehicleNote = values.vehicleId ? ' Only the first part is the vehicle’s cost.' : '';

  function removePart(index: number): void {
    const remaining = parts.filter((_, partIndex) => partIndex !== index);
    setValues({
      parts: remaining.length > 1 ? remaining : [],
      categoryId: remaining[0]?.categoryId,
    });
    setError(SPLIT_TOTAL_FIELD, undefined);
  }

  return (
    <Field name={SPLIT_TOTAL_FIELD} label="Split between" hint={`${status}.${vehicleNote}`}>
      {parts.map((_, index) => (
        <Inline key={index} gap="xs" wrap={hasLargeText}>
          <Stack fill={!hasLargeText} style={hasLargeText && styles.fullWidth}>
            <PartCategoryChip index={index} />
          </Stack>
          <Stack fill>
            <AmountField
              name={`parts.${index}.amountMinor`}
              label={`Part ${index + 1}`}
              isLabelHidden
              unit={unit}
              placeholder={formatPlainAmount(getBlankPartAmount(totalMinor, parts) ?? 0, unit)}
              selectTextOnFocus
              onChangeText={() => setError(SPLIT_TOTAL_FIELD, undefined)}
            />
          </Stack>
          <IconButton
            icon="close"
            label={`Remove part ${index + 1}`}
            variant="plain"
            onPress={() => removePart(index)}
          />
        </Inline>
      ))}
      {parts.length < MAX_PART_COUNT && (
        <Inline>
          <Button
            variant="text"
            icon="plus"
            label="Add a part"
            onPress={() => setValue(`parts.${parts.length}`, createPart(categories, parts))}
          />
        </Inline>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } });
