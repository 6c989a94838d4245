import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkDevicePhoto } from '../shrinkPhoto';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const outputFile = new File(Paths.cache, 'output.jpg');

function mockManipulator() {
  outputFile.write(Uint8Array.of(1, 2));
  const original = { width: 3024, height: 4032, release: jest.fn() };
  const resized = { saveAsync: jest.fn().mockResolvedValue({ uri: outputFile.uri }), release: jest.fn() };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValueOnce(original).mockResolvedValueOnce(resized),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, original, resized };
}

test('resizes by the dimensions of the rendered image', async () => {
  const { context } = mockManipulator();

  await shrinkDevicePhoto('file:///photo.heic');

  expect(context.resize).toHaveBeenCalledWith({ width: 1732, height: 2309 });
});

test('returns the saved JPEG', async () => {
  const { resized } = mockManipulator();

  expect(await shrinkDevicePhoto('file:///photo.heic')).toEqual({ uri: outputFile.uri, byteCount: 2 });
  expect(resized.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native objects when saving fails', async () => {
  const nativeObjects = mockManipulator();
  nativeObjects.resized.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(shrinkDevicePhoto('file:///photo.heic')).rejects.toThrow('ENOSPC');

  for (const { release } of Object.values(nativeObjects)) expect(release).toHaveBeenCalledTimes(1);
});
