import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { editArchive, fillEveryTable } from '@/test/builders/backup';
import { backUpDevice, createTestDevice, readAllRecords, restoreDevice } from '@/test/testDevice';

import { BackupRefusedError } from '../BackupRefusedError';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const COMPRESSION_METHOD_OFFSET = 10;
const ORIGINAL_SIZE_OFFSET = 24;

let source;
let validBytes;

beforeAll(async () => {
  source = await createTestDevice();
  await fillEveryTable(source);
  validBytes = await backUpDevice(source);
});

/** Also asserts that the database, the files and the key-value store are unchanged. */
async function expectRefusal(bytes, reason, location = {}) {
  const device = await createTestDevice();
  await fillEveryTable(device, '浜風ホテル');
  const expectedRecords = await readAllRecords(device);

  await expect(restoreDevice(device, bytes)).rejects.toMatchObject({ reason, location });

  expect(await readAllRecords(device)).toEqual(expectedRecords);
  expect(await device.services.fileStore.listFilePaths()).toEqual(['card.jpg']);
  expect(await device.services.keyValueStore.getAllKeys()).toEqual([]);
}

function replaceInEntry(entryName, pattern, replacement) {
  return editArchive(validBytes, (entries) => {
    entries[entryName] = strToU8(strFromU8(entries[entryName]).replace(pattern, replacement));
  });
}

function flipBit(bytes, offset) {
  return bytes.map((byte, byteOffset) => (byteOffset === offset ? byte ^ 1 : byte));
}

test('refuses an empty file', () => expectRefusal(new Uint8Array(), 'empty'));

test('refuses a PDF', () => expectRefusal(strToU8('%PDF-1.7\n%%EOF'), 'notBackup'));

test('refuses a ZIP archive without a manifest', () =>
  expectRefusal(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'notBackup'));

test("refuses a ZIP archive with another program's manifest", () =>
  expectRefusal(zipSync({ 'manifest.json': strToU8('{"name":"extension"}') }), 'notBackup'));

test.each([0.001, 0.5, 0.99])('refuses an archive truncated to %d of its length', (fraction) =>
  expectRefusal(validBytes.slice(0, validBytes.length * fraction), 'damagedArchive'),
);

test.each([
  ['products.csv', ',1200'],
  ['settings.csv', 'Days,30'],
  ['manifest.json', '"createdAt": "2027'],
])('refuses one changed byte in %s', (entryName, text) => {
  const offset = Buffer.from(validBytes).indexOf(text) + text.length - 1;

  return expectRefusal(flipBit(validBytes, offset), 'changedEntry', { entryName });
});

test('refuses one changed byte in a document', () => {
  const entries = unzipSync(validBytes);
  const bytes = zipSync({ ...entries, 'files/card.jpg': flipBit(entries['files/card.jpg'], 0) });

  return expectRefusal(bytes, 'changedEntry', { entryName: 'files/card.jpg' });
});

test('a changed byte at any offset is refused or has no effect on the data', async () => {
  const device = await createTestDevice();
  await restoreDevice(device, validBytes);
  const expectedRecords = await readAllRecords(source);

  for (let offset = 0; offset < validBytes.length; offset += 53) {
    await restoreDevice(device, flipBit(validBytes, offset)).catch((error) =>
      expect(error).toBeInstanceOf(BackupRefusedError),
    );
    expect(await readAllRecords(device)).toEqual(expectedRecords);
  }
});

test.each(['orders.csv', 'settings.csv', 'files/card.jpg'])('refuses a missing %s', async (entryName) => {
  const bytes = await editArchive(validBytes, (entries) => delete entries[entryName]);

  await expectRefusal(bytes, 'missingEntry', { entryName });
});

test('refuses a dangling reference', async () => {
  const bytes = await replaceInEntry('activities.csv', /[\w-]+,visit,/, 'unknown,visit,');

  await expectRefusal(bytes, 'danglingReference', {
    entryName: 'activities.csv',
    rowNumber: 2,
    columnName: 'customer_id',
  });
});

test.each([
  ['customers.csv', 'status', ',ongoing,', ',closed,'],
  ['customers.csv', 'name', ',田中青果,', ',,'],
  ['activities.csv', 'occurred_at', /T[\d:.]+Z/, ' 09:41'],
  ['orders.csv', 'date', ',2027-04-14,', ',2027-02-30,'],
  ['order_lines.csv', 'quantity', ',0.7,', ',0,'],
  ['order_lines.csv', 'unit_price', ',325\r', ',-325\r'],
  ['tasks.csv', 'important', ',medium,1,', ',medium,yes,'],
])('refuses an invalid value in %s, column %s', async (entryName, columnName, pattern, replacement) => {
  const bytes = await replaceInEntry(entryName, pattern, replacement);

  await expectRefusal(bytes, 'invalidValue', { entryName, rowNumber: 2, columnName });
});

test.each([
  ['an invalid setting', 'settings.csv', 'closingDay,31', 'closingDay,32'],
  ['a renamed column', 'products.csv', 'unit_price', 'price'],
  ['a row with an extra cell', 'products.csv', '1200', '1200,1'],
  ['an unterminated quote', 'products.csv', 'A-01', '"A-01'],
  ['fewer rows than the manifest states', 'products.csv', /A-01.*\r\n/, ''],
])('refuses %s', async (_, entryName, pattern, replacement) => {
  await expectRefusal(await replaceInEntry(entryName, pattern, replacement), 'malformedEntry', { entryName });
});

test('refuses two products whose codes are equal after normalization', async () => {
  const bytes = await replaceInEntry('products.csv', /$/, 'ａ－０１,ぽん酢,900\r\n');

  await expectRefusal(bytes, 'duplicateRow', { entryName: 'products.csv', rowNumber: 3 });
});

test('refuses an 11th document', async () => {
  const bytes = await editArchive(validBytes, (entries, manifest) => {
    const addedRows = Array.from(
      { length: 10 },
      (_, id) => `${id},名刺,,0,card,${id}.jpg,image/jpeg,2027-04-14T00:00:00.000Z\r\n`,
    );
    entries['documents.csv'] = strToU8(strFromU8(entries['documents.csv']) + addedRows.join(''));
    manifest.rowCounts['documents.csv'] = 11;
  });

  await expectRefusal(bytes, 'tooManyDocuments');
});

test.each(['../meguri.db', 'files/../../a', '..\\a', '/a', 'C:\\a'])(
  'refuses an entry named %s',
  (entryName) => {
    const bytes = zipSync({ ...unzipSync(validBytes), [entryName]: Uint8Array.of(1) });

    return expectRefusal(bytes, 'unsafeEntryName', { entryName });
  },
);

test('refuses a document whose file path leaves the directory', async () => {
  const bytes = await replaceInEntry('documents.csv', 'card.jpg', '../card.jpg');

  await expectRefusal(bytes, 'invalidValue', { columnName: 'file_path' });
});

test('refuses a newer format version', async () => {
  const bytes = await editArchive(validBytes, (_, manifest) => (manifest.formatVersion += 1));

  await expectRefusal(bytes, 'newerVersion');
});

test('refuses an oversized archive before it decompresses an entry', () => {
  const bytes = Buffer.from(zipSync({ 'manifest.json': strToU8('{}') }));
  const headerOffset = bytes.indexOf(CENTRAL_HEADER_SIGNATURE);
  bytes.writeUInt32LE(MAX_BACKUP_BYTES + 1, headerOffset + ORIGINAL_SIZE_OFFSET);
  // Decompressing with this unknown method would give the reason `damagedArchive`.
  bytes.writeUInt16LE(99, headerOffset + COMPRESSION_METHOD_OFFSET);

  return expectRefusal(bytes, 'tooLarge');
});
