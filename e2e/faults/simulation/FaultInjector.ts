import axios, { type AxiosAdapter, AxiosHeaders, type InternalAxiosRequestConfig } from 'axios';

import { createMemoryStorage } from '../../../dev/standIns/memory/storage';
import type { SeededRandom } from './SeededRandom';

/** The share of requests, or for `crash` of storage writes, that each fault affects. */
export const FAULT_PERCENTAGES = {
  crash: 5,
  expiredToken: 8,
  lostRequest: 10,
  lostResponse: 15,
  replay: 10,
};

type Fault = keyof typeof FAULT_PERCENTAGES;

const sendOverHttp = axios.getAdapter('http');

/** Provides the storage and the network of one device. */
export class FaultInjector {
  readonly injectedFaults: Fault[] = [];
  /** While this is true, the app can neither write nor send. */
  hasCrashed = false;
  isEnabled = false;
  private readonly memoryStorage = createMemoryStorage();
  private readonly sentPushes: InternalAxiosRequestConfig[] = [];

  constructor(private readonly random: SeededRandom) {}

  readonly storage = {
    ...this.memoryStorage,
    setMany: entries => this.writeOrCrash(() => this.memoryStorage.setMany(entries)),
    removeMany: keys => this.writeOrCrash(() => this.memoryStorage.removeMany(keys)),
  };

  readonly httpAdapter: AxiosAdapter = async request => {
    if (this.hasCrashed || this.drawFault('lostRequest')) {
      throw new Error('Injected fault: the request was lost.');
    }
    if (request.url === '/sync') {
      this.sentPushes.push(request);
    }
    const [response] = await Promise.all([
      sendOverHttp({ ...request, headers: this.drawHeaders(request) }),
      this.replayPushAtRandom(),
    ]);
    if (this.drawFault('lostResponse')) {
      throw new Error('Injected fault: the response was lost.');
    }
    return response;
  };

  /** The server answers an invalid access token as it answers an expired one. */
  private drawHeaders({ headers }: InternalAxiosRequestConfig) {
    return headers.has('Authorization') && this.drawFault('expiredToken')
      ? new AxiosHeaders(headers).set('Authorization', 'Bearer expired')
      : headers;
  }

  /** The copy overlaps its original, or arrives after later pushes. */
  private async replayPushAtRandom() {
    const push = this.random.drawItem(this.sentPushes.slice(-4));
    if (push && this.drawFault('replay')) {
      await sendOverHttp({ ...push, signal: undefined });
    }
  }

  private async writeOrCrash(write: () => Promise<void>) {
    this.hasCrashed ||= this.drawFault('crash');
    if (this.hasCrashed) {
      throw new Error('Injected fault: the app crashed before this write.');
    }
    await write();
  }

  private drawFault(fault: Fault) {
    const isInjected = this.isEnabled && this.random.drawBoolean(FAULT_PERCENTAGES[fault]);
    if (isInjected) {
      this.injectedFaults.push(fault);
    }
    return isInjected;
  }
}
