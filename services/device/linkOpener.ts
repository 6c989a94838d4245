import { Linking } from 'react-native';

import type { LinkOpener } from '../links/LinkOpener';

export const deviceLinkOpener: LinkOpener = {
  // canOpenURL returns false for undeclared schemes, so the rejection of openURL is the reliable signal.
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
