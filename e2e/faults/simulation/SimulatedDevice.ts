import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Operation } from '../../../src/shared/domain/operations';
import type { Credentials, Session } from '../../../src/shared/session/Session';
import { selectRejectedEntries } from '../../../src/shared/store/selectors/queue';
import { enqueueOperations } from '../../../src/shared/sync/queueActions';
import { openNodeSession } from '../sessions';
import { drawDrafts } from './drafts';
import { FaultInjector } from './FaultInjector';
import { SeededRandom } from './SeededRandom';

const MAX_ACTIONS_PER_SYNC = 10;
const RESTART_PERCENTAGE = 10;
const MAX_RESTART_DELAY_MS = 100;

/** A phone that records random field work through the app's queue and sync loop. */
export class SimulatedDevice {
  /** Every operation for which the app has shown "Saved", in order. */
  readonly savedOperations: Operation[] = [];
  readonly faults: FaultInjector;
  session: Session;
  private readonly deviceId = randomUUID();
  private readonly random: SeededRandom;

  constructor(
    readonly name: string,
    private readonly credentials: Credentials,
    seed: string,
  ) {
    this.random = new SeededRandom(`${seed}/${name}/actions`);
    this.faults = new FaultInjector(new SeededRandom(`${seed}/${name}/faults`));
  }

  /** Discards everything that is not in storage. */
  async restartApp() {
    await this.session?.close();
    this.faults.hasCrashed = false;
    const { storage, httpAdapter } = this.faults;
    this.session = await openNodeSession(this.credentials, { storage, httpAdapter }, this.deviceId);
  }

  /** Injects faults until at least `operationCount` operations are saved. */
  async recordFieldWork(operationCount: number) {
    await this.restartApp();
    await this.session.syncNow();
    this.faults.isEnabled = true;
    while (this.savedOperations.length < operationCount) {
      await this.performActions(1 + this.random.drawInteger(MAX_ACTIONS_PER_SYNC));
      if (this.random.drawBoolean(RESTART_PERCENTAGE)) {
        // The sync that the actions have requested is still running.
        await sleep(this.random.drawInteger(MAX_RESTART_DELAY_MS));
        this.faults.hasCrashed = true;
      } else {
        await this.session.syncNow();
      }
      if (this.faults.hasCrashed) {
        await this.restartApp();
      }
    }
    this.faults.isEnabled = false;
  }

  /** Returns the saved operations that are not listed under "Not saved". */
  listAcceptedOperations() {
    const rejectedEntries = selectRejectedEntries(this.session.store.getState());
    const rejectedIds = new Set(rejectedEntries.map(entry => entry.operation.id));
    return this.savedOperations.filter(({ id }) => !rejectedIds.has(id));
  }

  private async performActions(actionCount: number) {
    for (let index = 0; index < actionCount && !this.faults.hasCrashed; index++) {
      await this.performAction().catch(error => {
        if (!this.faults.hasCrashed) {
          throw error;
        }
      });
    }
  }

  private async performAction() {
    const { store } = this.session;
    const drafts = drawDrafts({
      random: this.random,
      tables: store.getState().replica.tables,
      deviceName: this.name,
      text: `${this.name} entry ${this.savedOperations.length}`,
    });
    if (drafts.length > 0) {
      await enqueueOperations(this.session, drafts);
      const entries = store.getState().queue.slice(-drafts.length);
      this.savedOperations.push(...entries.map(entry => entry.operation));
    }
  }
}
