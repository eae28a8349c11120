import type { ReactNode } from 'react';

import { FilterChip } from '@/components/controls/FilterChip';
import { toCategoryOption } from '@/components/controls/option';
import { useFieldState } from '@/components/forms/FormContext';
import { useCategories } from '@/data/ledger';

export function PartCategoryChip({ index }: { index: number }): ReactNode {
  const options = useCategories().map(toCategoryOption);
  const { value, setValue } = useFieldState<string | null>(`parts.${index}.categoryId`);
  return (
    <FilterChip
      label={`Part ${index + 1} category`}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
