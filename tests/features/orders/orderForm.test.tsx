import { screen } from '@testing-library/react-native';

import { buildObject, buildOrder } from '../../../dev/fakeApi/records';
import { dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function renderOrderForm(handleCreate = dropRequest) {
  await renderApp({
    user: { role: 'planner' },
    records: { objects: [buildObject()] },
    handlers: { 'post /orders': handleCreate },
  });
  await pressControl('menuitem', 'Work Orders');
  await pressButton('New work order');
  await fillField('Title', 'Replace belt');
}

async function chooseObject() {
  await pressButton('Object: Choose');
  await pressControl('radio', /Screw compressor/);
}

it('lists a created order', async () => {
  await renderOrderForm(({ body }) => buildOrder(body));
  await chooseObject();

  await pressButton('Create order');

  expect(screen.getByRole('button', { name: /Replace belt/ })).toBeOnTheScreen();
});

it('requires an object', async () => {
  await renderOrderForm();

  await pressButton('Create order');

  expect(screen.getByRole('alert', { name: 'Choose one.' })).toBeOnTheScreen();
});

it('reuses the order id after a lost response', async () => {
  const handleCreate = jest.fn(dropRequest);
  await renderOrderForm(handleCreate);
  await chooseObject();
  await pressButton('Create order');

  await pressButton('Create order');

  const [[firstRequest], [secondRequest]] = handleCreate.mock.calls;
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});
