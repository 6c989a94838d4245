import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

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

test('a focused input keeps the focus when its value is replaced', async () => {
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');

  await pressButton('Clear search');

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('autoFocus', true);
});

test('typed text becomes the default value when the font scale changes', () => {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } }));

  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp('defaultValue', 'たな');
});
