import { Directory, File, Paths } from 'expo-file-system';
import { createHash } from 'node:crypto';

import { deviceFileStore } from '../fileStore';
import { FILE_CHUNK_BYTE_COUNT } from '../readFileChunks';
import { saveToPickedDirectory } from '../saveToPickedDirectory';

const BYTES = Uint8Array.of(1, 2, 3);
const directory = new Directory(Paths.document, 'picked');

async function saveBytes(bytes = BYTES) {
  return saveToPickedDirectory(
    await deviceFileStore.createTemporaryFile('backup.zip', bytes),
    'application/zip',
  );
}

function listFileNames(parent) {
  return parent.list().map(({ name }) => name);
}

// The library's in-memory file system derives `md5` from the URI, and the native code from the content.
Object.defineProperty(File.prototype, 'md5', {
  get() {
    return createHash('md5').update(this.bytesSync()).digest('hex');
  },
});

beforeEach(() => {
  directory.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
});

afterEach(() => directory.delete());

test('moves the temporary file to the picked directory', async () => {
  expect(await saveBytes()).toBe(true);

  expect(await new File(directory, 'backup.zip').bytes()).toEqual(BYTES);
  expect(listFileNames(new Directory(Paths.cache, 'outgoing'))).toEqual([]);
});

test('saves a file that is larger than one chunk', async () => {
  await saveBytes(new Uint8Array(FILE_CHUNK_BYTE_COUNT + 1));

  expect(new File(directory, 'backup.zip').size).toBe(FILE_CHUNK_BYTE_COUNT + 1);
});

test('does not overwrite a file with the same name', async () => {
  await saveBytes();
  await saveBytes();

  expect(listFileNames(directory).sort()).toEqual(['backup-2.zip', 'backup.zip']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'returns false when the picker rejects with %s',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce(Object.assign(new Error(), { code }));

    expect(await saveBytes()).toBe(false);
  },
);

test('rejects with any other error of the picker', async () => {
  Directory.pickDirectoryAsync.mockRejectedValueOnce(new Error('ActivityNotFoundException'));

  await expect(saveBytes()).rejects.toThrow('ActivityNotFoundException');
});

test.each([
  ['throws', () => Promise.reject(new Error('ENOSPC')), 'ENOSPC'],
  ['silently loses the bytes', () => {}, 'MD5'],
])('rejects and deletes the copy when the write %s', async (_, writeBytes, expectedMessage) => {
  const temporaryUri = await deviceFileStore.createTemporaryFile('backup.zip', BYTES);
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(writeBytes);

  await expect(saveToPickedDirectory(temporaryUri, 'application/zip')).rejects.toThrow(expectedMessage);

  expect(listFileNames(directory)).toEqual([]);
});
