import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { openMemorySqlConnection } from '@/dev/stand-ins/memorySqlConnection';
import { saveTestCustomer } from '@/test/builders/customers';
import { saveTestKnowledgeEntry } from '@/test/builders/library';
import { enableTestLock, suspendApp, unlockApp } from '@/test/builders/lock';
import { enterText, pressButton } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await saveTestCustomer(app.database, { name: '田中青果', phone: '045-000-0123' });
  await enableTestLock(app);
});

describe('launch', () => {
  test('mounts no record before the first unlock', async () => {
    await app.launch();

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
    expect(screen.queryByText('田中青果', INCLUDE_HIDDEN)).toBeNull();
  });

  test('hides the splash screen to show the lock screen', async () => {
    await app.launch();

    expect(app.services.hideSplashScreen).toHaveBeenCalled();
  });

  test('mounts no record while the lock state is unknown', async () => {
    jest.spyOn(app.services.secureStore, 'getItem').mockReturnValue(new Promise(() => {}));

    await app.launch();

    expect(screen.queryByText('田中青果', INCLUDE_HIDDEN)).toBeNull();
    expect(app.services.hideSplashScreen).not.toHaveBeenCalled();
  });

  test('asks for the passcode when a secure store read error is retried', async () => {
    jest.spyOn(app.services.secureStore, 'getItem').mockRejectedValueOnce(new Error('errSecNotAvailable'));
    await app.launch();
    expect(screen.queryByText('田中青果', INCLUDE_HIDDEN)).toBeNull();

    await pressButton('Try again');

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  test('does not unlock with a malformed lock record', async () => {
    jest.spyOn(app.services.secureStore, 'getItem').mockResolvedValue('null');

    await app.launch();

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  test('deletes a stale Keychain entry after reinstalling', async () => {
    const newConnection = await openMemorySqlConnection();
    app.services.openSqlConnection = async () => newConnection;

    await app.launch();
    await app.launch();

    expect(screen.getByText('Add your first customer')).toBeOnTheScreen();
  });
});

describe('resume', () => {
  beforeEach(async () => {
    await app.launch();
    await unlockApp();
  });

  async function setClockBackInBackground() {
    await app.changeAppState('background');
    jest.setSystemTime(Date.now() - 3_600_000);
    await app.changeAppState('active');
  }

  async function returnFromLongCall() {
    await pressButton(/田中青果/);
    await pressButton('Call');
    await suspendApp(app, 60_000);
  }

  test('stays unlocked after 59 s in the background', async () => {
    await suspendApp(app, 59_000);

    expect(screen.getByText('田中青果')).toBeVisible();
  });

  test('locks after 60 s in the background', async () => {
    await suspendApp(app, 60_000);

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  test('locks when the clock was set back', async () => {
    await setClockBackInBackground();

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  test('hides the records in the background, before the resume is evaluated', async () => {
    await app.changeAppState('background');

    expect(screen.queryByText('田中青果')).toBeNull();
  });

  test('makes the content transparent and untouchable', async () => {
    await suspendApp(app, 60_000);

    expect(screen.getByTestId('lockable-content', INCLUDE_HIDDEN)).toHaveStyle({
      opacity: 0,
      pointerEvents: 'none',
    });
  });

  test('hides a sheet until the unlock', async () => {
    await returnFromLongCall();
    expect(screen.queryByText('Log this call?')).toBeNull();

    await unlockApp();

    expect(screen.getByText('Log this call?')).toBeOnTheScreen();
  });

  test('hides a toast', async () => {
    await saveTestKnowledgeEntry(app.database, { title: '送料' });
    for (const label of ['Knowledge', /^送料/, 'Delete entry']) await pressButton(label);

    await setClockBackInBackground();

    expect(screen.getByText('Undo', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await suspendApp(app, 60_000);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("receives Android's back press before a sheet that opened while locked", async () => {
    const listeners = new Set<() => unknown>();
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await returnFromLongCall().finally(() => platform.restore());

    const isHandled = [...listeners].at(-1)?.();

    expect(isHandled).toBe(true);
    expect(exitApp).toHaveBeenCalled();
  });

  test('keeps a half-filled form', async () => {
    await pressButton(/田中青果/);
    await pressButton('Edit');
    await enterText('Notes', '入力途中');

    await suspendApp(app, 60_000);
    await unlockApp();
    await pressButton('Save');

    expect(screen.getByText('入力途中')).toBeOnTheScreen();
  });
});
