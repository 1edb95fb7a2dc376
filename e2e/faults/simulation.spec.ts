/**
 * SIMULATION_OPERATION_COUNT sets the length of the run. SIMULATION_SEED fixes each device's random
 * sequence. The devices run concurrently, so their interleaving differs between runs.
 */
import { sendRequest, type TestOrganisation } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { createMachine } from '../support/records';
import { countUnsettledEntries } from './sessions';
import { FAULT_PERCENTAGES } from './simulation/FaultInjector';
import { describeOperations, describeRows } from './simulation/outcomes';
import { SimulatedDevice } from './simulation/SimulatedDevice';

const OPERATION_COUNT = Number(process.env.SIMULATION_OPERATION_COUNT ?? 300);
const SEED = process.env.SIMULATION_SEED ?? '1';
const DEVICE_NAMES = ['Device A', 'Device B', 'Device C', 'Device D', 'Device E'];
const OPERATIONS_PER_ORDER = 50;
const PAGE_SIZE = 500;

/** Each order has one step for each device. */
async function createOrders(organisation: TestOrganisation) {
  const machine = await createMachine(organisation);
  await organisation.api.post('/codes', { list: 'feedback', code: 'OK', text: 'As planned' });
  for (let index = 0; index < OPERATION_COUNT / OPERATIONS_PER_ORDER; index++) {
    await organisation.api.post('/orders', {
      objectId: machine.id,
      title: `Inspection ${index}`,
      dueDate: '2027-01-29',
      steps: DEVICE_NAMES.map(text => ({ text })),
    });
  }
}

function createDevices({ technician, secondTechnician, planner, admin }: TestOrganisation) {
  const logins = [technician, technician, secondTechnician, planner, admin];
  return Promise.all(
    logins.map(async (login, index) => {
      const tokens = await sendRequest('POST', '/auth/login', login);
      return new SimulatedDevice(DEVICE_NAMES[index], { ...tokens, serverUrl: API_URL }, SEED);
    }),
  );
}

async function syncUntilSettled({ session }: SimulatedDevice) {
  await expect(async () => {
    await session.syncNow();
    expect(session.store.getState().status.sync.error).toBeNull();
    expect(countUnsettledEntries(session)).toBe(0);
  }).toPass();
}

function sortById<Row extends { id: string }>(rows: Iterable<Row>) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

async function listAllRows({ api }: TestOrganisation, path: string) {
  const rows = [];
  let page;
  do {
    page = await api.get(`${path}?limit=${PAGE_SIZE}&offset=${rows.length}`);
    rows.push(...page.results);
  } while (page.results.length === PAGE_SIZE);
  return sortById(rows);
}

test('five devices with faults store each entry once and converge', async ({ organisation }) => {
  test.setTimeout(120_000 + OPERATION_COUNT * 200);
  await createOrders(organisation);
  const devices = await createDevices(organisation);

  await Promise.all(
    devices.map(device => device.recordFieldWork(OPERATION_COUNT / devices.length)),
  );
  await Promise.all(devices.map(syncUntilSettled));
  // The second round delivers what the other devices pushed in the first.
  await Promise.all(devices.map(syncUntilSettled));
  await Promise.all(devices.map(device => device.restartApp()));

  const rowsByTable = {
    events: await listAllRows(organisation, '/events'),
    orders: await listAllRows(organisation, '/orders'),
    resources: await listAllRows(organisation, '/resources'),
  };
  const queueEntries = devices.flatMap(({ session }) => session.store.getState().queue);

  await test.step('every kind of fault was injected', () => {
    const injectedFaults = new Set(devices.flatMap(device => device.faults.injectedFaults));
    expect(injectedFaults).toEqual(new Set(Object.keys(FAULT_PERCENTAGES)));
  });

  await test.step('the server holds exactly the entries that are not under "Not saved"', () => {
    const operations = devices.flatMap(device => device.listAcceptedOperations());
    expect(describeRows(rowsByTable)).toEqual(describeOperations(operations));
    expect(operations.length).toBeGreaterThan(OPERATION_COUNT / 2);
  });

  await test.step('no entry is under "Not saved" because of a server error', () => {
    expect(queueEntries.filter(entry => entry.failureCount > 0)).toEqual([]);
  });

  await test.step('every stored replica equals the server', () => {
    for (const { name, session } of devices) {
      const { tables } = session.store.getState().replica;
      for (const [tableName, rows] of Object.entries(rowsByTable)) {
        expect(sortById(tables[tableName].values()), `${tableName} of ${name}`).toEqual(rows);
      }
    }
  });
});
