import { screen } from '@testing-library/react-native';

import { buildObject } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { answerWithObject, chooseAction, renderObjectDetail } from './renderObjectDetail';

const MACHINE = buildObject({ navX: 16.333333333, navY: 52 });
const MOTOR = buildObject({ parentId: MACHINE.id, code: 'MOT-1', name: 'Drive motor' });

async function openForm(action: 'Add child' | 'Edit', handlers = {}) {
  await renderObjectDetail(MACHINE, { records: { objects: [MOTOR] }, handlers });
  await chooseAction(action);
}

it('needs a code and a name', async () => {
  await openForm('Add child');

  await pressButton('Save object');

  expect(screen.getAllByRole('alert', { name: 'Fill this in.' })).toHaveLength(2);
});

it('sends every field of a new object', async () => {
  const createObject = answerWithObject(MACHINE);
  await openForm('Add child', { 'post /objects': createObject });
  await fillField('Code', ' PG-1 ');
  await fillField('Name', 'Gauge');
  await pressButton(/^Type:/);
  await pressControl('radio', 'Measuring instrument');
  await pressControl('radio', 'Out of service');
  await fillField('Manufacturer', 'Metrion');
  await fillField('Serial number', '00042');
  await fillField('Notes', '0 to 16 bar');
  await fillField('From left', '0');
  await fillField('From top', '120');

  await pressButton('Save object');

  expect(createObject.mock.lastCall[0].body).toEqual({
    id: expect.any(String),
    parentId: MACHINE.id,
    code: 'PG-1',
    name: 'Gauge',
    type: 'measuring_instrument',
    status: 'out_of_service',
    manufacturer: 'Metrion',
    serialNo: '00042',
    notes: '0 to 16 bar',
    navX: 0,
    navY: 120,
  });
});

it.each([
  ['Add child', 'post /objects'],
  ['Edit', 'patch /objects/{id}'],
])('leads from "%s" to the detail of the saved object', async (action, endpoint) => {
  await openForm(action, { [endpoint]: answerWithObject(MACHINE) });
  await fillField('Code', 'OC-1');
  await fillField('Name', 'Oil cooler');

  await pressButton('Save object');

  expect(screen.getByRole('heading', { name: 'Oil cooler' })).toBeOnTheScreen();
});

it('sends only the fields that were edited', async () => {
  const updateObject = answerWithObject(MACHINE);
  await openForm('Edit', { 'patch /objects/{id}': updateObject });
  await fillField('Name', 'Lead compressor');

  await pressButton('Save object');

  expect(updateObject.mock.lastCall[0].body).toEqual({ name: 'Lead compressor' });
});

it("shows the server's message beside a code that is taken", async () => {
  const error = buildApiError(422, 'invalid', 'Invalid', {
    code: ['Drive motor already has this code.'],
  });
  await openForm('Edit', { 'patch /objects/{id}': jest.fn().mockRejectedValue(error) });
  await fillField('Code', 'mot-1');

  await pressButton('Save object');

  expect(
    screen.getByRole('alert', { name: 'Drive motor already has this code.' }),
  ).toBeOnTheScreen();
});

it('explains why a descendant cannot be the parent', async () => {
  await openForm('Edit');

  await pressButton(/^Parent:/);

  expect(screen.getByRole('radio', { name: /Drive motor/, disabled: true })).toHaveTextContent(
    /This is inside Screw compressor, so it cannot be its parent\./,
  );
});

it('asks about the children when the status becomes Retired', async () => {
  const retireObject = answerWithObject(MACHINE, { status: 'retired' });
  await openForm('Edit', {
    'patch /objects/{id}': answerWithObject(MACHINE),
    'post /objects/{id}/retire': retireObject,
  });
  await pressControl('radio', 'Retired');
  await pressControl('radio', 'Retire too');

  await pressButton('Save object');

  expect(retireObject.mock.lastCall[0].body).toEqual({ children: 'retire', orders: 'keep' });
});
