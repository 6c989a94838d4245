import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { deleteCustomer } from '@/database/repositories/customers';
import { tasks } from '@/database/schema';
import { generateDataSet } from '@/dev/data/generateDataSet';
import { settingsSchema } from '@/domain/settings';
import { readSettings, writeSettings } from '@/services/settingsStorage';
import { fillEveryTable } from '@/test/builders/backup';
import { saveTestCustomer } from '@/test/builders/customers';
import { insertTestDocument } from '@/test/builders/library';
import { saveTestProduct } from '@/test/builders/orders';
import { DEFAULT_NOW, runWrite, toInstant } from '@/test/testDatabase';
import { backUpDevice, createTestDevice, readAllRecords, restoreDevice } from '@/test/testDevice';

const SPECIAL_FRAGMENTS = [
  '"',
  ',',
  '\r',
  '\n',
  '\r\n',
  '\t',
  ' ',
  '\\',
  '\\n',
  '\\e',
  '=',
  '+',
  '-',
  '@',
  "'",
  '＝',
  '😀',
  '𠮷',
  '0012',
  'null',
  '\uFEFF',
  '\u2028',
];

const arbitraryText = fc
  .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 3 })), {
    maxLength: 6,
  })
  .map((fragments) => fragments.join(''));

async function restoreOnNewDevice(bytes) {
  const device = await createTestDevice();
  await restoreDevice(device, bytes);
  return device;
}

async function expectExactRoundTrip(source) {
  const target = await restoreOnNewDevice(await backUpDevice(source));
  expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
}

let source;
beforeEach(async () => {
  source = await createTestDevice();
});

test('arbitrary text returns exactly, in required and in nullable columns', async () => {
  const arbitraryFields = fc.record({ kana: arbitraryText, notes: fc.option(arbitraryText) });

  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryFields, { minLength: 20 }), async (fieldSets) => {
      const device = await createTestDevice();
      for (const fields of fieldSets) await saveTestCustomer(device.database, fields);
      await expectExactRoundTrip(device);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('each special fragment, the empty string and null return exactly as a whole value', async () => {
  for (const notes of [...SPECIAL_FRAGMENTS, '', null]) await saveTestCustomer(source.database, { notes });

  await expectExactRoundTrip(source);
});

test('product codes that differ only in an escaped character stay distinct', async () => {
  for (const code of ['=1', "'=1", 'a\\nb', 'a\nb', '0012', '12']) {
    await saveTestProduct(source.database, { code });
  }

  await expectExactRoundTrip(source);
});

test.each(['sample', 'limits'])('the %s data set returns with all its derived data', async (name) => {
  await generateDataSet(source.database, source.services, { name, seed: 1, now: new Date(DEFAULT_NOW) });

  await expectExactRoundTrip(source);
});

test('a value longer than a decoding chunk returns', async () => {
  await saveTestCustomer(source.database, { notes: '😀'.repeat(20_000) });
  await saveTestCustomer(source.database);

  await expectExactRoundTrip(source);
});

test('long quoted values that cross the chunks of the CSV parser return', async () => {
  for (let repeatCount = 3990; repeatCount < 4000; repeatCount += 1) {
    await saveTestCustomer(source.database, { notes: 'a",\n\\'.repeat(repeatCount) });
  }

  await expectExactRoundTrip(source);
});

test('a restore leaves every index and trigger in place', async () => {
  const schemaQuery = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

  const target = await restoreOnNewDevice(await backUpDevice(source));

  expect(await target.connection.executeQuery(schemaQuery, [])).toEqual(
    await source.connection.executeQuery(schemaQuery, []),
  );
});

test('an .xlsx document, which is itself a ZIP archive, returns with identical bytes', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': strToU8('<sheet/>'.repeat(100_000)) }, { level: 0 });
  await source.services.fileStore.writeFile('quote.xlsx', workbook);
  await insertTestDocument(source.database, { filePath: 'quote.xlsx' });

  await expectExactRoundTrip(source);
});

test('a document whose file is missing returns without a file', async () => {
  await insertTestDocument(source.database);

  await expectExactRoundTrip(source);
});

test("a deleted customer's orders and documents return", async () => {
  await fillEveryTable(source);
  const [customer] = (await readAllRecords(source)).customers;
  await runWrite(source.database, deleteCustomer, customer.id);

  await expectExactRoundTrip(source);
});

test('a task whose next occurrence was deleted returns', async () => {
  await fillEveryTable(source);
  await source.database.runTransaction((executor) => executor.update(tasks).set({ nextTaskId: 'deleted' }));

  await expectExactRoundTrip(source);
});

test('settings return, with the restored backup as the last one', async () => {
  const settings = settingsSchema.parse({
    closingDay: 20,
    isClosingDayConfirmed: true,
    autoArchiveDays: 7,
    language: 'ja',
  });
  await writeSettings(source.services.keyValueStore, settings);

  const target = await restoreOnNewDevice(await backUpDevice(source));

  expect(await readSettings(target.services.keyValueStore)).toEqual({
    ...settings,
    lastBackupAt: toInstant(DEFAULT_NOW),
  });
});

test.each([
  ['without a directory', (name) => name, {}],
  [
    'by macOS',
    (name) => `バックアップ/${name}`,
    {
      'バックアップ/': new Uint8Array(),
      'バックアップ/.DS_Store': Uint8Array.of(1),
      '__MACOSX/バックアップ/._manifest.json': Uint8Array.of(1),
    },
  ],
  [
    'with backslashes',
    (name) => `backup/${name}`.replaceAll('/', '\\'),
    { 'backup\\Thumbs.db': Uint8Array.of(1) },
  ],
])('a backup that was extracted and zipped again %s restores', async (_, renameEntry, addedEntries) => {
  await fillEveryTable(source);
  const entries = Object.entries(unzipSync(await backUpDevice(source))).reverse();
  const renamedEntries = Object.fromEntries(entries.map(([name, bytes]) => [renameEntry(name), bytes]));

  const target = await restoreOnNewDevice(zipSync({ ...addedEntries, ...renamedEntries }));

  expect(await readAllRecords(target)).toEqual(await readAllRecords(source));
});

test('every CSV entry starts with the UTF-8 byte order mark', async () => {
  const entries = unzipSync(await backUpDevice(source), { filter: ({ name }) => name.endsWith('.csv') });

  const prefixes = Object.values(entries).map((bytes) => Buffer.from(bytes).toString('hex', 0, 3));

  expect(new Set(prefixes)).toEqual(new Set(['efbbbf']));
});

test('a formula with a line break is written as text on one line', async () => {
  await saveTestProduct(source.database, { name: '=1+1\r\n2' });

  const csv = strFromU8(unzipSync(await backUpDevice(source))['products.csv']);

  expect(csv).toBe(`code,name,unit_price\r\nA-01,"'=1+1\\r\\n2",1200\r\n`);
});

test('a backup that a restore would refuse fails and leaves no file', async () => {
  await saveTestCustomer(source.database, { nextVisitDate: 'invalid' });

  await expect(backUpDevice(source)).rejects.toMatchObject({ reason: 'invalidValue' });

  expect(source.services.fileStore.temporaryFiles.size).toBe(0);
});
