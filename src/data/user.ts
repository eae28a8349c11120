import { type RowValues, updateRow } from '@waypurse/domain/writes/changes';

import { createAccountApi } from '@/api/httpBackend';

import { useAccount } from './AccountProvider';

interface UserActions {
  /** Works offline. `label` names the change in the "Not saved" list. */
  updateUser(label: string, values: RowValues<'users'>): Promise<unknown>;
  changeCurrency(currency: string): Promise<void>;
  changePassword(password: string, newPassword: string): Promise<void>;
}

export function useUserActions(): UserActions {
  const { userId, send, synchronizer, writer } = useAccount();
  const api = createAccountApi(send);
  return {
    updateUser: (label, values) => writer.commit(label, [updateRow('users', userId, values)]),
    async changeCurrency(currency) {
      await api.changeCurrency(currency);
      // The currency arrives in a pull, together with any amounts that the server rescaled.
      await synchronizer.requestSync();
    },
    changePassword: api.changePassword,
  };
}
