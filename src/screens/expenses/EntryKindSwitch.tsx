import type { ReactNode } from 'react';

import type { Option } from '@/components/controls/option';
import { SegmentedControl } from '@/components/controls/SegmentedControl';

export type EntryKind = 'expense' | 'income';

const OPTIONS: Option<EntryKind>[] = [
  { value: 'expense', label: 'Expense' },
  { value: 'income', label: 'Income' },
];

interface EntryKindSwitchProps {
  value: EntryKind;
  onChange(kind: EntryKind): void;
}

export function EntryKindSwitch(props: EntryKindSwitchProps): ReactNode {
  return <SegmentedControl label="Expense or income" options={OPTIONS} {...props} />;
}
