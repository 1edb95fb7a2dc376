import { copyFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { PermissionsAndroid, Platform, TurboModuleRegistry } from 'react-native';
import { launchCamera } from 'react-native-image-picker';

import { createCamera } from '../../../src/shared/platform/native/camera';
import { documentPicker } from '../../../src/shared/platform/native/documentPicker';
import { files } from '../../../src/shared/platform/native/files';
import { photoPicker } from '../../../src/shared/platform/native/photoPicker';

jest.mock('react-native-camera-kit-no-google', () => ({}));
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: {},
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: async () => false,
  mkdir: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

describe('camera permission', () => {
  it.each([
    [-1, 'undetermined'],
    [true, 'granted'],
    [false, 'denied'],
  ])('maps the iOS status %s to %s', async (status, expectedPermission) => {
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockReturnValue({ checkDeviceCameraAuthorizationStatus: async () => status });

    expect(await createCamera().getPermission()).toBe(expectedPermission);
  });

  it('stays denied on Android after a refused request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    const camera = createCamera();

    await camera.requestPermission();

    expect(await camera.getPermission()).toBe('denied');
  });
});

describe('photo picker', () => {
  it('returns no photo after a cancellation', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos('camera')).toEqual([]);
  });

  it('throws if the camera is unavailable', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(photoPicker.pickPhotos('camera')).rejects.toThrow('camera_unavailable');
  });
});

describe('document picker', () => {
  it('returns null after a cancellation', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await documentPicker.chooseDocument('pdf')).toBeNull();
  });

  it('returns a local copy in place of a content URI', async () => {
    pick.mockResolvedValue([
      { uri: 'content://7', name: 'a.pdf', type: 'application/pdf', size: 9 },
    ]);
    keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///caches/a.pdf' }]);

    expect(await documentPicker.chooseDocument('pdf')).toEqual({
      uri: 'file:///caches/a.pdf',
      name: 'a.pdf',
      mediaType: 'application/pdf',
      byteSize: 9,
    });
  });
});

it('copies a percent-encoded URI to the durable directory', async () => {
  await files.saveCopy('file:///caches/Service%20manual.pdf', 'uploads', '1.pdf');

  expect(copyFile).toHaveBeenCalledWith('/caches/Service manual.pdf', '/documents/uploads/1.pdf');
});
