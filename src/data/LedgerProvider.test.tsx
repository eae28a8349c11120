/** The steps run outside `act`, which would finish each transition before the next step. */
import { QueryClientProvider } from '@tanstack/react-query';
import { act, useLayoutEffect } from 'react';
import { create as createRenderer } from 'react-test-renderer';
import { create as createStore } from 'zustand';

import { createQueryClient, ledgerQuery } from '@/sync/queries';

import { buildLedger } from '../../test/support/ledger';
import { LedgerProvider, useLedgerState } from './LedgerProvider';

const useIsFocused = createStore(() => false);
let queryClient;
let renderer;
let shownRevisions;

function Probe() {
  const { revision } = useLedgerState();
  useLayoutEffect(() => void shownRevisions.push(revision), [revision]);
  return null;
}

function Screen() {
  return (
    <LedgerProvider isDeferred={!useIsFocused()}>
      <Probe />
    </LedgerProvider>
  );
}

/** Leaves transitions pending. React Query notifies in a microtask. */
async function finishUrgentRenders() {
  await Promise.resolve();
  renderer.unstable_flushSync(() => {});
}

async function waitUntilShown(revision) {
  while (shownRevisions.at(-1) !== revision) await new Promise((resolve) => setTimeout(resolve));
}

function publishState(revision, urgentRevision) {
  const ledger = buildLedger();
  const state = { confirmed: ledger, visible: ledger, revision, urgentRevision };
  queryClient.setQueryData(ledgerQuery.queryKey, state);
}

function publishSave() {
  publishState(2, 2);
  return finishUrgentRenders();
}

function publishSync() {
  publishState(3, 2);
  return finishUrgentRenders();
}

function focusScreen() {
  useIsFocused.setState(true);
  return finishUrgentRenders();
}

beforeEach(async () => {
  shownRevisions = [];
  useIsFocused.setState(false);
  queryClient = createQueryClient();
  publishState(1, 1);
  await act(async () => {
    renderer = createRenderer(
      <QueryClientProvider client={queryClient}>
        <Screen />
      </QueryClientProvider>,
      { unstable_isConcurrent: true },
    );
  });
  jest.replaceProperty(globalThis, 'IS_REACT_ACT_ENVIRONMENT', false);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await act(async () => renderer.unmount());
});

test('a hidden screen renders a save later', async () => {
  await publishSave();
  expect(shownRevisions).toEqual([1]);
  await waitUntilShown(2);
});

test('a screen that opens after a save has synced shows it at once', async () => {
  await publishSave();
  await publishSync();
  await focusScreen();
  expect(shownRevisions).toEqual([1, 3]);
});

test('a screen that opens before a save has synced never goes back to the old figures', async () => {
  await publishSave();
  await focusScreen();
  await publishSync();
  await waitUntilShown(3);
  expect(shownRevisions).toEqual([1, 2, 3]);
});
