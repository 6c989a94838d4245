import { screen } from '@testing-library/react-native';

import { enableTestLock, enterPasscode, suspendApp, unlockApp } from '@/test/builders/lock';
import { advanceTime, flushUpdates, pressButton } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await enableTestLock(app);
});

function queryDashboard() {
  return screen.queryByText('Add your first customer');
}

async function enterWrongPasscodes(entryCount: number) {
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex += 1) await enterPasscode('1111');
}

describe('passcode', () => {
  test.each(['0042', '00420', '004200'])('unlocks at the last digit of %s', async (passcode) => {
    await enableTestLock(app, passcode);
    await app.launch();

    await enterPasscode(passcode);

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('stays locked after a wrong passcode', async () => {
    await app.launch();

    await enterWrongPasscodes(1);

    expect(screen.getByText('Wrong passcode. Try again.')).toBeOnTheScreen();
    expect(queryDashboard()).toBeNull();
  });

  test('deletes the last digit', async () => {
    await app.launch();
    await enterPasscode('25');

    await pressButton('Delete last digit');

    expect(screen.getByLabelText('1 digit entered')).toBeOnTheScreen();
  });

  test('unlocks when the secure store cannot be written', async () => {
    await app.launch();
    jest.spyOn(app.services.secureStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    jest.mocked(console.warn).mockImplementation(() => {});

    await unlockApp();

    expect(queryDashboard()).toBeOnTheScreen();
  });
});

describe('lockout', () => {
  test('accepts the passcode after 4 wrong entries', async () => {
    await app.launch();
    await enterWrongPasscodes(4);

    await unlockApp();

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('counts down from 30 s after 5 wrong entries', async () => {
    await app.launch();

    await enterWrongPasscodes(5);
    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
    await advanceTime(29_500);

    expect(screen.getByText(/Try again in 1 second\./)).toBeOnTheScreen();
  });

  test('refuses the correct passcode during the lockout', async () => {
    await app.launch();
    await enterWrongPasscodes(5);

    await unlockApp();

    expect(queryDashboard()).toBeNull();
  });

  test('accepts the passcode after 30 s', async () => {
    await app.launch();
    await enterWrongPasscodes(5);

    await advanceTime(30_000);
    await unlockApp();

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('starts after 4 wrong entries, a restart and a fifth', async () => {
    await app.launch();
    await enterWrongPasscodes(4);

    await app.launch();
    await enterWrongPasscodes(1);

    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });

  test('continues after a restart', async () => {
    await app.launch();
    await enterWrongPasscodes(5);
    await advanceTime(10_000);

    await app.launch();

    expect(screen.getByText(/Try again in 20 seconds/)).toBeOnTheScreen();
  });

  test('lasts at most 30 s after the clock is set back', async () => {
    await app.launch();
    await enterWrongPasscodes(5);

    jest.setSystemTime(new Date('2026-01-01T00:00'));
    await app.launch();

    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });

  test('does not count failures from before an unlock', async () => {
    await app.launch();
    await enterWrongPasscodes(4);
    await unlockApp();

    await app.launch();
    await enterWrongPasscodes(1);

    expect(screen.getByText('Wrong passcode. Try again.')).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  beforeEach(() => {
    app.services.biometrics.getEnrolledKind.mockResolvedValue('face');
  });

  test('unlocks on launch without a key press', async () => {
    app.services.biometrics.authenticateUser.mockResolvedValue(true);

    await app.launch();
    await flushUpdates();

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('falls back to the passcode when the prompt is cancelled', async () => {
    await app.launch();
    expect(queryDashboard()).toBeNull();

    await unlockApp();

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('prompts again from the keypad', async () => {
    await app.launch();
    app.services.biometrics.authenticateUser.mockResolvedValue(true);

    await pressButton('Use face recognition');

    expect(queryDashboard()).toBeOnTheScreen();
  });

  test('prompts again when a locked app resumes after the timeout', async () => {
    await app.launch();

    await suspendApp(app, 60_000);

    expect(app.services.biometrics.authenticateUser).toHaveBeenCalledTimes(2);
  });

  test('offers only the passcode when biometrics are unavailable', async () => {
    app.services.biometrics.getEnrolledKind.mockResolvedValue(null);

    await app.launch();

    expect(app.services.biometrics.authenticateUser).not.toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();
  });

  test('does not lock again after a Face ID prompt keeps the app inactive for 60 s', async () => {
    let resolvePrompt = (_isRecognized: boolean) => {};
    app.services.biometrics.authenticateUser.mockReturnValueOnce(
      new Promise((resolve) => (resolvePrompt = resolve)),
    );
    await app.launch();

    await app.changeAppState('inactive');
    await advanceTime(60_000);
    resolvePrompt(true);
    await flushUpdates();
    await app.changeAppState('active');

    expect(queryDashboard()).toBeOnTheScreen();
    expect(app.services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('does not repeat a cancelled prompt that paused the Android activity', async () => {
    await app.launch();

    await suspendApp(app, 3000);

    expect(app.services.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });
});
