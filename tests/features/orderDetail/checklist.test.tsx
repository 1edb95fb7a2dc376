import { screen } from '@testing-library/react-native';

import { buildStep } from '../../../dev/fakeApi/records';
import * as listRowModule from '../../../src/shared/components/layout/ListRow';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { OIL_STEP, renderOrder } from './renderOrder';

const PRESSURE_STEP = buildStep({
  text: 'Outlet pressure',
  measurement: { unit: 'bar', lowerLimit: '5.000000', upperLimit: '10.000000' },
  previousReading: { value: '7.500000', recordedAt: '2027-02-01T12:00:00Z' },
});

it('starts an open order when a step is marked', async () => {
  const { readQueuedOperations } = await renderOrder({ stepResults: [OIL_STEP] });

  await pressControl('checkbox', 'Check oil level');

  expect(await readQueuedOperations()).toMatchObject([
    { type: 'order.start', baseVersion: 1 },
    { type: 'order.step', payload: { stepId: OIL_STEP.id, outcome: 'ok' } },
  ]);
});

it('renders only the row of the marked step again', async () => {
  const stepResults = [
    OIL_STEP,
    buildStep({ text: 'Check belts' }),
    buildStep({ text: 'Check filter' }),
  ];
  await renderOrder({ status: 'in_progress', stepResults });
  await pressControl('checkbox', 'Check oil level');
  const renderRow = jest.spyOn(listRowModule, 'ListRow');

  await pressControl('checkbox', 'Check belts');

  const titles = renderRow.mock.calls
    .map(([props]) => props.title)
    .filter(title => title.startsWith('Check'));
  renderRow.mockRestore();
  expect(new Set(titles)).toEqual(new Set(['Check belts']));
});

it('leaves a step unmarked when storage is full', async () => {
  const { adapters } = await renderOrder({ stepResults: [OIL_STEP] });
  adapters.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await pressControl('checkbox', 'Check oil level');

  expect(screen.getByRole('checkbox', { name: 'Check oil level' })).not.toBeChecked();
  expect(screen.getByText(/^Not saved: the storage/)).toBeOnTheScreen();
});

it('requires a note for Not OK', async () => {
  await renderOrder({ stepResults: [OIL_STEP] });
  await pressButton('Note and result: Check oil level');
  await pressControl('radio', 'Not OK');

  await pressButton('Save');

  expect(screen.getByText('Describe what is not OK.')).toBeOnTheScreen();
});

it('offers a fault event for a step that is not OK', async () => {
  await renderOrder({ stepResults: [OIL_STEP] });
  await pressButton('Note and result: Check oil level');
  await pressControl('radio', 'Not OK');
  await fillField('Note', 'Sight glass empty');

  await pressButton('Save');

  expect(screen.getByText('Check oil level – Sight glass empty')).toBeOnTheScreen();
});

it('shows the previous reading of a measurement step', async () => {
  await renderOrder({ stepResults: [PRESSURE_STEP] });

  expect(screen.getByText('limits 5–10 · last 7.5 bar on 1 Feb')).toBeOnTheScreen();
});

it('stores a typed reading as a measurement and marks its step', async () => {
  const { readQueuedOperations } = await renderOrder({
    status: 'in_progress',
    stepResults: [PRESSURE_STEP],
  });
  await fillField('Reading: Outlet pressure', '8,5');

  await pressButton('Save reading: Outlet pressure');

  expect(await readQueuedOperations()).toMatchObject([
    {
      type: 'resource.create',
      payload: { stepId: PRESSURE_STEP.id, measuredValue: '8.5', unit: 'bar' },
    },
    { type: 'order.step', payload: { outcome: 'ok' } },
  ]);
});

it('offers a fault event for a reading out of limit', async () => {
  await renderOrder({ stepResults: [PRESSURE_STEP] });
  await fillField('Reading: Outlet pressure', '12');

  await pressButton('Save reading: Outlet pressure');

  expect(screen.getByText(/12 bar is 2 above the upper limit/)).toBeOnTheScreen();
});

it('saves a reading that was typed before its step was marked Not OK', async () => {
  const { readQueuedOperations } = await renderOrder({
    status: 'in_progress',
    stepResults: [PRESSURE_STEP],
  });
  await fillField('Reading: Outlet pressure', '8');
  await pressButton('Note and result: Outlet pressure');
  await pressControl('radio', 'Not OK');
  await fillField('Note', 'Needle sticks');
  await pressButton('Save');
  await pressButton('Not now');

  await pressButton('Save reading: Outlet pressure');

  expect(await readQueuedOperations()).toMatchObject([
    { type: 'order.step', payload: { outcome: 'not_ok' } },
    { type: 'resource.create', payload: { measuredValue: '8' } },
  ]);
});

it('hides the input of a saved reading', async () => {
  await renderOrder({ stepResults: [PRESSURE_STEP] });
  await fillField('Reading: Outlet pressure', '8,50');

  await pressButton('Save reading: Outlet pressure');

  expect(screen.queryByLabelText('Reading: Outlet pressure')).toBeNull();
});

it('corrects the reading of a step instead of adding a second one', async () => {
  const { readQueuedOperations } = await renderOrder({ stepResults: [PRESSURE_STEP] });
  await fillField('Reading: Outlet pressure', '8');
  await pressButton('Save reading: Outlet pressure');
  await pressControl('checkbox', 'Outlet pressure');
  await fillField('Reading: Outlet pressure', '9');

  await pressButton('Save reading: Outlet pressure');

  const operations = await readQueuedOperations();
  expect(operations.filter(({ type }) => type.startsWith('resource.'))).toMatchObject([
    { type: 'resource.create' },
    { type: 'resource.update', payload: { measuredValue: '9' } },
  ]);
});

it('asks before leaving a typed reading unsaved', async () => {
  await renderOrder({ stepResults: [PRESSURE_STEP] });
  await fillField('Reading: Outlet pressure', '8');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
