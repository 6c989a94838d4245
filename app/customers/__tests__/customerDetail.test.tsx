import { screen } from '@testing-library/react-native';

import { activities } from '@/database/schema';
import { saveTestActivity, saveTestCustomer } from '@/test/builders/customers';
import { enterText, openTab, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

let app;

async function openCustomer(overrides) {
  app = await createTestApp();
  await saveTestActivity(app.database, await saveTestCustomer(app.database, overrides));
  await saveTestCustomer(app.database, { name: '髙橋 米店' });
  await app.launch();
  await openTab('Customers');
  await pressButton(/田中青果/);
}

describe('map and route', () => {
  test.each(['Map', 'Route'])('%s is disabled without an address', async (name) => {
    await openCustomer({ address: null });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('pass the address to the map app', async () => {
    await openCustomer({ address: 'Honcho 1' });

    await pressButton('Route');

    expect(app.services.linkOpener.openedUrls).toEqual(['https://maps.apple.com/?daddr=Honcho%201']);
  });

  test('copy the address when no map app opens', async () => {
    await openCustomer({ address: '横浜市中区本町1-2-3' });
    app.services.linkOpener.refusedUrlPattern = /./;

    await pressButton('Map');

    expect(app.services.copyText).toHaveBeenCalledWith('横浜市中区本町1-2-3');
    expect(screen.getByText(/address was copied/)).toBeOnTheScreen();
  });
});

describe('a call', () => {
  beforeEach(async () => {
    await openCustomer({ phone: '045-000-0123' });
    await pressButton('Call');
    await app.changeAppState('background');
    jest.setSystemTime(new Date('2027-04-14T09:55'));
    await app.changeAppState('active');
  });

  test('opens the dialer', () => {
    expect(app.services.linkOpener.openedUrls).toEqual(['tel:0450000123']);
  });

  test('can be logged with its customer, type and start time filled in', async () => {
    await pressButton('Log the call');

    expect(screen.getByText('田中青果')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Call' })).toBeChecked();
    expect(screen.getByText('Wed, Apr 14 9:41')).toBeOnTheScreen();
  });

  test('is not saved when the offer is dismissed', async () => {
    await pressButton('Not now');

    expect(await app.database.runRead((executor) => executor.$count(activities))).toBe(1);
  });

  test('is offered only once', async () => {
    await pressButton('Not now');

    await app.changeAppState('background');
    await app.changeAppState('active');

    expect(screen.queryByText('Log this call?')).not.toBeOnTheScreen();
  });
});

describe('the plan', () => {
  test.each([
    [/^1 week/, 'Next plan, Apr 21'],
    ['Clear the plan', 'Next plan, No plan'],
  ])('is changed directly by %s', async (optionName, expectedName) => {
    await openCustomer({ nextVisitDate: '2027-05-01' });

    await pressButton(/^Next plan/);
    await pressButton(optionName);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await openCustomer();
    await pressButton('Delete customer');
  });

  test('states how many records are deleted', () => {
    expect(screen.getByText('1 activity · 0 tasks · 0 list items')).toBeOnTheScreen();
  });

  test('returns to the list without the customer', async () => {
    await pressButton('Delete');

    expect(screen.getByText('髙橋 米店')).toBeOnTheScreen();
    expect(screen.queryByText('田中青果')).not.toBeOnTheScreen();
  });

  test('can suspend the customer instead', async () => {
    await pressButton('Suspend instead');

    expect(screen.getByText('Suspended')).toBeOnTheScreen();
  });
});

describe('a duplicate name', () => {
  beforeEach(async () => {
    await openCustomer();
    await pressButton('Edit');
    await enterText('Name', '高橋米店');
  });

  test('links to the other customer', async () => {
    await pressButton('View');

    expect(screen.getByRole('heading', { name: '髙橋 米店' })).toBeOnTheScreen();
  });

  test('does not block saving', async () => {
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: '高橋米店' })).toBeOnTheScreen();
  });
});
