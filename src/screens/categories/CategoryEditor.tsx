import { describeCategoryDeletion } from '@waypurse/domain/categories/deletion';
import { assertUniqueCategoryName } from '@waypurse/domain/categories/queries';
import { OTHER_CATEGORY_ID } from '@waypurse/domain/records/defaultCategories';
import type { ReactNode } from 'react';

import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { type EditorProps, useRecordEditor } from '@/components/forms/useRecordEditor';
import { useCurrentMonth } from '@/data/clock';
import { RolloverField } from '@/screens/budgets/RolloverField';

import { AppearanceFields } from './parts/AppearanceFields';

export function CategoryEditor(props: EditorProps<'categories'>): ReactNode {
  const isFallback = props.initial?.id === OTHER_CATEGORY_ID;
  const month = useCurrentMonth();
  const { id, sheetProps } = useRecordEditor('categories', props, {
    noun: 'category',
    getName: (category) => category.name,
    defaults: { icon: 'tag', color: 'teal' },
    buildChanges(save, { name }, ledger) {
      assertUniqueCategoryName(ledger, save.id, name ?? '');
      return [save];
    },
    isDeletable: !isFallback,
    describeDeletion: describeCategoryDeletion,
  });

  return (
    <FormSheet {...sheetProps}>
      <TextField
        name="name"
        label="Name"
        placeholder="Such as Pets or Gifts"
        hint={
          isFallback
            ? 'It takes the expenses of deleted categories, so it always stays.'
            : undefined
        }
      />
      <AppearanceFields />
      <RolloverField categoryId={id} month={month} />
    </FormSheet>
  );
}
