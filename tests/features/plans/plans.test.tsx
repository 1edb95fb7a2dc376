import { screen } from '@testing-library/react-native';

import { buildObject, buildPlan } from '../../../dev/fakeApi/records';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';

async function renderPlans(records, role = 'technician') {
  await renderApp({ user: { role }, records });
  await pressControl('menuitem', 'Plans');
}

function getListedTitles() {
  return screen.getAllByText(/ plan$/).map(element => element.props.children);
}

it('lists plans by next due date, with inactive ones last', async () => {
  await renderPlans({
    plans: [
      buildPlan({ title: 'Inactive plan', nextDue: '2027-01-01', active: false }),
      buildPlan({ title: 'April plan', nextDue: '2027-04-01' }),
      buildPlan({ title: 'March plan', nextDue: '2027-03-05' }),
    ],
  });

  expect(getListedTitles()).toEqual(['March plan', 'April plan', 'Inactive plan']);
});

it("finds a plan by its object's code", async () => {
  const object = buildObject({ code: 'PMP-7' });
  const plans = [
    buildPlan({ title: 'First plan' }),
    buildPlan({ title: 'Second plan', objectId: object.id }),
  ];
  await renderPlans({ objects: [object], plans });

  await fillField('Title or object', 'pmp-7');

  expect(getListedTitles()).toEqual(['Second plan']);
});

it('shows why the plan of a retired object has no due date', async () => {
  const object = buildObject({ status: 'retired' });

  await renderPlans({ objects: [object], plans: [buildPlan({ objectId: object.id })] });

  expect(screen.getByText('Object retired')).toBeOnTheScreen();
});

it('offers to add an object first when there is none', async () => {
  await renderPlans({}, 'planner');

  expect(screen.getByRole('button', { name: 'Add object' })).toBeOnTheScreen();
});

it('offers a technician no way to add a plan', async () => {
  await renderPlans({ plans: [buildPlan()] });

  expect(screen.queryByRole('button', { name: 'Add plan' })).toBeNull();
});

it('shows a technician the schedule and steps read-only', async () => {
  const measurement = { unit: 'bar', lowerLimit: '5.000000', upperLimit: '10.000000' };
  const steps = [{ id: 'step', text: 'Outlet pressure', measurement }];
  await renderPlans({ plans: [buildPlan({ steps })] });

  await pressButton(/Monthly inspection/);

  expect(screen.getByText('Due every month from 1 Mar 2027')).toBeOnTheScreen();
  expect(screen.getByText('Measurement · limits 5–10 bar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save plan' })).toBeNull();
});
