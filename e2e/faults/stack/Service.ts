import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';

const START_TIMEOUT_MS = 180_000;

interface ServiceConfig extends SpawnOptions {
  command: string[];
  /** Matches the output once the service accepts work. */
  readyPattern: RegExp;
}

/** A child process in a process group of its own, so that a signal also reaches its children. */
export class Service {
  /** The output of every run. */
  output = '';
  private child: ChildProcess | undefined;

  constructor(private readonly config: ServiceConfig) {}

  private get isRunning() {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Does nothing if the service is running. */
  async start() {
    if (this.isRunning) {
      return;
    }
    const { command, readyPattern, ...options } = this.config;
    const outputOffset = this.output.length;
    this.child = spawn(command[0], command.slice(1), { ...options, detached: true });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.on('data', chunk => (this.output += chunk));
    }
    await expect
      .poll(() => this.output.slice(outputOffset), { timeout: START_TIMEOUT_MS, intervals: [50] })
      .toMatch(readyPattern);
  }

  sendSignal(signal: NodeJS.Signals) {
    process.kill(-this.child.pid, signal);
  }

  /** Ends the service with its `killSignal`, which allows no orderly shutdown. */
  async kill() {
    if (this.isRunning) {
      const closed = once(this.child, 'close');
      this.sendSignal((this.config.killSignal as NodeJS.Signals) ?? 'SIGKILL');
      await closed;
    }
  }
}
