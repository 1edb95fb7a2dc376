import { screen } from '@testing-library/react-native';

import { buildAttachment, buildObject, buildOrder, buildUser } from '../../../dev/fakeApi/records';
import { acceptUploads, buildApiError, dropRequest } from '../../support/fakeServer';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';

const MACHINE = buildObject();
const ORDER = buildOrder({ title: 'Inspect dryer' });
const DOWNLOAD = { mediaType: 'image/jpeg', bytes: new ArrayBuffer(1) };
const MANUAL = { name: 'Manual.pdf', mediaType: 'application/pdf', byteSize: 9, uri: 'file:///m' };
const WAITING_PHOTO_LABEL = 'Photo 1 of 1 · Waiting to upload';

function buildOrderPhoto(values = {}) {
  return buildAttachment({ parentType: 'work_order', parentId: ORDER.id, ...values });
}

function renderHome(attachments = [], user = {}) {
  return renderApp({
    user,
    records: { objects: [MACHINE], orders: [ORDER], attachments },
    handlers: {
      'post /attachments': dropRequest,
      'get /attachments/{id}/thumbnail': jest.fn(() => DOWNLOAD),
      'get /attachments/{id}/file': () => DOWNLOAD,
      'delete /attachments/{id}': jest.fn(),
    },
  });
}

async function renderOrder(attachments = []) {
  const app = await renderHome(attachments);
  await pressButton(/Inspect dryer/);
  return app;
}

async function renderObject(attachments = [], user = {}) {
  const app = await renderHome(attachments, user);
  await pressButton('Scan');
  await fillField('Code or serial number', 'CMP-01');
  await pressButton('Find object');
  await pressButton(/Screw compressor/);
  await pressControl('tab', /^Files/);
  return app;
}

async function renderRejectedPhotoInSync() {
  const app = await renderOrder();
  app.handlers['post /attachments'] = () =>
    Promise.reject(buildApiError(422, 'invalid', 'Invalid', { file: ['This photo is damaged.'] }));
  await pressButton('Take photo');
  await pressButton('Back');
  await pressButton('Sync: needs your attention');
  return app;
}

describe('adding a photo', () => {
  it('shows it as waiting to upload', async () => {
    await renderOrder();

    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: WAITING_PHOTO_LABEL })).toBeOnTheScreen();
  });

  it('reports full storage instead of "saved"', async () => {
    const { adapters } = await renderOrder();
    adapters.files.saveCopy.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Library');

    expect(screen.getByText(/^Not saved: the storage on this phone is full/)).toBeOnTheScreen();
  });

  it('offers the settings if the camera permission is denied', async () => {
    const { adapters } = await renderOrder();
    adapters.camera.getPermission.mockResolvedValue('denied');
    await pressButton('Camera');

    await pressButton('Open settings');

    expect(adapters.camera.openPermissionSettings).toHaveBeenCalledTimes(1);
  });

  it('lists it on the Sync screen', async () => {
    await renderOrder();
    await pressButton('Take photo');
    await pressButton('Back');

    await pressButton('Sync: entries waiting');

    expect(screen.getByText('Photo · Inspect dryer')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function renderSignOutQuestion() {
    const app = await renderOrder([buildOrderPhoto()]);
    await pressButton('Take photo');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton('Sign out');
    return app;
  }

  it('warns about a waiting photo', async () => {
    await renderSignOutQuestion();

    expect(screen.getByText(/^1 entry has not/)).toBeOnTheScreen();
  });

  it('removes cached photos and keeps the waiting one', async () => {
    const { adapters } = await renderSignOutQuestion();

    await pressButton('Sign out anyway');

    const { downloads, uploads } = adapters.files.directories;
    expect([downloads.size, uploads.size]).toEqual([0, 1]);
  });
});

describe('a refused photo', () => {
  it('shows its reason', async () => {
    await renderRejectedPhotoInSync();

    expect(screen.getByText('This photo is damaged.')).toBeOnTheScreen();
  });

  it('can be sent again', async () => {
    const { handlers } = await renderRejectedPhotoInSync();
    handlers['post /attachments'] = acceptUploads();

    await pressButton('Send again');

    expect(handlers['post /attachments']).toHaveBeenCalledTimes(1);
  });

  it('is deleted from the phone when discarded', async () => {
    const { adapters } = await renderRejectedPhotoInSync();
    await pressButton('Discard');

    await pressButton('Remove');

    expect(adapters.files.directories.uploads.size).toBe(0);
  });
});

describe('the photo of an event draft', () => {
  async function renderDraftWithPhoto() {
    const app = await renderHome();
    await pressControl('menuitem', 'Record Event');
    await pressButton('Camera');
    await flushUpdates();
    return app;
  }

  it('is restored with the draft after a restart', async () => {
    const { restartApp } = await renderDraftWithPhoto();
    await restartApp();

    await pressControl('menuitem', 'Record Event');

    expect(screen.getByRole('button', { name: WAITING_PHOTO_LABEL })).toBeOnTheScreen();
  });

  it('is deleted when the draft is discarded', async () => {
    const { adapters } = await renderDraftWithPhoto();
    await pressButton('Close');

    await pressButton('Discard');

    expect(adapters.files.directories.uploads.size).toBe(0);
  });
});

describe('viewing', () => {
  it('downloads a thumbnail only once', async () => {
    const { handlers } = await renderOrder([buildOrderPhoto()]);
    await pressButton('Back');

    await pressButton(/Inspect dryer/);

    expect(handlers['get /attachments/{id}/thumbnail']).toHaveBeenCalledTimes(1);
  });

  it('moves to the next photo', async () => {
    await renderOrder([buildOrderPhoto(), buildOrderPhoto()]);
    await pressButton('Photo 1 of 2');

    await pressButton('Next photo');

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('deletes a removed photo on the server', async () => {
    const photo = buildOrderPhoto();
    const { handlers } = await renderOrder([photo]);
    await pressButton('Photo 1 of 1');
    await pressButton('Remove photo');

    await pressButton('Remove');

    expect(handlers['delete /attachments/{id}'].mock.calls).toMatchObject([[{ id: photo.id }]]);
  });

  it("does not let a technician remove a colleague's photo", async () => {
    await renderOrder([buildOrderPhoto({ createdBy: buildUser().id })]);

    await pressButton('Photo 1 of 1');

    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });
});

describe('documents', () => {
  it('shares a document under its own name', async () => {
    const { adapters } = await renderObject([
      buildAttachment({ parentId: MACHINE.id, kind: 'document', fileName: 'Manual.pdf' }),
    ]);

    await pressButton(/^Manual\.pdf/);

    expect(adapters.sharing.shareFile).toHaveBeenCalledWith(
      { name: 'Manual.pdf', mediaType: 'application/pdf', uri: 'file:///downloads/Manual.pdf' },
      'Manual.pdf',
    );
  });

  it("queues a planner's PDF", async () => {
    const { adapters } = await renderObject([], { role: 'planner' });
    adapters.documentPicker.chooseDocument.mockResolvedValue(MANUAL);

    await pressButton(/Add PDF/);

    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('refuses a PDF above the size limit', async () => {
    const { adapters } = await renderObject([], { role: 'planner' });
    adapters.documentPicker.chooseDocument.mockResolvedValue({ ...MANUAL, byteSize: 26_214_401 });

    await pressButton(/Add PDF/);

    expect(screen.getByText('Choose a file of at most 25 MB.')).toBeOnTheScreen();
  });
});
