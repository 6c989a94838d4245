import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestTemplate } from '@/test/builders/tasks';
import {
  advanceTime,
  enterText,
  flushUpdates,
  navigateBack,
  pressButton,
  pressControl,
} from '@/test/screenActions';
import { createTestApp, type TestApp } from '@/test/testApp';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ now: '2027-04-14T09:41' });
  await saveTestTemplate(app.database, ['Tanaka', 'Aoba']);
  await app.launch();
  await pressButton('Action lists');
});

function listRunCustomerNames() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

describe('template', () => {
  test('lists customers in the order of selection, across searches', async () => {
    await pressButton('Add template');
    await enterText('Name', 'Handouts');
    await pressButton('Choose customers');
    for (const name of ['Tanaka', 'Aoba']) {
      await enterText('Search name, kana or phone', name);
      await pressControl('checkbox', new RegExp(name));
    }
    await pressButton('Done (2 selected)');
    await pressButton('Save');

    await pressButton('Start run, Handouts');

    expect(listRunCustomerNames()).toEqual(['Tanaka', 'Aoba']);
  });

  test('can be reordered', async () => {
    await pressButton(/^Collections/);
    await pressButton('Move Aoba up');
    await pressButton('Save');

    await pressButton(/^Start run/);

    expect(listRunCustomerNames()).toEqual(['Aoba', 'Tanaka']);
  });

  test('cannot start without customers', async () => {
    await pressButton(/^Collections/);
    await pressButton('Remove Tanaka');
    await pressButton('Remove Aoba');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Start run/ })).toBeDisabled();
  });

  test('starts one run on a double tap', async () => {
    const startButton = screen.getByRole('button', { name: /^Start run/ });

    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await flushUpdates();
    await navigateBack();

    expect(screen.getAllByText('0/2')).toHaveLength(1);
  });

  test('is restored by Undo after deletion', async () => {
    await pressButton(/^Collections/);
    await pressButton('Delete template');
    expect(screen.queryByText('Collections')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('2 customers')).toBeOnTheScreen();
  });
});

describe('run with one of two customers checked', () => {
  beforeEach(async () => {
    await pressButton(/^Start run/);
    await pressControl('checkbox', 'Tanaka');
  });

  test('Undo after unchecking restores the completion time', async () => {
    await advanceTime(120_000);
    await pressControl('checkbox', 'Tanaka');
    expect(screen.getByText('0/2')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByText('Done: Today 9:41')).toBeOnTheScreen();
  });

  test('opens the route to a customer', async () => {
    await pressButton('Route to Aoba');

    expect(app.services.linkOpener.openedUrls).toEqual([expect.stringContaining('daddr=1%20Aoba%20St')]);
  });

  test('shows on the dashboard', async () => {
    await app.launch();

    expect(screen.getByRole('button', { name: /^Collections/ })).toHaveTextContent(/1\/2/);
  });

  test('moves to the history when it is finished', async () => {
    await pressControl('checkbox', 'Aoba');
    await navigateBack();

    expect(screen.getByText('Run history')).toBeOnTheScreen();
    expect(screen.queryByText('In progress')).toBeNull();
  });

  test("shows on a customer's sub-tab with that customer's state", async () => {
    await pressButton(/^Aoba/);

    await pressControl('tab', /lists/i);

    expect(screen.getByText('Not yet')).toBeOnTheScreen();
  });

  test('is restored by Undo after deletion', async () => {
    await pressButton('More actions');
    await pressButton('Delete run');
    expect(screen.queryByText('1/2')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
  });
});
