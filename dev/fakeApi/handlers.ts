/** Canned responses. They validate nothing and apply no business rule. */
import { ApiError } from '../../src/shared/api/ApiError';
import type { RowOf } from '../../src/shared/api/types';
import { getDateInTimeZone } from '../../src/shared/domain/dates';
import type { FakeHandlers } from './createHttpAdapter';
import { buildPlant, SIGNED_IN_USER } from './plant';
import { buildChangePage, ORGANISATION } from './records';

export interface FakeApiOptions {
  isSmtpFailing: boolean;
}

const SESSION = {
  access: 'fake-access-token',
  refresh: 'fake-refresh-token',
  user: SIGNED_IN_USER,
};

function buildEmailOutcome({ isSmtpFailing }: FakeApiOptions): Partial<RowOf<'orders'>> {
  return isSmtpFailing
    ? { emailStatus: 'failed', emailError: 'The mail server could not be reached.' }
    : { emailStatus: 'sent', pdfSentAt: new Date().toISOString() };
}

export function createCannedHandlers(options: FakeApiOptions): FakeHandlers {
  const plant = buildPlant(getDateInTimeZone(Date.now(), ORGANISATION.timeZone));
  // The app ignores a record unless its `version` is higher than the stored one.
  let latestVersion = 1;

  function getOrder(orderId: string): RowOf<'orders'> {
    const order = plant.orders.find(({ id }) => id === orderId);
    if (!order) {
      const message = `The fake API has no order with the id ${orderId}.`;
      throw new ApiError(404, { code: 'not_found', message, fields: {} });
    }
    return order;
  }

  return {
    'post /auth/login': () => SESSION,
    'post /auth/refresh': () => SESSION,
    'get /sync/changes': ({ query }) =>
      query.cursor ? buildChangePage() : buildChangePage(plant, { reset: true }),
    'post /generate': () => ({ createdCount: 0 }),
    'get /plans/forecast': () => ({ results: [] }),
    // The app requests only closed orders here, and the plant has none.
    'get /orders': () => ({ count: 0, results: [] }),
    'get /objects/{id}/history': () => ({ results: [], nextCursor: null }),
    'get /objects/{id}/measurements': () => ({ results: [] }),
    'post /orders/{id}/send': ({ id, body }) => ({
      ...getOrder(id),
      ...buildEmailOutcome(options),
      recipientGroupId: body.recipientGroupId ?? null,
      version: ++latestVersion,
    }),
  };
}
