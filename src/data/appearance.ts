import { memoizeByIdentity } from '@waypurse/domain/collections/maps';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useDevice } from '@/device/DeviceContext';
import type { KeyValueStorage } from '@/device/storage';

export type ThemePreference = 'light' | 'dark' | 'system';

const getAppearanceStore = memoizeByIdentity((storage: KeyValueStorage) =>
  createStore(
    persist((): { appearance: ThemePreference } => ({ appearance: 'system' }), {
      name: 'appearance',
      version: 1,
      storage: createJSONStorage(() => ({
        getItem: async (key) => (await storage.multiGet([key]))[0]?.[1] ?? null,
        setItem: (key, value) => storage.setItem(key, value),
        removeItem: (key) => storage.multiRemove([key]),
      })),
    }),
  ),
);

/** A choice of the phone, not of an account, so that it holds on the sign-in screen too. */
export function useAppearance(): [
  appearance: ThemePreference,
  setAppearance: (value: ThemePreference) => void,
] {
  const store = getAppearanceStore(useDevice().storage);
  const { appearance } = useStore(store);
  return [appearance, (value) => store.setState({ appearance: value })];
}
