import { screen } from '@testing-library/react-native';

import { MAX_IMPORT_BYTES } from '@/constants/limits';
import { listAllCustomers } from '@/database/repositories/customerTransfer';
import { saveTestCustomer } from '@/test/builders/customers';
import { pickDate, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

const CSV_TEXT =
  '得意先名,TEL,区分,住所\n田中青果,045-000-9999,A,本町1\n森商店,,B\n森商店,,B\n,03-0000-1111,C\n';

let app;

beforeEach(async () => {
  app = await createTestApp();
  await saveTestCustomer(app.database, { name: '田中青果', address: '本町1' });
  await app.launch();
  await pressButton('Settings');
  await pressButton('Import and export');
});

async function chooseFile(text, byteCount = text.length) {
  const uri = app.services.fileStore.addTemporaryFile('list.csv', new TextEncoder().encode(text));
  app.services.filePicker.pickFile.mockResolvedValue({
    uri,
    name: 'list.csv',
    mimeType: 'text/csv',
    byteCount,
  });
  await pressButton('Import customers');
  await pressButton('Choose a file');
}

function listCustomers() {
  return app.database.runRead(listAllCustomers);
}

describe('import', () => {
  test('the preview counts new, existing and problem rows without saving', async () => {
    await chooseFile(CSV_TEXT);

    for (const label of ['New, 1', 'Already here, 1', 'Need a look, 1']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(await listCustomers()).toHaveLength(1);
  });

  test('the result accounts for every row', async () => {
    await chooseFile(CSV_TEXT);

    await pressButton('Import 1 customer');

    for (const label of [
      'Added, 1',
      'Skipped, already here, 1',
      'Merged into an earlier row, 1',
      'Not imported, 1',
      'Total rows, 4',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('existing customers are updated on request', async () => {
    await chooseFile(CSV_TEXT);

    await pressControl('switch', 'Update those already here');
    await pressButton('Import 2 customers');

    expect(await listCustomers()).toContainEqual(
      expect.objectContaining({ name: '田中青果', phone: '045-000-9999' }),
    );
  });

  test('pasted cells without a header are imported after a column is mapped', async () => {
    app.services.readClipboardText.mockResolvedValue('1\t森商店\n2\t港食堂\n');
    await pressButton('Import customers');
    await pressButton('Paste copied cells');

    await pressButton(/^Column 2/);
    await pressControl('radio', 'Name');
    await pressButton('Import 2 customers');

    expect(await listCustomers()).toHaveLength(3);
  });

  test('a failure after the first insert saves nothing', async () => {
    await chooseFile(CSV_TEXT);
    await pressButton(/^区分/);
    await pressControl('radio', 'New custom field');
    app.connection.failingSqlPattern = /INSERT INTO "custom_values"/;

    await pressButton('Import 1 customer');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(await listCustomers()).toHaveLength(1);
  });

  test('a workbook gets instructions for saving it as CSV', async () => {
    await chooseFile('PK\x03\x04');

    expect(screen.getByText(/CSV UTF-8/)).toBeOnTheScreen();
  });

  test('an oversized file is refused by its reported size', async () => {
    await chooseFile(CSV_TEXT, MAX_IMPORT_BYTES + 1);

    expect(screen.getByText('The file is over the limit of 20 MB.')).toBeOnTheScreen();
  });

  test("the picker's copy is removed from the cache", async () => {
    await chooseFile(CSV_TEXT);

    expect(app.services.fileStore.temporaryFiles.size).toBe(0);
  });
});

describe('export', () => {
  test('shares a dated customer list', async () => {
    await pressButton('Customers');
    await pressButton('Share');

    expect(app.services.shareTemporaryFile).toHaveBeenCalledWith(
      'file:///cache/Customers_2027-04-14.csv',
      'text/csv',
    );
  });

  test('refuses an end date before the start date', async () => {
    await pressButton('Order lines');
    await pickDate('To', '2027-03-01');

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a date on or after the start date.');
  });
});
