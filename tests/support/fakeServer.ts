import type { FakeHandlers } from '../../dev/fakeApi/createHttpAdapter';
import { buildAttachment, buildChangePage, buildUser, USER_ID } from '../../dev/fakeApi/records';
import { ApiError } from '../../src/shared/api/ApiError';
import type { ChangedRecords, User } from '../../src/shared/api/types';

export const SERVER_URL = 'https://maintenance.example.com';

export function buildCredentials(user: Partial<User> = {}) {
  return {
    serverUrl: SERVER_URL,
    access: 'access-1',
    refresh: 'refresh-1',
    user: buildUser({ id: USER_ID, ...user }),
  };
}

export function buildApiError(status: number, code: string, message = code, fields = {}) {
  return new ApiError(status, { code, message, fields });
}

/** A handler for a request that gets no response. */
export function dropRequest(): never {
  throw new Error('The connection was dropped.');
}

/** A handler for `POST /sync` that gives every operation the same result. */
export function answerOperations(result = {}) {
  return jest.fn(({ body }) => ({
    results: body.operations.map(({ id }) => ({
      id,
      status: 'applied',
      conflict: false,
      error: null,
      ...result,
    })),
  }));
}

/** A handler for `POST /attachments` that stores every upload as a photo. */
export function acceptUploads() {
  return jest.fn(({ body }) =>
    buildAttachment({
      id: body.get('id'),
      parentType: body.get('parentType'),
      parentId: body.get('parentId'),
    }),
  );
}

/** The pull delivers `records`. `POST /sync` never answers, so operations stay in the queue. */
export function createDefaultHandlers(records: Partial<ChangedRecords>): FakeHandlers {
  return {
    'get /sync/changes': ({ query }) =>
      query.cursor ? buildChangePage() : buildChangePage(records, { reset: true }),
    'post /generate': () => ({ createdCount: 0 }),
    'post /sync': () => new Promise(() => {}),
  };
}
