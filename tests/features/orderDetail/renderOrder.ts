import { buildOrder, buildStep, USER_ID } from '../../../dev/fakeApi/records';
import { pressButton, renderApp } from '../../support/renderApp';

export const OIL_STEP = buildStep({ text: 'Check oil level' });

export async function renderOrder(values = {}, { records = {}, ...options } = {}) {
  const order = buildOrder({
    number: 7,
    title: 'Inspect compressor',
    assigneeId: USER_ID,
    ...values,
  });
  const app = await renderApp({ ...options, records: { ...records, orders: [order] } });
  await pressButton(/Inspect compressor/);
  return app;
}
