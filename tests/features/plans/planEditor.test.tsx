import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChangePage, buildObject, buildPlan } from '../../../dev/fakeApi/records';
import { buildApiError } from '../../support/fakeServer';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const STEPS = [
  { id: 'first', text: 'Isolate', measurement: null },
  {
    id: 'second',
    text: 'Vent',
    measurement: { unit: '', lowerLimit: '1.000000', upperLimit: null },
  },
];
const GROUP = { id: 'group', version: 1, name: 'Workshop', emails: ['shop@example.com'] };

async function renderEditor(planValues = {}, objectValues = {}) {
  const object = buildObject(objectValues);
  const plan = buildPlan({ objectId: object.id, ...planValues });
  const handleUpdate = jest.fn(({ body }) => ({ ...plan, ...body, version: 3 }));
  const app = await renderApp({
    user: { role: 'planner' },
    records: { objects: [object], plans: [plan], recipients: [GROUP] },
    handlers: {
      'post /plans/preview': () => ({ dueDates: ['2027-03-01'] }),
      'post /plans': ({ body }) => buildPlan(body),
      'patch /plans/{id}': handleUpdate,
      'delete /plans/{id}': () => {},
    },
  });
  await pressControl('menuitem', 'Plans');
  await pressButton(/Monthly inspection/);

  /** Returns the body of the request. */
  async function savePlan() {
    await pressButton('Save plan');
    return handleUpdate.mock.lastCall[0].body;
  }

  async function pullPage(page) {
    app.handlers['get /sync/changes'] = () => page;
    act(() => app.adapters.connectivity.setConnected(false));
    act(() => app.adapters.connectivity.setConnected(true));
    await flushUpdates();
  }

  return { ...app, plan, savePlan, pullPage };
}

describe('saving', () => {
  it('lists a new plan', async () => {
    await renderEditor();
    await pressButton('Close');
    await pressButton('Add plan');
    await pressButton('Object: Choose');
    await pressControl('radio', /Screw compressor/);
    await fillField('Title', 'Safety valve test');

    await pressButton('Save plan');

    expect(screen.getByRole('button', { name: /Safety valve test/ })).toBeOnTheScreen();
  });

  it("sends only the edited field, so that a colleague's change stays", async () => {
    const { plan, pullPage, savePlan } = await renderEditor({ steps: STEPS });
    await pullPage(buildChangePage({ plans: [{ ...plan, leadDays: 5, version: 2 }] }));

    await fillField('Title', 'Safety valve test');

    expect(await savePlan()).toEqual({ title: 'Safety valve test' });
  });

  it('saves e-mail output with its recipient group', async () => {
    const { savePlan } = await renderEditor();

    await pressControl('radio', 'E-mail');
    await pressButton('Recipient group: Choose');
    await pressControl('radio', /Workshop/);

    expect(await savePlan()).toEqual({ output: 'email', recipientGroupId: 'group' });
  });

  async function saveEmailOutputWithoutGroup() {
    const { handlers } = await renderEditor();
    const fields = { recipientGroupId: ['Choose who receives the e-mail.'] };
    handlers['patch /plans/{id}'] = () => Promise.reject(buildApiError(422, 'invalid', '', fields));
    await pressControl('radio', 'E-mail');
    await pressButton('Save plan');
  }

  it("shows the server's message beside the recipient group", async () => {
    await saveEmailOutputWithoutGroup();

    expect(
      screen.getByRole('alert', { name: 'Choose who receives the e-mail.' }),
    ).toBeOnTheScreen();
  });

  it('clears the error of the recipient group when that field is hidden', async () => {
    await saveEmailOutputWithoutGroup();

    await pressControl('radio', 'None');

    expect(screen.queryByText('Check the marked fields.')).toBeNull();
  });

  it("shows the server's message for the object although that field is hidden", async () => {
    const { handlers } = await renderEditor();
    const fields = { objectId: ['This record does not exist or was deleted.'] };
    handlers['patch /plans/{id}'] = () => Promise.reject(buildApiError(422, 'invalid', '', fields));

    await pressButton('Save plan');

    expect(screen.getByText('This record does not exist or was deleted.')).toBeOnTheScreen();
  });

  it('saves the schedule basis', async () => {
    const { savePlan } = await renderEditor();

    await pressControl('radio', /From completion/);

    expect(await savePlan()).toEqual({ scheduleBasis: 'completion_date' });
  });
});

describe('due date preview', () => {
  it("shows the server's dates for the typed interval", async () => {
    const { handlers } = await renderEditor();
    handlers['post /plans/preview'] = ({ body }) => ({
      dueDates: body.intervalValue === 12 ? ['2028-03-01'] : [],
    });

    await fillField('Every', '12');
    await flushUpdates(300);

    expect(screen.getByText('1 Mar 2028')).toBeOnTheScreen();
  });

  it('replaces the dates while the interval is invalid', async () => {
    await renderEditor();

    await fillField('Every', '0');
    await flushUpdates(300);

    expect(screen.getByText('Enter an interval from 1 to 999.')).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  async function addMeasurementStep(lowerLimit, upperLimit) {
    await pressButton('Add step');
    await pressControl('tab', 'Measurement');
    await fillField('What to measure', 'Opening pressure');
    await fillField('Unit', 'bar');
    await fillField('Lower limit', lowerLimit);
    await fillField('Upper limit', upperLimit);
    await pressButton('Save step');
  }

  it('saves a measurement step with a decimal comma and one limit', async () => {
    const { savePlan } = await renderEditor();

    await addMeasurementStep('10,5', '');

    expect((await savePlan()).steps).toMatchObject([
      {
        text: 'Opening pressure',
        measurement: { unit: 'bar', lowerLimit: '10.5', upperLimit: null },
      },
    ]);
  });

  it('rejects a lower limit above the upper limit', async () => {
    await renderEditor();

    await addMeasurementStep('10', '9');

    expect(screen.getByText('The lower limit is above the upper limit.')).toBeOnTheScreen();
  });

  it('adds several steps in one sheet', async () => {
    const { savePlan } = await renderEditor();
    await pressButton('Add step');

    await fillField('What to do', 'Isolate');
    await pressButton('Save and add another');
    await fillField('What to do', 'Vent');
    await pressButton('Save step');

    expect((await savePlan()).steps).toMatchObject([{ text: 'Isolate' }, { text: 'Vent' }]);
  });

  it('keeps the id of an edited step', async () => {
    const { savePlan } = await renderEditor({ steps: STEPS });

    await pressButton('Isolate');
    await fillField('What to do', 'Lock out');
    await pressButton('Save step');

    expect((await savePlan()).steps[0]).toMatchObject({ id: 'first', text: 'Lock out' });
  });

  it('removes a step', async () => {
    const { savePlan } = await renderEditor({ steps: STEPS });

    await pressButton('Remove Isolate');

    expect((await savePlan()).steps).toMatchObject([{ id: 'second' }]);
  });

  it('reorders steps without dragging', async () => {
    const { savePlan } = await renderEditor({ steps: STEPS });

    await pressButton('Move Vent');
    await pressButton('Move up');

    expect((await savePlan()).steps).toMatchObject([{ id: 'second' }, { id: 'first' }]);
  });
});

describe('calibration', () => {
  it('is not offered for a machine', async () => {
    await renderEditor({}, { type: 'machine' });

    expect(screen.queryByRole('switch', { name: 'Calibration plan' })).toBeNull();
  });

  it("is saved with an instrument's certificate date", async () => {
    const { savePlan } = await renderEditor({}, { type: 'measuring_instrument' });

    await pressControl('switch', 'Calibration plan');
    await pressButton('Certificate date: Choose');
    fireEvent(screen.getByLabelText('Date picker'), 'confirm', new Date(2026, 10, 1));

    expect(await savePlan()).toEqual({ isCalibration: true, certificateDate: '2026-11-01' });
  });
});

describe('removal', () => {
  it('deletes a plan without orders, discarding its unsaved changes', async () => {
    await renderEditor();
    await fillField('Title', 'Safety valve test');

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
  });

  it('deactivates a plan that has orders', async () => {
    await renderEditor({ lastGenerated: '2027-02-01' });

    await pressButton('Delete plan');
    await pressButton('Deactivate');

    expect(screen.getByText('Inactive')).toBeOnTheScreen();
  });

  it('offers deactivation when the server has generated an order meanwhile', async () => {
    const { handlers } = await renderEditor();
    handlers['delete /plans/{id}'] = () => Promise.reject(buildApiError(422, 'plan_has_orders'));

    await pressButton('Delete plan');
    await pressButton('Delete');

    expect(screen.getByText('Deactivate instead?')).toBeOnTheScreen();
  });

  it('says so when the plan is deleted on another device', async () => {
    const { plan, pullPage } = await renderEditor();

    await pullPage(buildChangePage({}, { tombstones: [{ table: 'plans', id: plan.id }] }));

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});
