import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { getAnimatedStyle, measure } from 'react-native-reanimated';

import { setTaskArchived } from '@/database/repositories/tasks';
import { readAllTasks, saveTestTask } from '@/test/builders/tasks';
import { advanceTime, flushUpdates, openTab, pressButton, pressControl } from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';
import { runWrite } from '@/test/testDatabase';

// The default resolution is the copy under lib/, which does not recognize the gestures of the copy under src/.
jest.mock('react-native-gesture-handler/jest-utils', () =>
  jest.requireActual('react-native-gesture-handler/src/jestUtils'),
);
// Jest has no layout engine.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

const ANIMATION_DURATION_MS = 2000;
const ROW_WIDTH = 358;
const ACTION_WIDTH = 96;

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp();
  await saveTestTask(app.database);
  await app.launch();
  await openTab('Tasks');
  mockRowLayout();
});

/** A swipe measures the end of the left action, the start of the row and the start of the right action, in that order. */
function mockRowLayout() {
  fireEvent(screen.getByText('Send the quote'), 'layout', { nativeEvent: { layout: { width: ROW_WIDTH } } });
  jest.mocked(measure).mockReset();
  for (const pageX of [ACTION_WIDTH, 0, ROW_WIDTH - ACTION_WIDTH]) {
    jest.mocked(measure).mockReturnValueOnce({ pageX, pageY: 0, x: 0, y: 0, width: 0, height: 0 });
  }
}

function getRow() {
  return screen.UNSAFE_getByType(Swipeable);
}

function getRowOffset(): number {
  const [slidingView] = getRow().findAll(
    (node) => typeof node.type === 'string' && node.props.jestAnimatedStyle?.value.transform,
  );
  return getAnimatedStyle(slidingView).transform[0].translateX;
}

function getPanGesture() {
  return within(getRow()).UNSAFE_getAllByType(GestureDetector)[0]!.props.gesture;
}

/** Starts a swipe without releasing it, which `fireGestureHandler` cannot do. */
async function dragRow(translationX: number) {
  const { onStart, onUpdate } = getPanGesture().handlers;
  await act(async () => {
    onStart();
    onUpdate({ translationX });
  });
}

async function swipeRow(translationX: number) {
  const events = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
    state,
    translationX,
    velocityX: 0,
  }));
  await act(async () => fireGestureHandler(getPanGesture(), events));
  await flushUpdates();
}

test.each([
  [150, { done: true, archived: false }],
  [-150, { done: false, archived: true }],
  [40, { done: false, archived: false }],
])('a swipe of %i points gives %j', async (distance, expectedState) => {
  await swipeRow(distance);

  expect(await readAllTasks(app.database)).toMatchObject([expectedState]);
});

test.each([
  [0, false],
  [ANIMATION_DURATION_MS, true],
])('a press on the checkbox %i ms after a short swipe gives done=%s', async (delayMs, done) => {
  await swipeRow(40);
  await advanceTime(delayMs);

  await pressControl('checkbox', 'Send the quote');

  expect(await readAllTasks(app.database)).toMatchObject([{ done }]);
});

test('a swipe plays a haptic', async () => {
  await swipeRow(150);

  expect(app.services.playHaptic).toHaveBeenCalledWith('success');
});

test('Undo returns an archived task to the list', async () => {
  await swipeRow(-150);

  await pressButton('Undo');

  expect(screen.getByText('Send the quote')).toBeOnTheScreen();
});

test('the row closes after a swipe whose write fails', async () => {
  app.connection.failingSqlPattern = /update "tasks"/;

  await swipeRow(150);
  await advanceTime(ANIMATION_DURATION_MS);

  expect(getRowOffset()).toBe(0);
});

test('a recycled row does not stay swiped open', async () => {
  const archivedId = await saveTestTask(app.database, { title: 'Archived task' });
  await runWrite(app.database, setTaskArchived, { id: archivedId, archived: true });
  const swipeableRef = getRow().props.ref;
  await dragRow(150);
  await advanceTime(ANIMATION_DURATION_MS);
  expect(getRowOffset()).toBe(ACTION_WIDTH);

  await pressControl('checkbox', 'Archived');
  await advanceTime(ANIMATION_DURATION_MS);

  expect(getRow().props.ref).toBe(swipeableRef);
  expect(within(getRow()).getByText('Archived task')).toBeOnTheScreen();
  expect(getRowOffset()).toBe(0);
});
