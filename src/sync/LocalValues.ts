import { createStore } from 'zustand';

import type { EncryptedStorage } from './EncryptedStorage';
import { Mutex } from './Mutex';

const VALUE_PREFIX = 'value/';

/** A small JSON value that one account keeps on one phone, encrypted and never synced. */
export interface LocalValue<Value> {
  name: string;
  defaultValue: Value;
}

export class LocalValues {
  readonly state = createStore<Record<string, unknown>>(() => ({}));
  private readonly mutex = new Mutex();

  constructor(private readonly storage: EncryptedStorage) {}

  async loadValues(): Promise<void> {
    await Promise.all(
      this.storage.listNames(VALUE_PREFIX).map(async (name) => {
        this.state.setState({
          [name.slice(VALUE_PREFIX.length)]: await this.storage.readValue(name),
        });
      }),
    );
  }

  getValue<Value>({ name, defaultValue }: LocalValue<Value>): Value {
    return (this.state.getState()[name] as Value | null | undefined) ?? defaultValue;
  }

  /** Resolves once the new value is on disk and visible. */
  updateValue<Value>(
    definition: LocalValue<Value>,
    update: (current: Value) => Value,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const value = update(this.getValue(definition));
      await this.storage.writeValue(VALUE_PREFIX + definition.name, value);
      this.state.setState({ [definition.name]: value });
    });
  }
}
