import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '@/test/screenActions';
import { createTestApp } from '@/test/testApp';

const SEARCH_LABEL = 'Search name, kana or phone';

beforeEach(async () => {
  await (await createTestApp()).launch();
  await openTab('Customers');
  await enterText(SEARCH_LABEL, 'たな');
});

test('typed text is not written back to the native view', () => {
  const { value, defaultValue } = screen.getByLabelText(SEARCH_LABEL).props;

  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: '' });
});

test('a value set by the app replaces the typed text', async () => {
  await pressButton('Clear search');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
});
