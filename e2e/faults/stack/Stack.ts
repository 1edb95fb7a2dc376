import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { Database, isPostgresInstalled } from './Database';
import { Service } from './Service';

const PYTHON = resolve('server/.venv/bin/python');
const SMTP_ARGUMENTS = ['aiosmtpd', '--nosetuid', '--debug', '--class=aiosmtpd.handlers.Mailbox'];
const WORKER_ARGUMENTS = ['worker', '--concurrency=1', '--without-mingle'];

/** Returns the reason why no stack can start on this machine, or undefined. */
export function findMissingRequirement() {
  if (!isPostgresInstalled()) {
    return 'No PostgreSQL server binary was found through `pg_config --bindir`.';
  }
  return spawnSync('redis-server', ['--version']).error && 'No redis-server was found on PATH.';
}

async function findFreePorts(portCount: number) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Returns the order number of each message to `address` in the Maildir, in ascending order. */
function listMailedOrderNumbers(mailDirectory: string, address: string) {
  return readdirSync(join(mailDirectory, 'new'))
    .map(fileName => readFileSync(join(mailDirectory, 'new', fileName), 'utf8'))
    .filter(message => message.includes(`X-RcptTo: ${address}`))
    .map(message => Number(/^Subject: Work order #(\d+)/m.exec(message)[1]))
    .sort((first, second) => first - second);
}

export function startServices(...services: Service[]) {
  return Promise.all(services.map(service => service.start()));
}

export function killServices(...services: Service[]) {
  return Promise.all(services.map(service => service.kill()));
}

/** Prepares a deployment in a temporary directory, on free loopback ports. Nothing runs yet. */
export async function createStack() {
  const [postgresPort, redisPort, smtpPort, ...apiPorts] = await findFreePorts(5);
  const directory = mkdtempSync(join(tmpdir(), 'wrenchline-stack-'));
  // PostgreSQL may run under another account.
  chmodSync(directory, 0o711);
  const database = new Database(join(directory, 'postgres'), postgresPort);
  const mailDirectory = join(directory, 'mail');
  const admin = { email: 'admin@example.com', password: randomUUID() };
  const env = {
    ...process.env,
    ADMIN_PASSWORD: admin.password,
    ALLOWED_HOSTS: '127.0.0.1',
    DATABASE_URL: database.url,
    DJANGO_SETTINGS_MODULE: 'tests.short_schedule_settings',
    EMAIL_URL: `smtp://127.0.0.1:${smtpPort}`,
    MEDIA_ROOT: join(directory, 'media'),
    PYTHONPATH: resolve('server'),
    REDIS_URL: `redis://127.0.0.1:${redisPort}/0`,
    SECRET_KEY: randomUUID(),
  };

  function createPythonService(args: string[], readyPattern: RegExp) {
    return new Service({ command: [PYTHON, '-m', ...args], env, readyPattern });
  }

  function createApiService(port: number) {
    const args = ['uvicorn', 'config.asgi:application', '--lifespan=off', `--port=${port}`];
    return createPythonService(args, /Uvicorn running/);
  }

  function createCeleryService(...args: string[]) {
    const celeryArguments = ['celery', '--app=config', ...args, '--loglevel=INFO'];
    return createPythonService(celeryArguments, / ready\.|beat: Starting/);
  }

  const services = {
    postgres: database.server,
    redis: new Service({
      command: ['redis-server', '--bind', '127.0.0.1', '--port', String(redisPort), '--save', ''],
      cwd: directory,
      readyPattern: /Ready to accept connections/,
    }),
    smtp: createPythonService(
      [...SMTP_ARGUMENTS, `--listen=127.0.0.1:${smtpPort}`, mailDirectory],
      /Server is listening/,
    ),
    firstApi: createApiService(apiPorts[0]),
    secondApi: createApiService(apiPorts[1]),
    firstWorker: createCeleryService(...WORKER_ARGUMENTS),
    secondWorker: createCeleryService(...WORKER_ARGUMENTS),
    scheduler: createCeleryService('beat', '--scheduler=celery.beat:Scheduler'),
  };

  function runManagementCommand(...args: string[]) {
    execFileSync(PYTHON, ['server/manage.py', ...args], { env });
  }

  return {
    admin,
    apiUrls: apiPorts.map(port => `http://127.0.0.1:${port}`),
    database,
    services,
    runManagementCommand,
    listMailedOrderNumbers: (address: string) => listMailedOrderNumbers(mailDirectory, address),
    async initialiseDatabase() {
      await database.server.start();
      database.createDatabase();
      runManagementCommand('migrate');
      runManagementCommand('create_admin', '--email', admin.email);
    },
    async dispose() {
      await killServices(...Object.values(services));
      rmSync(directory, { recursive: true });
    },
  };
}

export type Stack = Awaited<ReturnType<typeof createStack>>;
