import { setImmediate as flushPromises } from 'node:timers/promises';

import { EMPTY_LEDGER } from '@waypurse/domain/ledger/ledger';

import { createAuthorizedTransport } from '@/api/authorizedTransport';
import { NetworkError } from '@/api/errors';
import { createAccountApi, createAuthApi, createSyncApi } from '@/api/httpBackend';
import { readSession } from '@/auth/storedSession';
import { pullChanges } from '@/sync/pull';

import { generateCredentials } from '../support/credentials';
import { nodeCryptography } from '../support/memoryDevice';
import { SyncPhone } from '../sync/SyncPhone';
import { FaultyNetwork } from './FaultyNetwork';
import { SeededRandom } from './SeededRandom';
import { drawChanges } from './userActions';

const PHONE_COUNT = 3;
const STEP_COUNT = 300;
const MINUTE_MS = 60_000;
const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const STEP_WEIGHTS = {
  deliverMessage: 150,
  performUserAction: 30,
  requestSync: 8,
  toggleOffline: 3,
  scheduleCrash: 3,
  toggleFullDisk: 2,
  expireAccessTokens: 1,
  revokeSession: 1,
  changeCurrency: 1,
};

/** One seeded history of three phones that share an account. */
export class Simulation {
  /** The queue entry of each action that a phone reported as saved. */
  readonly savedEntries = [];
  /** The server's ledger after each batch that it applied. */
  readonly serverLedgers = [];
  readonly phones = [];
  private readonly credentials = generateCredentials();
  private readonly crashedPhones = new Set();
  private readonly random;
  private readonly network;
  private offlinePhone;
  private phoneWithFullDisk;
  private observerTransport;
  private observed = { confirmed: EMPTY_LEDGER, cursors: {} };

  constructor(
    seed,
    private readonly server,
    private readonly userActions,
    private readonly countEvent,
  ) {
    this.random = new SeededRandom(seed);
    this.network = new FaultyNetwork(this.random, countEvent);
  }

  async runHistory() {
    await this.createAccountAndPhones();
    await this.settlePhones();
    this.network.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      this.server.clock.advanceBy(this.random.drawInteger(0, 2000));
      const step = this.random.drawWeighted(STEP_WEIGHTS);
      await this[step](this.random.drawItem(this.phones));
      await flushPromises();
      await this.recoverPhones();
    }
    this.network.hasFaults = false;
    await this.settlePhones();
    await this.observeServer();
    for (const phone of this.phones) phone.session.closeAccount();
  }

  private async createAccountAndPhones() {
    const { send, clock } = this.server;
    const tokens = await createAuthApi(send).signUp({ ...this.credentials, currency: 'JPY' });
    this.observerTransport = createAuthorizedTransport(send, tokens, { onTokensRefreshed() {} });
    const sendAndObserve = async (request) => {
      const reply = await send(request);
      if (request.url === '/batch') await this.observeServer();
      return reply;
    };

    for (let index = 0; index < PHONE_COUNT; index++) {
      const phone = new SyncPhone(sendAndObserve, () => clock.now());
      phone.device.cryptography = { ...nodeCryptography, createId: () => this.random.drawId() };
      phone.clockOffsetMs = this.random.drawInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS);
      phone.intercept = ({ url }, forward) => {
        if (url === '/auth/login') return forward();
        if (phone === this.offlinePhone) throw new NetworkError('offline');
        return this.network.sendRequest(forward);
      };
      await phone.session.signIn(this.credentials);
      this.phones.push(phone);
    }
  }

  private async observeServer() {
    this.observed = await pullChanges(createSyncApi(this.observerTransport), this.observed);
    this.serverLedgers.push(this.observed.confirmed);
  }

  /** Restarts each phone that crashed, and signs in again where the session was refused. */
  private async recoverPhones() {
    for (const phone of this.phones) {
      if (!this.crashedPhones.delete(phone) && phone.account) continue;
      await phone.restart();
      if (!phone.account) await phone.session.signIn(this.credentials);
    }
  }

  /** With no more faults: one round to notice revoked sessions, one to push, and one to pull. */
  private async settlePhones() {
    this.offlinePhone = undefined;
    for (const phone of this.phones) phone.device.storage.failAfterWrites(Infinity);
    for (let round = 0; round < 3; round++) {
      for (const phone of this.phones) void phone.sync();
      await flushPromises();
      while (!this.network.isIdle) {
        await this.network.deliverNext();
        await flushPromises();
      }
      await this.recoverPhones();
    }
    // What a phone holds must also be what it has on disk.
    for (const phone of this.phones) {
      await phone.restart();
      await phone.account.store.loadHistory();
    }
  }

  deliverMessage() {
    return this.network.deliverNext();
  }

  requestSync(phone) {
    void phone.sync();
  }

  async performUserAction(phone) {
    const now = new Date(this.server.clock.now() + phone.clockOffsetMs).toISOString();
    const previousEntry = phone.entries.at(-1);
    try {
      await phone.account.writer.commit('Action', (ledger) =>
        drawChanges(this.userActions, this.random, ledger, now),
      );
    } catch (error) {
      if (error.message !== 'The disk is full') throw error;
      return this.countEvent('failedSave');
    }
    if (phone.entries.at(-1) === previousEntry) return;
    this.savedEntries.push(phone.entries.at(-1));
    this.countEvent('savedAction');
  }

  toggleOffline(phone) {
    this.offlinePhone = this.offlinePhone ? undefined : phone;
  }

  scheduleCrash(phone) {
    phone.device.storage.failAfterWrites(this.random.drawInteger(0, 6), () => {
      if (!this.crashedPhones.has(phone)) this.countEvent('crash');
      this.crashedPhones.add(phone);
    });
  }

  toggleFullDisk(phone) {
    this.phoneWithFullDisk?.device.storage.failAfterWrites(Infinity);
    this.phoneWithFullDisk = this.phoneWithFullDisk ? undefined : phone;
    this.phoneWithFullDisk?.device.storage.failAfterWrites(0);
  }

  expireAccessTokens() {
    this.server.clock.advanceBy(16 * MINUTE_MS);
  }

  async revokeSession(phone) {
    const { tokens } = await readSession(phone.device);
    await createAuthApi(this.server.send).revokeSession(tokens.refreshToken);
    this.countEvent('revokedSession');
  }

  changeCurrency() {
    const currency = this.random.drawItem(['JPY', 'GBP', 'KWD']);
    return createAccountApi(this.observerTransport).changeCurrency(currency);
  }
}
