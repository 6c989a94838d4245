import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { PermissionDeniedError } from '../../files/FilePicker';
import { deviceFilePicker } from '../filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const imagePicker = jest.mocked(ImagePicker);
const CANCELLED_RESULT = { canceled: true, assets: null } as const;

const cachedFile = new File(Paths.cache, 'copy.heic');
const PHOTO_RESULT = { canceled: false, assets: [{ uri: cachedFile.uri, mimeType: 'image/heic' }] };

beforeEach(() => {
  jest.clearAllMocks();
  cachedFile.write(Uint8Array.of(1, 2, 3));
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
});

describe.each([
  ['takePhoto', imagePicker.launchCameraAsync],
  ['pickPhoto', imagePicker.launchImageLibraryAsync],
  ['recoverPendingPhoto', imagePicker.getPendingResultAsync],
] as const)('%s', (method, libraryFunction) => {
  test('describes the cached copy', async () => {
    libraryFunction.mockResolvedValue(PHOTO_RESULT);

    expect(await deviceFilePicker[method]()).toEqual({
      uri: cachedFile.uri,
      name: 'copy.heic',
      mimeType: 'image/heic',
      byteCount: 3,
    });
  });

  test('returns null on cancellation', async () => {
    libraryFunction.mockResolvedValue(CANCELLED_RESULT);

    expect(await deviceFilePicker[method]()).toBeNull();
  });
});

test('takePhoto rejects without the camera permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(deviceFilePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
});

test('takePhoto reports the storage permission of Android 7 to 9 as denied', async () => {
  const error = Object.assign(new Error('User rejected permissions'), {
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  imagePicker.launchCameraAsync.mockRejectedValue(error);

  await expect(deviceFilePicker.takePhoto()).rejects.toThrow(PermissionDeniedError);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recoverPendingPhoto returns null for %j',
  async (result) => {
    imagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await deviceFilePicker.recoverPendingPhoto()).toBeNull();
  },
);

test('pickFile keeps the original name and defaults a missing MIME type', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: cachedFile.uri, name: '図面.jww' }] });

  expect(await deviceFilePicker.pickFile()).toMatchObject({
    name: '図面.jww',
    mimeType: 'application/octet-stream',
  });
});

test('pickFile returns null on cancellation', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);

  expect(await deviceFilePicker.pickFile()).toBeNull();
});
