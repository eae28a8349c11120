import { useStore } from 'zustand';

import type { LocalValue } from '@/sync/LocalValues';

import { useAccount } from './AccountProvider';

/** A value that this account keeps on this phone alone. The setter resolves once it is on disk. */
export function useLocalValue<Value>(
  definition: LocalValue<Value>,
): [value: Value, setValue: (value: Value) => Promise<void>] {
  const { localValues } = useAccount();
  const value = useStore(localValues.state, () => localValues.getValue(definition));
  return [value, (next) => localValues.updateValue(definition, () => next)];
}
