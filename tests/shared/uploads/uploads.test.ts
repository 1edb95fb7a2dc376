import { buildAttachment, buildChangePage, buildEvent } from '../../../dev/fakeApi/records';
import { StorageError } from '../../../src/shared/store/persistence/JsonStorage';
import { enqueueOperations } from '../../../src/shared/sync/queueActions';
import { discardRejection, selectRejections } from '../../../src/shared/sync/rejections';
import { enqueueUpload, removeUpload } from '../../../src/shared/uploads/uploadActions';
import { PICKED_PHOTO } from '../../support/adapters';
import {
  acceptUploads,
  answerOperations,
  buildApiError,
  buildCredentials,
  dropRequest,
} from '../../support/fakeServer';
import { openTestSession } from '../../support/openTestSession';
import { buildEventCreation } from '../../support/operations';

const EVENT = buildEvent();
const PHOTO_VALUES = { parentType: 'event', parentId: EVENT.id, kind: 'photo', isForDraft: false };

const getUploads = session => session.store.getState().uploads;

async function openUploadSession(uploadHandler) {
  const testSession = await openTestSession();
  testSession.handlers['post /attachments'] = uploadHandler;
  return testSession;
}

async function enqueuePhoto(session, values = {}) {
  await enqueueUpload(session, PICKED_PHOTO, { ...PHOTO_VALUES, ...values });
  await jest.advanceTimersByTimeAsync(0);
}

async function enqueueEvent(session) {
  await enqueueOperations(session, [buildEventCreation(EVENT.id)]);
  await jest.advanceTimersByTimeAsync(0);
}

async function runSync(session) {
  await session.syncNow();
  await jest.advanceTimersByTimeAsync(0);
}

function answerWithStatus(status) {
  return () => Promise.reject(buildApiError(status, 'refused', 'This photo is damaged.'));
}

it('moves a confirmed photo to the download cache', async () => {
  const { session, adapters } = await openUploadSession(acceptUploads());

  await enqueuePhoto(session);

  const [id] = session.store.getState().replica.tables.attachments.keys();
  expect(adapters.files.directories).toEqual({
    uploads: new Set(),
    downloads: new Set([`${id}.jpg`]),
  });
});

it('queues nothing if the photo cannot be copied', async () => {
  const { session, adapters } = await openUploadSession(dropRequest);
  adapters.files.saveCopy.mockRejectedValue(new Error('ENOSPC'));

  await expect(enqueuePhoto(session)).rejects.toThrow(StorageError);

  expect(getUploads(session)).toEqual([]);
});

describe('an interrupted upload', () => {
  it('resumes with the same id after a restart', async () => {
    const { session, handlers, reopenSession } = await openUploadSession(dropRequest);
    await enqueuePhoto(session);
    const [{ id }] = getUploads(session);
    await session.close();
    handlers['post /attachments'] = acceptUploads();
    const restartedSession = await reopenSession();

    await runSync(restartedSession);

    expect([...restartedSession.store.getState().replica.tables.attachments.keys()]).toEqual([id]);
  });

  it('is retried after a delay', async () => {
    const { session } = await openUploadSession(
      acceptUploads().mockImplementationOnce(dropRequest),
    );
    await enqueuePhoto(session);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getUploads(session)).toEqual([]);
  });

  it('is not sent again if only the response was lost', async () => {
    const { session, handlers } = await openUploadSession(dropRequest);
    await enqueuePhoto(session);
    const attachments = [buildAttachment({ id: getUploads(session)[0].id })];
    handlers['get /sync/changes'] = () => buildChangePage({ attachments });

    await runSync(session);

    expect(getUploads(session)).toEqual([]);
  });

  it('is invisible to another user', async () => {
    const { session, reopenSession } = await openUploadSession(dropRequest);
    await enqueuePhoto(session);

    const otherSession = await reopenSession(buildCredentials({ id: 'user-2' }));

    expect(getUploads(otherSession)).toEqual([]);
  });
});

describe('ordering', () => {
  it('waits while the parent is in the operation queue', async () => {
    const { session, handlers } = await openUploadSession(acceptUploads());
    handlers['post /sync'] = () => new Promise(() => {});
    await enqueueEvent(session);

    await enqueuePhoto(session);

    expect(handlers['post /attachments']).not.toHaveBeenCalled();
  });

  it('does not send the photo of a draft', async () => {
    const { session, handlers } = await openUploadSession(acceptUploads());

    await enqueuePhoto(session, { isForDraft: true });

    expect(handlers['post /attachments']).not.toHaveBeenCalled();
  });

  it('sends the photo of a draft once the server has the event', async () => {
    const { session, handlers } = await openUploadSession(acceptUploads());
    await enqueuePhoto(session, { isForDraft: true });
    handlers['post /sync'] = answerOperations();
    handlers['get /sync/changes'] = () => buildChangePage({ events: [EVENT] });

    await enqueueEvent(session);

    expect(handlers['post /attachments']).toHaveBeenCalledTimes(1);
  });

  it('pushes operations while an upload is stalled', async () => {
    const { session, handlers } = await openUploadSession(() => new Promise(() => {}));
    handlers['post /sync'] = answerOperations();
    await enqueuePhoto(session, { parentType: 'object', parentId: 'object-1' });

    await enqueueEvent(session);

    expect(session.store.getState().queue).toEqual([]);
  });

  it('sends later uploads when one fails with a server error', async () => {
    const { session } = await openUploadSession(request =>
      request.body.get('parentId') === 'event-2'
        ? answerWithStatus(500)()
        : acceptUploads()(request),
    );
    await enqueuePhoto(session, { parentId: 'event-2' });

    await enqueuePhoto(session);

    expect(getUploads(session)).toMatchObject([{ parentId: 'event-2', error: null }]);
  });
});

describe('rejection and removal', () => {
  it('keeps a refused photo with its reason across a restart', async () => {
    const { session, adapters, reopenSession } = await openUploadSession(answerWithStatus(422));

    await enqueuePhoto(session);

    expect(getUploads(await reopenSession())).toMatchObject([
      { error: { message: 'This photo is damaged.' } },
    ]);
    expect(adapters.files.directories.uploads.size).toBe(1);
  });

  it('rejects an upload whose file is missing', async () => {
    const { session, adapters } = await openUploadSession(dropRequest);
    await enqueuePhoto(session);
    adapters.files.directories.uploads.clear();

    await runSync(session);

    expect(getUploads(session)).toMatchObject([{ error: { code: 'file_missing' } }]);
  });

  it('deletes the attachment of a photo that was removed during its upload', async () => {
    const { session, handlers } = await openUploadSession(async request => {
      await removeUpload(session, getUploads(session)[0]);
      return acceptUploads()(request);
    });
    handlers['delete /attachments/{id}'] = jest.fn();

    await enqueuePhoto(session);

    expect(handlers['delete /attachments/{id}']).toHaveBeenCalledTimes(1);
  });

  it('removes the photos of a discarded event', async () => {
    const { session, handlers, adapters } = await openUploadSession(dropRequest);
    handlers['post /sync'] = answerOperations({ status: 'rejected' });
    await enqueueEvent(session);
    await enqueuePhoto(session);

    await discardRejection(session, selectRejections(session.store.getState())[0]);

    expect(adapters.files.directories.uploads.size).toBe(0);
  });
});
