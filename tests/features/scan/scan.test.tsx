import { fireEvent, screen } from '@testing-library/react-native';

import { buildObject, buildOrder, buildStep } from '../../../dev/fakeApi/records';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const COMPRESSOR = buildObject({ serialNo: '4711' });
const MOTOR = buildObject({
  code: 'MOT-01',
  name: 'Drive motor',
  serialNo: '4711',
  parentId: COMPRESSOR.id,
});
const RETIRED_PUMP = buildObject({ code: 'PMP-01', name: 'Old pump', status: 'retired' });
const RECORDS = {
  objects: [COMPRESSOR, MOTOR, RETIRED_PUMP],
  orders: [
    buildOrder({
      objectId: COMPRESSOR.id,
      title: 'Inspect compressor',
      stepResults: [buildStep()],
    }),
    buildOrder({ objectId: COMPRESSOR.id, status: 'done' }),
    buildOrder({ objectId: MOTOR.id, title: 'Grease bearings' }),
  ],
};

async function renderScanner(permission = 'granted') {
  const app = await renderApp({ records: RECORDS });
  app.adapters.camera.getPermission.mockResolvedValue(permission);
  await pressButton('Scan');
  return app;
}

async function renderPickerScanner() {
  await renderApp({ records: RECORDS });
  await pressControl('menuitem', 'Record Event');
  await pressButton(/^Object:/);
  await pressButton('Scan');
}

async function scanLabel(text: string) {
  fireEvent(screen.getByLabelText('Camera preview'), 'read', text);
  await flushUpdates();
}

describe('result', () => {
  it('leads from Home to the checklist in two taps', async () => {
    await renderScanner();
    await scanLabel(`wrenchline:object:${COMPRESSOR.id}`);

    await pressButton(/Inspect compressor/);

    expect(screen.getByRole('checkbox', { name: 'Check oil level' })).toBeOnTheScreen();
  });

  it('lists the unfinished orders of the object and its descendants', async () => {
    await renderScanner();

    await scanLabel('CMP-01');

    expect(screen.getByText('2 unfinished orders')).toBeOnTheScreen();
  });

  it('opens Event Entry with the scanned object', async () => {
    await renderScanner();
    await scanLabel('MOT-01');

    await pressButton('Record event');

    expect(screen.getByRole('button', { name: /^Object: Drive motor/ })).toBeOnTheScreen();
  });

  it('lets the user choose among several matches', async () => {
    await renderScanner();
    await scanLabel('4711');

    await pressButton(/Drive motor/);

    expect(screen.getByText('1 unfinished order')).toBeOnTheScreen();
  });

  it('quotes an unknown code', async () => {
    await renderScanner();

    await scanLabel('XY-9');

    expect(screen.getByText('No object has the code or serial number “XY-9”.')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('turns the torch on', async () => {
    await renderScanner();

    await pressButton('Turn torch on');

    expect(screen.getByLabelText('Camera preview')).toHaveProp('isTorchOn', true);
  });

  it('explains the permission before the system prompt', async () => {
    const { adapters } = await renderScanner('undetermined');

    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(adapters.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('starts once the permission is granted', async () => {
    await renderScanner('undetermined');

    await pressButton('Continue');

    expect(screen.getByLabelText('Camera preview')).toBeOnTheScreen();
  });

  it('accepts a typed code while the permission is denied', async () => {
    await renderScanner('denied');
    await fillField('Code or serial number', 'mot-01');

    await pressButton('Find object');

    expect(screen.getByText('1 unfinished order')).toBeOnTheScreen();
  });

  it('reports a camera failure', async () => {
    await renderScanner();

    fireEvent(screen.getByLabelText('Camera preview'), 'error');

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });
});

describe('object picker', () => {
  it('chooses the scanned object', async () => {
    await renderPickerScanner();

    await scanLabel('MOT-01');

    expect(screen.getByRole('button', { name: /^Object: Drive motor/ })).toBeOnTheScreen();
  });

  it('refuses an object that it does not list', async () => {
    await renderPickerScanner();

    await scanLabel('PMP-01');

    expect(screen.getByText('This object cannot be chosen here.')).toBeOnTheScreen();
  });
});
