import { Directory, File, Paths } from 'expo-file-system';

import { deviceFileStore } from '../fileStore';
import { FILE_CHUNK_BYTE_COUNT } from '../readFileChunks';

// jest-expo runs expo-file-system on the in-memory file system that the library publishes for tests.
const BYTES = Uint8Array.of(1, 2, 3);

function createFile(parent: Directory, ...pathSegments: string[]): File {
  const file = new File(parent, ...pathSegments);
  file.create({ intermediates: true });
  file.write(BYTES);
  return file;
}

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});

test('stores a copy of a temporary file and keeps the original', async () => {
  const source = createFile(Paths.cache, 'DocumentPicker', 'a.pdf');

  await deviceFileStore.storeTemporaryFile(source.uri, 'b.pdf');

  expect(await new File(await deviceFileStore.findFileUri('b.pdf')).bytes()).toEqual(BYTES);
  expect(source.exists).toBe(true);
});

test('finds no URI for a deleted file', async () => {
  await deviceFileStore.writeFile('a.pdf', BYTES);

  await deviceFileStore.deleteFile('a.pdf');

  expect(await deviceFileStore.findFileUri('a.pdf')).toBeNull();
});

test('ignores the deletion of a missing file, for which the library throws', async () => {
  await expect(deviceFileStore.deleteFile('missing.pdf')).resolves.toBeUndefined();
});

test('resolves a file path against the current document directory', async () => {
  await deviceFileStore.writeFile('a.pdf', BYTES);
  const newDirectory = new Directory(Paths.cache, 'new-container');
  const movedFile = createFile(newDirectory, 'handbook', 'a.pdf');
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(newDirectory);

  expect(await deviceFileStore.findFileUri('a.pdf')).toBe(movedFile.uri);
});

test('does not list the database', async () => {
  createFile(Paths.document, 'SQLite', 'meguri.db');
  await deviceFileStore.writeFile('a.pdf', BYTES);

  expect(await deviceFileStore.listFilePaths()).toEqual(['a.pdf']);
});

test.each(['../SQLite/meguri.db', '..', ''])('rejects the file path %j', async (filePath) => {
  await expect(deviceFileStore.deleteFile(filePath)).rejects.toThrow(RangeError);
});

test('replaces an earlier temporary copy with the same name', async () => {
  await deviceFileStore.writeFile('a.pdf', Uint8Array.of(9));
  await deviceFileStore.writeFile('b.pdf', BYTES);
  await deviceFileStore.createTemporaryCopy('a.pdf', '見積書.pdf');

  const temporaryUri = await deviceFileStore.createTemporaryCopy('b.pdf', '見積書.pdf');

  expect(await new File(temporaryUri).bytes()).toEqual(BYTES);
});

test('keeps URL delimiters in the name of a temporary copy', async () => {
  await deviceFileStore.writeFile('a.pdf', BYTES);

  const temporaryUri = await deviceFileStore.createTemporaryCopy('a.pdf', '見積 #1 10%引き.pdf');

  expect(new File(temporaryUri).name).toBe('見積 #1 10%引き.pdf');
});

test.each([
  ['outgoing', false],
  ['DocumentPicker', false],
  ['ImagePicker', false],
  ['ImageManipulator', false],
  ['fonts', true],
])('after clearTemporaryFiles, a file in %s has exists = %s', async (directoryName, expected) => {
  const file = createFile(Paths.cache, directoryName, 'a');

  await deviceFileStore.clearTemporaryFiles();

  expect(file.exists).toBe(expected);
});

test('reads a stored file', async () => {
  await deviceFileStore.writeFile('a.pdf', BYTES);

  expect(await deviceFileStore.readFile('a.pdf')).toEqual(BYTES);
});

test('reads a missing file as null', async () => {
  expect(await deviceFileStore.readFile('missing.pdf')).toBeNull();
});

test('replaces a longer temporary file with the same name', async () => {
  await deviceFileStore.createTemporaryFile('a.csv', new Uint8Array(10));

  const temporaryUri = await deviceFileStore.createTemporaryFile('a.csv', BYTES);

  expect(await deviceFileStore.readTemporaryFile(temporaryUri)).toEqual(BYTES);
});

test('reads the bytes that were appended after the first chunk of a temporary file', async () => {
  const temporaryUri = await deviceFileStore.createTemporaryFile(
    'a.zip',
    new Uint8Array(FILE_CHUNK_BYTE_COUNT),
  );
  await deviceFileStore.appendToTemporaryFile(temporaryUri, BYTES);

  const bytes = await deviceFileStore.readTemporaryFile(temporaryUri);

  expect(bytes.slice(FILE_CHUNK_BYTE_COUNT)).toEqual(BYTES);
});
