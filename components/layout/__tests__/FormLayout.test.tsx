import { act, fireEvent, screen } from '@testing-library/react-native';

import { customers } from '@/database/schema';
import { enterText, flushUpdates, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

let app;

async function openCustomerForm() {
  await app.launch();
  await pressButton('Add your first customer');
}

function countCustomers() {
  return app.database.runRead((executor) => executor.$count(customers));
}

async function listDraftKeys() {
  return (await app.services.keyValueStore.getAllKeys()).filter((key) => key.startsWith('draft:'));
}

beforeEach(async () => {
  app = await createTestApp();
  await openCustomerForm();
  await enterText('Name', '田中青果');
});

describe('text over its length limit', () => {
  beforeEach(() => enterText('Name', 'あ'.repeat(101)));

  test('gets a message before saving', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 100 characters.');
  });

  test('loses the message when it is shortened', async () => {
    await enterText('Name', 'あ'.repeat(100));

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('shows a message at an invalid field and writes nothing', async () => {
    await enterText('Phone', '代表');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use only digits/);
    expect(await countCustomers()).toBe(0);
  });

  test('writes once on a double tap', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await flushUpdates();

    expect(await countCustomers()).toBe(1);
  });

  test('keeps the input after a failed write', async () => {
    app.connection.failingSqlPattern = /^insert/i;

    await pressButton('Save');

    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('田中青果');
  });

  test('can be retried after a failed write', async () => {
    app.connection.failingSqlPattern = /^insert/i;
    await pressButton('Save');
    app.connection.failingSqlPattern = null;

    await pressButton('Save');

    expect(await countCustomers()).toBe(1);
  });
});

describe('leaving a changed form', () => {
  test('keeps the input when the user continues editing', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('田中青果');
  });

  test('closes the form when the user discards the input', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByText('Welcome to Meguri')).toBeOnTheScreen();
  });

  test('does not ask once the change is reverted', async () => {
    await enterText('Name', '');

    await pressButton('Close');

    expect(screen.getByText('Welcome to Meguri')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  test('restores the input after the process is killed', async () => {
    await enterText('Notes', '裏口から');
    await openCustomerForm();

    await pressButton('Restore draft');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('田中青果');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('裏口から');
  });

  test('survives a second kill after it is restored', async () => {
    await openCustomerForm();
    await pressButton('Restore draft');

    await openCustomerForm();

    expect(screen.getByText('You have an unsaved draft.')).toBeOnTheScreen();
  });

  test('counts as a change once it is restored', async () => {
    await openCustomerForm();
    await pressButton('Restore draft');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is kept when the form is closed without answering the offer', async () => {
    await openCustomerForm();

    await pressButton('Close');

    expect(await listDraftKeys()).toHaveLength(1);
  });

  test('is not overwritten by input that is typed and discarded while it is on offer', async () => {
    await openCustomerForm();
    await enterText('Notes', '別の入力');
    await pressButton('Close');
    await pressButton('Discard');
    await openCustomerForm();

    await pressButton('Restore draft');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('田中青果');
  });

  test.each([[['Save']], [['Close', 'Discard']]])('is deleted by %j', async (buttonNames) => {
    for (const buttonName of buttonNames) await pressButton(buttonName);

    expect(await listDraftKeys()).toEqual([]);
  });
});
