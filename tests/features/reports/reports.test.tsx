import { screen } from '@testing-library/react-native';

import { dropRequest } from '../../support/fakeServer';
import { fillField, pressButton, pressControl } from '../../support/renderApp';
import { renderBuilder, renderReports } from './renderReports';
import { CATALOGUE } from './reportFixtures';

async function renderTemplateAction(actionName) {
  const app = await renderReports();
  await pressButton('More actions for Weekly meeting');
  await pressButton(actionName);
  return app;
}

it('finds a starter by its description', async () => {
  await renderReports();

  await fillField('Search reports', 'most work');

  expect(screen.getByText('Busiest machines')).toBeOnTheScreen();
  expect(screen.queryByText('Weekly meeting')).toBeNull();
});

it('loads the starters on retry', async () => {
  const { handlers } = await renderReports({ handlers: { 'get /reports/catalogue': dropRequest } });
  handlers['get /reports/catalogue'] = () => CATALOGUE;

  await pressButton('Retry');

  expect(screen.getByText('Busiest machines')).toBeOnTheScreen();
});

it('sends only the name when renaming a template', async () => {
  const { getLastRequest } = await renderTemplateAction(/Rename/);
  await fillField('Name', 'Monday meeting');

  await pressButton('Save');

  expect(getLastRequest('patch /templates/{id}').body).toEqual({ name: 'Monday meeting' });
});

it('lists a duplicate beside its original', async () => {
  await renderTemplateAction(/Duplicate/);

  await pressButton('Save');

  expect(screen.getByText('Weekly meeting')).toBeOnTheScreen();
  expect(screen.getByText('Weekly meeting (copy)')).toBeOnTheScreen();
});

it('deletes a template after confirmation', async () => {
  await renderTemplateAction(/Delete/);

  await pressButton('Delete');

  expect(screen.queryByText('Weekly meeting')).toBeNull();
});

it('saves a starter as a template', async () => {
  const { getLastRequest } = await renderBuilder(/Busiest machines/);
  await pressButton('Save template');

  await pressButton('Save');

  expect(getLastRequest('post /templates').body).toMatchObject({
    name: 'Busiest machines',
    groupBy: 'object',
  });
});

describe('a changed template', () => {
  async function renderChangedTemplate() {
    const app = await renderBuilder(/Orders · All dates/);
    await pressButton('Status: Done');
    await pressControl('checkbox', 'Done');
    await pressButton('Done');
    return app;
  }

  it('asks before it is left', async () => {
    await renderChangedTemplate();

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('is overwritten by "Save changes"', async () => {
    const { getLastRequest } = await renderChangedTemplate();
    await pressButton('Save template');

    await pressButton(/Save changes/);

    expect(getLastRequest('patch /templates/{id}').body.filter).toEqual({});
  });

  it('is left without a question after saving', async () => {
    await renderChangedTemplate();
    await pressButton('Save template');
    await pressButton(/Save changes/);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'New report' })).toBeOnTheScreen();
  });
});
