import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_LONG_TEXT_LENGTH } from '@/constants/limits';
import { reportComments } from '@/database/schema';
import {
  advanceTime,
  enterText,
  flushUpdates,
  navigateBack,
  pickDate,
  pressButton,
} from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

const COMMENT = 'Orders are up before the holidays.';
const SLOW_COMMIT_MS = 1000;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T23:59' });
  await app.launch();
  await pressButton('Daily report');
});

function readStoredComments() {
  return app.database.runRead((executor) =>
    executor.select().from(reportComments).orderBy(reportComments.date),
  );
}

test.each([
  ['Copy report', 'copyText'],
  ['Share', 'shareText'],
] as const)('"%s" includes a comment whose write is still pending', async (buttonName, serviceName) => {
  fireEvent.changeText(screen.getByLabelText('Comment'), COMMENT);

  await pressButton(buttonName);

  expect(app.services[serviceName]).toHaveBeenCalledWith(expect.stringContaining(`■ Comment\n${COMMENT}`));
});

test('a failed share shows an error', async () => {
  jest.mocked(app.services.shareText).mockRejectedValue(new Error('No share target'));

  await pressButton('Share');

  expect(screen.getByText(/^Could not share/)).toBeOnTheScreen();
});

test('"Log activity" starts the form on the picked date', async () => {
  await pickDate('Pick a date', '2027-04-02');

  await pressButton(/^Log activity/);

  expect(screen.getByLabelText('Date and time, Fri, Apr 2 23:59')).toBeOnTheScreen();
});

describe('a typed comment', () => {
  beforeEach(() => enterText('Comment', COMMENT));

  test('survives the process being killed', async () => {
    await app.launch();
    await pressButton('Daily report');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(COMMENT);
  });

  test('survives leaving the screen', async () => {
    await navigateBack();
    await pressButton('Daily report');

    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(COMMENT);
  });

  test('belongs to its own day', async () => {
    await pressButton('Previous day');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');

    await pressButton('Next day');
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue(COMMENT);
  });

  test('stays in the same report when typing continues after midnight', async () => {
    await advanceTime(60_000);

    await enterText('Comment', 'Finished late');

    expect(await readStoredComments()).toEqual([{ date: '2027-04-14', comment: 'Finished late' }]);
  });

  test('is deleted when its text is cleared', async () => {
    await enterText('Comment', ' ');

    expect(await readStoredComments()).toEqual([]);
  });

  test('is not replaced by text over the length limit', async () => {
    await enterText('Comment', 'a'.repeat(MAX_LONG_TEXT_LENGTH + 1));

    expect(screen.getByText('Use at most 20,000 characters.')).toBeOnTheScreen();
    expect(await readStoredComments()).toEqual([{ date: '2027-04-14', comment: COMMENT }]);
  });
});

test('changes typed during a slow write are stored by one further write', async () => {
  const executeScript = app.connection.executeScript.bind(app.connection);
  jest.spyOn(app.connection, 'executeScript').mockImplementation(async (sql) => {
    if (sql.startsWith('COMMIT')) await new Promise((resolve) => setTimeout(resolve, SLOW_COMMIT_MS));
    return executeScript(sql);
  });
  for (const text of ['R', 'Ra', 'Rai', 'Rain', 'Rainy']) await enterText('Comment', text);

  await advanceTime(2 * SLOW_COMMIT_MS);

  expect(await readStoredComments()).toEqual([{ date: '2027-04-14', comment: 'Rainy' }]);
});

describe.each([/BEGIN/, /insert into "report_comments"/])(
  'after a write fails at %s',
  (failingSqlPattern) => {
    beforeEach(async () => {
      app.connection.failingSqlPattern = failingSqlPattern;
      await enterText('Comment', COMMENT);
      app.connection.failingSqlPattern = null;
    });

    test('"Try again" stores the comment', async () => {
      await pressButton('Try again');

      expect(await readStoredComments()).toEqual([{ date: '2027-04-14', comment: COMMENT }]);
      expect(screen.queryByRole('button', { name: 'Try again' })).not.toBeOnTheScreen();
    });

    test("typing another day's comment stores both", async () => {
      await pressButton('Previous day');
      await enterText('Comment', 'Rain all day');

      expect(await readStoredComments()).toEqual([
        { date: '2027-04-13', comment: 'Rain all day' },
        { date: '2027-04-14', comment: COMMENT },
      ]);
    });

    test('leaving asks for confirmation', async () => {
      // iOS cancels the back gesture of a screen with this prop, and then reports the attempt.
      const guardedScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });

      fireEvent(guardedScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
      await flushUpdates();

      expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
    });
  },
);
