import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestDocument } from '@/test/builders/library';
import { enterText, pressButton } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await saveTestDocument(app, { title: '店長の名刺', filePath: 'card.jpg' });
  await saveTestDocument(app, { title: '見積書 4/14', filePath: 'quote.pdf', mimeType: 'application/pdf' });
});

async function openDocument(title: RegExp) {
  await app.launch();
  await pressButton('Handbook');
  await pressButton(title);
}

test('zooms an image with the button', async () => {
  await openDocument(/店長の名刺/);

  await pressButton('Zoom in');

  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
});

test('offers another app for an image that cannot be decoded', async () => {
  await openDocument(/店長の名刺/);

  fireEvent(screen.getByLabelText('店長の名刺'), 'error', { nativeEvent: { error: 'Invalid data' } });

  expect(screen.getByText('This file could not be shown here.')).toBeOnTheScreen();
});

test("opens a document after the document directory's path changes", async () => {
  await openDocument(/見積書/);
  app.services.fileStore.directoryUri = 'file:///new-container/';

  await openDocument(/見積書/);

  expect(screen.getByText('PDF file:///new-container/quote.pdf')).toBeOnTheScreen();
});

describe('without an inline PDF view', () => {
  beforeEach(async () => {
    app.services.PdfView = null;
    await openDocument(/見積書/);
  });

  test('opens the PDF in another app', async () => {
    jest.mocked(app.services.openFileExternally).mockResolvedValue(true);

    await pressButton('Open in another app');

    expect(app.services.openFileExternally).toHaveBeenCalledWith(
      'file:///documents/quote.pdf',
      'application/pdf',
    );
    expect(app.services.shareTemporaryFile).not.toHaveBeenCalled();
  });

  test('falls back to the share sheet when no app opens the PDF', async () => {
    jest.mocked(app.services.openFileExternally).mockResolvedValue(false);

    await pressButton('Open in another app');

    expect(app.services.shareTemporaryFile).toHaveBeenCalled();
  });
});

test("shares a file named after the document's title", async () => {
  await openDocument(/見積書/);

  await pressButton('Share');

  expect(app.services.shareTemporaryFile).toHaveBeenCalledWith(
    'file:///cache/見積書 4_14.pdf',
    'application/pdf',
  );
});

test('reports a failure to share', async () => {
  jest.mocked(app.services.shareTemporaryFile).mockRejectedValue(new Error('ENOSPC'));
  await openDocument(/見積書/);

  await pressButton('Share');

  expect(screen.getByText(/Could not share/)).toBeOnTheScreen();
});

test('shows an edited title', async () => {
  await openDocument(/店長の名刺/);

  await pressButton('Edit');
  await enterText('Title', '副店長の名刺');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: '副店長の名刺' })).toBeOnTheScreen();
});

test('deletes the row and the file after confirmation', async () => {
  await openDocument(/店長の名刺/);

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
  expect(await app.services.fileStore.listFilePaths()).toEqual(['quote.pdf']);
});

test('keeps the file when deleting the row fails', async () => {
  await openDocument(/店長の名刺/);
  app.connection.failingSqlPattern = /delete from "documents"/;

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(await app.services.fileStore.listFilePaths()).toContain('card.jpg');
});

test('explains a missing file and disables sharing', async () => {
  await app.services.fileStore.deleteFile('card.jpg');

  await openDocument(/店長の名刺/);

  expect(screen.getByText(/no longer on the phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});
