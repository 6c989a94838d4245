import { Linking } from 'react-native';

import { deviceLinkOpener } from '../linkOpener';

test('opens a URL whose scheme canOpenURL does not report', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  expect(await deviceLinkOpener.openUrl('geo:0,0?q=A')).toBe(true);
});

test('reports a rejected URL as not opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await deviceLinkOpener.openUrl('geo:0,0?q=A')).toBe(false);
});
