import { screen } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/services/files/FilePicker';
import { saveTestCustomer } from '@/test/builders/customers';
import { createPickedFile, saveTestDocument } from '@/test/builders/library';
import { enableTestLock, suspendApp, unlockApp } from '@/test/builders/lock';
import { SHRUNK_PHOTO_BYTES } from '@/test/fakes/fileServices';
import { enterText, flushUpdates, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

const PHOTO = { name: 'IMG_0001.HEIC', mimeType: 'image/heic' };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T09:41' });
  await saveTestDocument(app);
});

async function openSourceMenu() {
  await app.launch();
  await pressButton('Handbook');
  await pressButton('Add document');
}

async function chooseFile(overrides = {}) {
  app.services.filePicker.pickFile.mockResolvedValue(createPickedFile(app.services.fileStore, overrides));
  await pressButton('Choose a file');
}

test('adds a file under its name without the extension', async () => {
  await openSourceMenu();
  await chooseFile({ name: '価格表.pdf' });

  await pressButton('Save');

  expect(screen.getByText('価格表')).toBeOnTheScreen();
  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

test.each([
  ['Take a photo', 'takePhoto'],
  ['Choose a photo', 'pickPhoto'],
] as const)('"%s" stores the shrunk photo', async (label, method) => {
  await openSourceMenu();
  app.services.filePicker[method].mockResolvedValue(createPickedFile(app.services.fileStore, PHOTO));

  await pressButton(label);
  await pressButton('Save');

  expect(screen.getByText('Photo, Apr 14')).toBeOnTheScreen();
  expect([...app.services.fileStore.storedFiles.values()]).toContain(SHRUNK_PHOTO_BYTES);
});

test('stays on the handbook when the picker is cancelled', async () => {
  await openSourceMenu();

  await pressButton('Choose a file');

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

test('requires a title', async () => {
  await openSourceMenu();
  await chooseFile();

  await enterText('Title', ' ');
  await pressButton('Save');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('leaves no temporary file after saving', async () => {
  await openSourceMenu();
  await chooseFile(PHOTO);

  await pressButton('Save');

  expect(app.services.fileStore.temporaryFiles.size).toBe(0);
});

test('leaves no temporary file after a confirmed discard', async () => {
  await openSourceMenu();
  await chooseFile(PHOTO);

  await pressButton('Close');
  await pressButton('Discard');

  expect(app.services.fileStore.temporaryFiles.size).toBe(0);
});

test('saves on retry after a failed save', async () => {
  await openSourceMenu();
  await chooseFile();
  app.connection.failingSqlPattern = /insert into "documents"/;
  await pressButton('Save');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

  app.connection.failingSqlPattern = null;
  await pressButton('Save');

  expect(screen.getByText('2 / 10')).toBeOnTheScreen();
});

test('names the size limit for a file over 20 MB', async () => {
  await openSourceMenu();

  await chooseFile({ byteCount: 20 * 1024 * 1024 + 1 });

  expect(screen.getByText(/can be up to 20 MB/)).toBeOnTheScreen();
});

test('reports a picker failure', async () => {
  await openSourceMenu();
  app.services.filePicker.pickFile.mockRejectedValue(new Error('EIO'));

  await pressButton('Choose a file');

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test('links to the system settings when the camera permission is denied', async () => {
  await openSourceMenu();
  app.services.filePicker.takePhoto.mockRejectedValue(new PermissionDeniedError());

  await pressButton('Take a photo');
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(app.services.openAppSettings).toHaveBeenCalled();
});

test('links a document added on the customer detail to that customer', async () => {
  await saveTestCustomer(app.database, { name: '田中青果' });
  await app.launch();
  await pressButton(/田中青果/);
  await pressControl('tab', 'Documents');

  await pressButton('Add document');
  await chooseFile();
  await pressButton('Save');

  expect(screen.getByText('Other · 田中青果')).toBeOnTheScreen();
  expect(screen.queryByText('店長の名刺')).toBeNull();
});

test('opens the form for a photo taken while Android destroyed the activity', async () => {
  const screenshot = createPickedFile(app.services.fileStore, { name: 'a.png', mimeType: 'image/png' });
  app.services.filePicker.recoverPendingPhoto.mockResolvedValueOnce(screenshot);

  await app.launch();
  await pressButton('Save');

  expect(screen.getByText('Document added')).toBeOnTheScreen();
});

test('clears temporary files at launch', async () => {
  createPickedFile(app.services.fileStore);

  await app.launch();

  expect(app.services.fileStore.temporaryFiles.size).toBe(0);
});

test('keeps a photo that arrives while the app is locked', async () => {
  let resolvePhoto;
  app.services.filePicker.takePhoto.mockReturnValue(new Promise((resolve) => (resolvePhoto = resolve)));
  await enableTestLock(app);
  await app.launch();
  await unlockApp();
  for (const label of ['Handbook', 'Add document', 'Take a photo']) await pressButton(label);

  await suspendApp(app, 60_000);
  resolvePhoto(createPickedFile(app.services.fileStore, PHOTO));
  await flushUpdates();
  await unlockApp();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Photo, Apr 14');
});
