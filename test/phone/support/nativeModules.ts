/** Import this before the library under test. */
import { getOrInsert } from '@waypurse/domain/collections/maps';

const modulesCore = jest.requireMock('expo-modules-core');
const createModuleMock = modulesCore.requireOptionalNativeModule;
const mocksByName = new Map();

/** The mock that the library's JavaScript calls. jest-expo alone makes a new one for each caller. */
export function getNativeModule(name: string) {
  return getOrInsert(
    mocksByName,
    name,
    () => createModuleMock(name) ?? new modulesCore.NativeModule(),
  );
}

modulesCore.requireNativeModule = getNativeModule;
