import { screen } from '@testing-library/react-native';

import { enableTestLock, enterPasscode, suspendApp, TEST_PASSCODE, unlockApp } from '@/test/builders/lock';
import { pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;

async function submitNewPasscode(passcode: string, confirmation = passcode) {
  await enterPasscode(passcode);
  await pressButton('Next');
  await enterPasscode(confirmation);
  await pressButton('Save');
}

describe('with the lock disabled', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await app.launch();
    await pressButton('Settings');
    await pressControl('switch', 'Lock the app');
  });

  test('does not lock on resume', async () => {
    await suspendApp(app, 60_000);

    expect(screen.getByText('Choose 4 to 6 digits')).toBeVisible();
  });

  test('says that a forgotten passcode cannot be recovered', () => {
    expect(screen.getByText(/A forgotten passcode cannot be recovered/)).toBeOnTheScreen();
  });

  test('requires 4 digits', async () => {
    await enterPasscode('123');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('ignores a seventh digit', async () => {
    await enterPasscode('1234567');

    expect(screen.getByLabelText('6 digits entered')).toBeOnTheScreen();
  });

  test('starts again when the confirmation differs', async () => {
    await submitNewPasscode('1234', '1235');

    expect(screen.getByText(/did not match/)).toBeOnTheScreen();
    expect(screen.getByText('Choose 4 to 6 digits')).toBeOnTheScreen();
  });

  test('locks the next launch after set-up', async () => {
    await submitNewPasscode('12345');

    await app.launch();

    expect(screen.getByText('Enter passcode')).toBeOnTheScreen();
  });

  test('protects the app switcher after set-up', async () => {
    await submitNewPasscode('1234');

    expect(app.services.setAppSwitcherProtection).toHaveBeenLastCalledWith(true);
  });

  test('writes no lock state to the settings store', async () => {
    const setItem = jest.spyOn(app.services.keyValueStore, 'setItem');

    await submitNewPasscode('1234');

    expect(setItem).not.toHaveBeenCalled();
  });

  test('stays disabled when the passcode cannot be stored', async () => {
    jest.spyOn(app.services.secureStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await submitNewPasscode('1234');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    await pressButton('Close');

    expect(screen.getByRole('switch', { name: 'Lock the app' })).not.toBeChecked();
  });
});

describe('with the lock enabled', () => {
  beforeEach(async () => {
    app = await createTestApp();
    await enableTestLock(app);
    await app.launch();
    await unlockApp();
    await pressButton('Settings');
  });

  test('replaces the passcode after authentication', async () => {
    await pressButton('Change passcode');
    await enterPasscode(TEST_PASSCODE);
    await submitNewPasscode('135790');

    await app.launch();
    await enterPasscode('135790');

    expect(screen.getByText('Add your first customer')).toBeOnTheScreen();
  });

  test('does not offer a new passcode after a wrong one', async () => {
    await pressButton('Change passcode');

    await enterPasscode('1111');

    expect(screen.getByText('Enter current passcode')).toBeOnTheScreen();
  });

  test('turns the lock off after authentication', async () => {
    await pressControl('switch', 'Lock the app');
    await enterPasscode(TEST_PASSCODE);

    await app.launch();

    expect(screen.getByText('Add your first customer')).toBeOnTheScreen();
  });

  test('accepts biometrics to turn the lock off', async () => {
    app.services.biometrics.getEnrolledKind.mockResolvedValue('fingerprint');
    app.services.biometrics.authenticateUser.mockResolvedValue(true);

    await pressControl('switch', 'Lock the app');

    expect(screen.getByRole('switch', { name: 'Lock the app' })).not.toBeChecked();
  });

  test('counts wrong entries in Settings toward the lockout', async () => {
    await pressControl('switch', 'Lock the app');
    await enterPasscode('1111'.repeat(5));

    await app.launch();

    expect(screen.getByText(/Try again in 30 seconds/)).toBeOnTheScreen();
  });
});
