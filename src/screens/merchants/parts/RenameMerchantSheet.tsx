import type { Merchant } from '@waypurse/domain/merchants/merchants';
import {
  buildMerchantRename,
  findMergeTarget,
  suggestMergeTargets,
} from '@waypurse/domain/merchants/renaming';
import * as field from '@waypurse/domain/records/fields';
import { formatCount } from '@waypurse/domain/text/text';
import { type ReactNode, useState } from 'react';
import { object } from 'yup';

import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { TextField } from '@/components/fields/TextField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useForm } from '@/components/forms/useForm';
import { Text } from '@/components/Text';
import { useCommitJob, useLedger } from '@/data/ledger';

interface RenameMerchantSheetProps {
  merchant: Merchant;
  onRenamed(name: string): void;
}

const renameSchema = object({ name: field.name });

export function RenameMerchantSheet({ merchant, onRenamed }: RenameMerchantSheetProps): ReactNode {
  // Read once: after the save, the new name would be found as a merge target while the sheet closes.
  const [ledger] = useState(useLedger());
  const commitJob = useCommitJob();
  const form = useForm<{ name: string | null }>({
    initialValues: { name: merchant.name },
    validationSchema: renameSchema,
    async onSubmit(values) {
      const name = values.name ?? merchant.name;
      await commitJob(`Rename ${merchant.name}`, (current) =>
        buildMerchantRename(current, merchant.name, name),
      );
      showToast({ title: `Now called ${name}` });
      onRenamed(name);
    },
  });
  const typedName = form.values.name ?? '';
  const target = findMergeTarget(ledger, merchant.name, typedName);
  const suggestions = suggestMergeTargets(ledger, merchant.name, typedName);
  const expenseCount = formatCount(merchant.expenses.length, 'expense');

  return (
    <FormSheet
      form={form}
      title="Rename or merge"
      subtitle={merchant.name}
      submitLabel={target ? 'Merge' : 'Rename'}
    >
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
      >
        {suggestions.length > 0 && (
          <ChipRow>
            {suggestions.map(({ key, name }) => (
              <Chip
                key={key}
                label={name}
                isSelected={key === target?.key}
                onPress={() => form.setValues({ name })}
              />
            ))}
          </ChipRow>
        )}
      </TextField>
      {target ? (
        <Banner
          tone="warning"
          message={`${expenseCount} will join the ${formatCount(target.expenses.length, 'expense')} at ${target.name}. This can’t be undone.`}
        />
      ) : (
        <Text variant="caption">
          {`Changes ${expenseCount} and any reminders. To merge two spellings, enter the other merchant’s name.`}
        </Text>
      )}
    </FormSheet>
  );
}
