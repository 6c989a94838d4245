import { FakeLinkOpener } from '@/test/fakes/FakeLinkOpener';

import { buildCallUrl, buildMapUrls, openFirstUrl } from '../contactLinks';

test.each([
  ['ios', 'map', 'https://maps.apple.com/?q=%E6%B8%AF'],
  ['ios', 'route', 'https://maps.apple.com/?daddr=%E6%B8%AF'],
  ['android', 'map', 'geo:0,0?q=%E6%B8%AF'],
  ['android', 'route', 'google.navigation:q=%E6%B8%AF'],
])('the %s %s link is %s', (platform, kind, expectedUrl) => {
  expect(buildMapUrls(kind, '港', platform)[0]).toBe(expectedUrl);
});

test('escapes the characters of an address that have a meaning in a URL', () => {
  expect(buildMapUrls('map', 'A&B #2\n(3F)', 'android')).toEqual(['geo:0,0?q=A%26B%20%232%20%283F%29']);
});

test('dials only digits and the plus sign', () => {
  expect(buildCallUrl('+81-45-000-0123')).toBe('tel:+81450000123');
});

test('an Android route falls back to the map when no navigation app is installed', async () => {
  const linkOpener = new FakeLinkOpener();
  linkOpener.refusedUrlPattern = /^google\.navigation/;

  await openFirstUrl(linkOpener, buildMapUrls('route', 'A', 'android'));

  expect(linkOpener.openedUrls).toEqual(['geo:0,0?q=A']);
});
