import { screen, within } from '@testing-library/react-native';

import { buildObject } from '../../../dev/fakeApi/records';
import { pressControl, renderApp } from '../../support/renderApp';

export const SITE = buildObject({ code: 'X-1', name: 'South Depot', type: 'site' });
export const HALL = buildObject({
  code: 'X-2',
  name: 'Hall A',
  type: 'building',
  parentId: SITE.id,
});
export const PUMP = buildObject({ code: 'X-3', name: 'Pump', parentId: HALL.id });
export const WRENCH = buildObject({ code: 'X-4', name: 'Wrench', type: 'tool', parentId: HALL.id });

export async function renderExplorer(
  tabName,
  { role = 'planner', handlers = {}, ...records } = {},
) {
  const app = await renderApp({
    user: { role },
    records: { objects: [SITE, HALL, PUMP, WRENCH], ...records },
    handlers,
  });
  await pressControl('menuitem', 'Objects');
  await pressControl('tab', tabName);
  return app;
}

/** The result is sorted, because a recycling list does not render its rows in display order. */
export function getRenderedCodes() {
  return screen
    .queryAllByRole('button', { name: /X-\d/ })
    .map(button => within(button).getByText(/^X-\d/).props.children.split(' ')[0])
    .sort();
}
