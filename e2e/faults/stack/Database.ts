import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { Service } from './Service';

const BINARY_DIRECTORY = spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim();

export function isPostgresInstalled() {
  return Boolean(BINARY_DIRECTORY) && existsSync(join(BINARY_DIRECTORY, 'postgres'));
}

/** PostgreSQL refuses to run as root. */
function getServerAccount() {
  const getId = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid() === 0 ? { uid: getId('-u'), gid: getId('-g') } : undefined;
}

function runBinary(name: string, args: string[], options = {}) {
  return execFileSync(join(BINARY_DIRECTORY, name), args, options);
}

/** A new PostgreSQL cluster in `directory` that listens on loopback only. */
export class Database {
  readonly server: Service;
  readonly url: string;
  private readonly maintenanceUrl: string;

  constructor(directory: string, port: number) {
    this.url = `postgres://wrenchline@127.0.0.1:${port}/wrenchline`;
    this.maintenanceUrl = `postgres://wrenchline@127.0.0.1:${port}/postgres`;
    const account = getServerAccount();
    mkdirSync(directory);
    if (account) {
      chownSync(directory, account.uid, account.gid);
    }
    const options = { ...account, cwd: directory, env: { PGDATA: directory, LC_ALL: 'C' } };
    const initArguments = ['--username=wrenchline', '--auth=trust', '--encoding=UTF8', '--no-sync'];
    runBinary('initdb', initArguments, options);
    this.server = new Service({
      ...options,
      command: [
        join(BINARY_DIRECTORY, 'postgres'),
        `--port=${port}`,
        '--listen_addresses=127.0.0.1',
        '--unix_socket_directories=',
      ],
      readyPattern: /ready to accept connections/,
      // Like SIGKILL, this needs crash recovery. It leaves no shared memory behind.
      killSignal: 'SIGQUIT',
    });
  }

  createDatabase() {
    runBinary('createdb', ['--maintenance-db', this.maintenanceUrl, 'wrenchline']);
  }

  /** Returns the rows of a query with one column. */
  queryColumn(sql: string) {
    const args = ['--no-psqlrc', '--no-align', '--tuples-only', '--command', sql, this.url];
    return runBinary('psql', args).toString().split('\n').filter(Boolean);
  }

  isAdvisoryLockHeld(name: string) {
    const processIds = this.queryColumn(`
      SELECT pid FROM pg_locks WHERE locktype = 'advisory'
      AND (classid::bigint << 32 | objid::bigint) = hashtextextended('${name}', 0)`);
    return processIds.length > 0;
  }

  createBackup() {
    return runBinary('pg_dump', ['--format=custom', this.url], { maxBuffer: Infinity });
  }

  restoreBackup(backup: Buffer) {
    runBinary('dropdb', ['--force', '--maintenance-db', this.maintenanceUrl, 'wrenchline']);
    this.createDatabase();
    runBinary('pg_restore', ['--single-transaction', '--dbname', this.url], { input: backup });
  }
}
