import { ApiError, NetworkError } from '@/api/errors';

const FAULT_WEIGHTS = {
  none: 24,
  lostRequest: 1,
  lostReply: 2,
  repeatedRequest: 2,
  status503: 1,
  status429: 1,
};

/** Holds every request and reply until the simulation delivers it, in an order that the seed picks. */
export class FaultyNetwork {
  private readonly deliveries = [];
  hasFaults = false;

  constructor(
    private readonly random,
    private readonly countEvent,
  ) {}

  get isIdle() {
    return this.deliveries.length === 0;
  }

  sendRequest(forward) {
    return new Promise((resolve, reject) => {
      this.deliveries.push(() => this.deliverRequest(forward, resolve, reject));
    });
  }

  async deliverNext() {
    if (this.isIdle) return;
    const [deliver] = this.deliveries.splice(
      this.random.drawInteger(0, this.deliveries.length - 1),
      1,
    );
    await deliver();
  }

  private async deliverRequest(forward, resolve, reject) {
    const fault = this.hasFaults ? this.random.drawWeighted(FAULT_WEIGHTS) : 'none';
    this.countEvent(fault === 'none' ? 'deliveredRequest' : fault);
    if (fault === 'lostRequest') return reject(new NetworkError(fault));
    if (fault.startsWith('status')) {
      return reject(new ApiError(Number(fault.slice(-3)), { code: fault, message: fault }));
    }

    const [outcome] = await Promise.allSettled([forward()]);
    // The real server would have answered 500, which fails the simulation.
    if (outcome.reason && !(outcome.reason instanceof ApiError)) throw outcome.reason;
    if (fault === 'repeatedRequest') this.deliveries.push(() => Promise.allSettled([forward()]));
    if (fault === 'lostReply') return reject(new NetworkError(fault));
    this.deliveries.push(() => (outcome.reason ? reject(outcome.reason) : resolve(outcome.value)));
  }
}
