import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildObject, buildOrder, buildPlan, USER_ID } from '../../../dev/fakeApi/records';
import { EMPTY_OBJECT_FILTER } from '../../../src/features/explorer/domain/filtering';
import { fillField, flushUpdates, pressButton, pressControl } from '../../support/renderApp';
import { getRenderedCodes, HALL, PUMP, renderExplorer, SITE, WRENCH } from './support';

const SEARCH_LABEL = 'Name, code or serial number';

describe('empty state', () => {
  it.each(['Add site', 'Import a spreadsheet'])('offers a planner "%s"', async name => {
    await renderExplorer('Tree', { objects: [] });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('offers a technician no action', async () => {
    await renderExplorer('Tree', { role: 'technician', objects: [] });

    expect(screen.getByText(/Ask a planner/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add|Import/ })).toBeNull();
  });
});

describe('tree', () => {
  it('shows the children of an expanded node', async () => {
    await renderExplorer('Tree');

    await pressButton('Expand South Depot');

    expect(getRenderedCodes()).toEqual(['X-1', 'X-2']);
  });

  it('keeps a node expanded after a restart', async () => {
    const { restartApp } = await renderExplorer('Tree');
    await pressButton('Expand South Depot');

    await restartApp();
    await pressControl('menuitem', 'Objects');

    expect(getRenderedCodes()).toEqual(['X-1', 'X-2']);
  });

  it('counts only the overdue orders of a subtree that also has due ones', async () => {
    const orders = [
      buildOrder({ objectId: PUMP.id, dueDate: '2027-02-01' }),
      buildOrder({ objectId: WRENCH.id, dueDate: '2027-02-28' }),
      buildOrder({ objectId: PUMP.id, dueDate: '2027-03-02' }),
    ];

    await renderExplorer('Tree', { orders });

    expect(screen.getByLabelText('2 overdue orders')).toBeOnTheScreen();
  });

  it('counts the due orders of a subtree without overdue ones', async () => {
    await renderExplorer('Tree', {
      orders: [buildOrder({ objectId: PUMP.id, dueDate: '2027-03-02' })],
    });

    expect(screen.getByLabelText('1 order due')).toBeOnTheScreen();
  });

  it('shows a match below its ancestors', async () => {
    await renderExplorer('Tree');

    await fillField(SEARCH_LABEL, 'wrench');

    expect(getRenderedCodes()).toEqual(['X-1', 'X-2', 'X-4']);
    expect(screen.getAllByHintText(/^Not in the selection/)).toHaveLength(2);
  });

  it('restores the expansion when the filter is cleared', async () => {
    await renderExplorer('Tree');
    await pressButton('Expand South Depot');
    await fillField(SEARCH_LABEL, 'wrench');
    await pressButton('Collapse South Depot');

    await pressButton('Clear selection');

    expect(getRenderedCodes()).toEqual(['X-1', 'X-2']);
  });

  it('presets the last expanded node as the parent of a new object', async () => {
    await renderExplorer('Tree');
    await pressButton('Expand South Depot');

    await pressButton('Add object');

    expect(screen.getByRole('button', { name: /^Parent: South Depot/ })).toBeOnTheScreen();
  });

  it('hides "Add object" from a technician', async () => {
    await renderExplorer('Tree', { role: 'technician' });

    expect(screen.queryByRole('button', { name: 'Add object' })).toBeNull();
  });

  it('names the parent of a node that is too deep to indent', async () => {
    const objects = [SITE];
    for (const depth of [1, 2, 3, 4, 5]) {
      objects.push(
        buildObject({ code: `L${depth}`, name: `Level ${depth}`, parentId: objects.at(-1).id }),
      );
    }
    await renderExplorer('Tree', { objects });

    await fillField(SEARCH_LABEL, 'L5');

    expect(screen.getByText('L5 · Machine · in Level 4')).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('shows name, code, type, status and next due date', async () => {
    await renderExplorer('List', {
      plans: [buildPlan({ objectId: PUMP.id, nextDue: '2027-04-01' })],
    });

    expect(screen.getByRole('button', { name: /^Pump/ })).toHaveTextContent(
      /Pump.*X-3 · Machine.*Active.*Next due 1 Apr/,
    );
  });

  it('shows the calibration state', async () => {
    await renderExplorer('List', {
      objects: [SITE, HALL, { ...WRENCH, calibrationResult: 'failed' }],
    });

    const row = screen.getByRole('button', { name: /^Wrench/ });
    expect(within(row).getByText('Failed calibration')).toBeOnTheScreen();
  });

  it('shows the last event when sorted by it', async () => {
    await renderExplorer('List', {
      objects: [SITE, HALL, { ...PUMP, lastEventAt: '2027-02-10T12:00:00Z' }],
    });
    await pressButton('Sort');

    await pressControl('radio', /Last event/);

    expect(screen.getByText('Last event 10 Feb')).toBeOnTheScreen();
  });
});

describe('selection', () => {
  it('updates the match count while the sheet is open', async () => {
    await renderExplorer('List');
    await pressButton('Selection');

    await pressControl('checkbox', 'Tool');

    expect(screen.getByRole('button', { name: 'Show 1 object' })).toBeOnTheScreen();
  });

  it('applies to another tab', async () => {
    await renderExplorer('List');
    await fillField(SEARCH_LABEL, 'pump');

    await pressControl('tab', 'Icons');

    expect(getRenderedCodes()).toEqual(['X-3']);
  });

  it('prints labels for its matches only', async () => {
    const renderLabels = jest.fn(() => ({
      mediaType: 'application/pdf',
      bytes: new ArrayBuffer(1),
    }));
    await renderExplorer('Tree', { handlers: { 'post /objects/labels': renderLabels } });
    await fillField(SEARCH_LABEL, 'pump');
    await pressButton('Print 1 label');

    await pressButton('Share labels');

    expect(renderLabels.mock.calls[0][0].body.objectIds).toEqual([PUMP.id]);
  });

  it('is cleared from the no-results state', async () => {
    await renderExplorer('Tree');
    await fillField(SEARCH_LABEL, 'turbine');

    await pressButton('Clear filters');

    expect(getRenderedCodes()).toEqual(['X-1']);
  });
});

describe('saved selection', () => {
  const SAVED_SELECTION = {
    id: '00000000-0000-4000-8000-0000000000aa',
    version: 1,
    userId: USER_ID,
    name: 'Equipment',
    filter: { ...EMPTY_OBJECT_FILTER, types: ['machine', 'tool'] },
    sort: '-code',
  };

  async function renderAppliedSelection(selection, handlers = {}) {
    await renderExplorer('List', { selections: [selection], handlers });
    await pressButton('Selection');
    await pressControl('radio', 'Equipment');
  }

  it('is created with the current filter and sort', async () => {
    const createSelection = jest.fn(({ body }) => ({ ...SAVED_SELECTION, ...body }));
    await renderExplorer('List', { handlers: { 'post /selections': createSelection } });
    await pressButton('Selection');
    await pressControl('checkbox', 'Calibration overdue');
    await pressButton('Save as…');
    await fillField('Name', 'To calibrate');

    await pressButton('Save');

    expect(createSelection.mock.calls[0][0].body).toMatchObject({
      name: 'To calibrate',
      filter: { calibrationStates: ['overdue'] },
      sort: 'name',
    });
  });

  it('applies its filter and sort', async () => {
    await renderAppliedSelection(SAVED_SELECTION);

    await pressButton('Show 2 objects');

    expect(getRenderedCodes()).toEqual(['X-3', 'X-4']);
    expect(screen.getByText('2 of 4 · by code')).toBeOnTheScreen();
  });

  it('ignores a location that was deleted', async () => {
    const filter = { ...SAVED_SELECTION.filter, locationId: buildObject().id };

    await renderAppliedSelection({ ...SAVED_SELECTION, filter });

    expect(screen.getByRole('button', { name: 'Show 2 objects' })).toBeOnTheScreen();
  });

  it('is renamed', async () => {
    await renderAppliedSelection(SAVED_SELECTION, {
      'patch /selections/{id}': ({ body }) => ({ ...SAVED_SELECTION, ...body, version: 2 }),
    });
    await pressButton('Rename or delete');
    await fillField('Name', 'Workshop');

    await pressButton('Save');

    expect(screen.getByRole('radio', { name: 'Workshop' })).toBeChecked();
  });

  it('is deleted after confirmation', async () => {
    await renderAppliedSelection(SAVED_SELECTION, { 'delete /selections/{id}': () => {} });
    await pressButton('Rename or delete');
    await pressButton('Delete');

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Show 2 objects' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Equipment' })).toBeNull();
  });
});
