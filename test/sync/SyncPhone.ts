import { randomUUID } from 'node:crypto';

import { listRows } from '@waypurse/domain/ledger/ledger';
import { createRow } from '@waypurse/domain/writes/changes';

import { NetworkError } from '@/api/errors';
import { Session } from '@/auth/Session';

import { REQUIRED_VALUES } from '../support/ledger';
import { createMemoryDevice, MemorySecrets, MemoryStorage } from '../support/memoryDevice';

/** The app's real session, cache, queue and sync on an in-memory device, without any screen. */
export class SyncPhone {
  device = createMemoryDevice();
  clockOffsetMs = 0;
  /** Handles each request. `forward` sends it to the server. */
  intercept = (_request, forward) => forward();
  requestedUrls = [];
  session;

  constructor(
    private readonly send,
    private readonly getTime = () => Date.now(),
  ) {
    this.session = this.createSession();
  }

  get state() {
    return this.session.state.getState();
  }

  get account() {
    return this.state.account;
  }

  get ledger() {
    return this.account.store.getState()?.visible;
  }

  get entries() {
    return this.account.store.listEntries();
  }

  listRows(table) {
    return listRows(this.ledger, table);
  }

  sync() {
    return this.account.synchronizer.requestSync();
  }

  commit(...changes) {
    return this.account.writer.commit('Test action', changes);
  }

  async addRow(table, values = {}) {
    const id = randomUUID();
    await this.commit(createRow(table, id, { ...REQUIRED_VALUES[table], ...values }));
    return id;
  }

  goOffline() {
    this.intercept = () => Promise.reject(new NetworkError('offline'));
  }

  goOnline() {
    this.intercept = (_request, forward) => forward();
  }

  /** Ends the process without warning and starts a new one on a copy of what it had stored. */
  async restart() {
    this.session.closeAccount();
    this.device = {
      ...this.device,
      storage: new MemoryStorage(new Map(this.device.storage.values)),
      secrets: new MemorySecrets(new Map(this.device.secrets.values)),
    };
    this.session = this.createSession();
    await this.session.restoreSession();
  }

  private createSession() {
    return new Session({
      device: this.device,
      getTime: () => this.getTime() + this.clockOffsetMs,
      send: async (request) => {
        this.requestedUrls.push(request.url);
        return this.intercept(request, () => this.send(request));
      },
    });
  }
}
