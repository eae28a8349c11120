/** Which of the store's states a focused screen must render at once. */
import { LedgerDraft } from '@waypurse/domain/ledger/LedgerDraft';

import { createAccountApi } from '@/api/httpBackend';

import { buildRow } from '../support/ledger';
import { setUpPhones } from './setUpPhones';

const context = setUpPhones();
const getState = () => context.phone.account.store.getState();

test('a save is urgent', async () => {
  context.phone.goOffline();
  const { revision } = getState();
  await context.phone.addRow('expenses');
  expect(getState().urgentRevision).toBeGreaterThan(revision);
});

test('a save stays the urgent revision once it has synced', async () => {
  const { phone } = context;
  phone.goOffline();
  await phone.addRow('expenses');
  const { revision } = getState();
  phone.goOnline();
  await phone.sync();
  expect(getState()).toMatchObject({ revision: revision + 1, urgentRevision: revision });
});

test('a pull that rescales the amounts is urgent', async () => {
  const { revision } = getState();
  await createAccountApi(context.otherPhone.account.send).changeCurrency('KWD');
  await context.phone.sync();
  expect(getState().urgentRevision).toBeGreaterThan(revision);
});

test('a pull that brings a file’s row is urgent', async () => {
  const { revision, confirmed } = getState();
  const draft = new LedgerDraft(confirmed);
  draft.putRow('attachments', buildRow('attachments'));
  const { store } = context.phone.account;
  await store.storePull({ ...store.getPullState(), confirmed: draft.toLedger() }, []);
  expect(getState().urgentRevision).toBeGreaterThan(revision);
});
