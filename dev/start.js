/** `npm run dev`: prepares the database, then runs the server, Metro and the browser preview. */
const { spawnSync } = require('node:child_process');
const { log } = require('node:console');
const { existsSync } = require('node:fs');
const process = require('node:process');

const { concurrently } = require('concurrently');

const { logins, password } = require('./demo/logins.json');
const { buildPortEnvironment, developmentPorts: ports } = require('./ports');

const PYTHON = 'server/.venv/bin/python';

if (!existsSync(PYTHON)) {
  log(`${PYTHON} does not exist. Install the server's packages: poetry -C server install`);
  process.exit(1);
}

Object.assign(process.env, buildPortEnvironment(ports));
if (spawnSync(PYTHON, ['-m', 'dev.server.prepare'], { stdio: 'inherit' }).status !== 0) {
  process.exit(1);
}

log(`
  Browser preview  http://localhost:${ports.preview}
  API              http://localhost:${ports.api}
  Mail inbox       http://localhost:${ports.mailbox}
  Metro            http://localhost:${ports.metro}

  Test logins, all with the password ${password}
${logins.map(({ role, email }) => `    ${role.padEnd(19)}${email}`).join('\n')}
`);

const { result } = concurrently(
  [
    ...['api', 'worker', 'beat', 'mailbox'].map(name => ({
      name,
      command: `${PYTHON} -m dev.server.${name}`,
    })),
    { name: 'metro', command: `react-native start --no-interactive --port ${ports.metro}` },
    { name: 'preview', command: `vite dev/preview --logLevel warn --port ${ports.preview}` },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);
result.catch(() => process.exit(1));
