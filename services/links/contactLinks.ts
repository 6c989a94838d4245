import { getDialString } from '@/domain/phoneNumber';

import type { LinkOpener } from './LinkOpener';

export type MapLinkKind = 'map' | 'route';

/** Returns the URLs for `address` in order of preference. On Android, a route falls back to a map. */
export function buildMapUrls(kind: MapLinkKind, address: string, platform: string): string[] {
  // encodeURIComponent leaves parentheses unescaped, and a geo: URI reads them as a pin label.
  const query = encodeURIComponent(address.replace(/\s+/g, ' ')).replace(/\(/g, '%28').replace(/\)/g, '%29');
  if (platform !== 'android') return [`https://maps.apple.com/?${kind === 'route' ? 'daddr' : 'q'}=${query}`];
  const mapUrl = `geo:0,0?q=${query}`;
  return kind === 'route' ? [`google.navigation:q=${query}`, mapUrl] : [mapUrl];
}

export function buildCallUrl(phoneNumber: string): string {
  return `tel:${getDialString(phoneNumber) ?? ''}`;
}

/** Opens the first of `urls` that an app accepts, and returns whether one was accepted. */
export async function openFirstUrl(linkOpener: LinkOpener, urls: string[]): Promise<boolean> {
  for (const url of urls) {
    if (await linkOpener.openUrl(url)) return true;
  }
  return false;
}
