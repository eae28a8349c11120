import { listCategories } from '@waypurse/domain/categories/queries';
import type { Category } from '@waypurse/domain/records/schema';
import type { ReactNode } from 'react';

import { useLedger } from '@/data/ledger';

import { NONE_OPTION, toCategoryOption } from '../controls/option';
import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';

interface CategoryFieldProps extends Omit<ChoiceFieldProps<string | null>, 'options'> {
  /** The categories to offer, in order. The default is all of them. */
  categories?: readonly Category[];
}

/** Its value is a category id. An optional one also offers "None", which is null. */
export function CategoryField({ categories, ...field }: CategoryFieldProps): ReactNode {
  const ledger = useLedger();
  const options = (categories ?? listCategories(ledger)).map(toCategoryOption);
  return (
    <ChoiceField options={field.isOptional ? [NONE_OPTION, ...options] : options} {...field} />
  );
}
