import type { Day } from '@waypurse/domain/calendar/day';
import type { ComponentType } from 'react';

import type { Biometrics } from './biometrics';
import type { Files } from './files';
import type { Notifier } from './notifier';
import type { Cryptography, KeyValueStorage, SecretStorage } from './storage';

export interface Connectivity {
  /** Reports changes as a hint; real calls decide. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Haptics {
  play(feedback: 'selection' | 'impact' | 'success' | 'warning'): void;
}

/** An inline picker, which the app shows inside its own sheet. */
export interface PickerProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

/** Everything that an entry point hands to the app. */
export interface Device {
  apiUrl: string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  cryptography: Cryptography;
  connectivity: Connectivity;
  files: Files;
  haptics: Haptics;
  notifier: Notifier;
  biometrics: Biometrics;
  /** Makes the system hide the app's content in the app switcher. */
  setSwitcherProtection(isEnabled: boolean): void;
  /** The ISO 4217 code of the phone's region, if it has one. */
  getLocaleCurrency(): string | null;
  DayPicker: ComponentType<PickerProps<Day>>;
  /** Its value is `HH:mm`. */
  TimePicker: ComponentType<PickerProps<string>>;
  /** Resolves when the chart modules may be imported. */
  loadChartEngine(): Promise<void>;
}
