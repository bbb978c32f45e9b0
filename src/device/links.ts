import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import type { Links } from '@/services/links';
import { colors } from '@/theme/tokens';

export function createDeviceLinks(): Links {
  return {
    async openUrl(url) {
      // No canOpenURL check: on Android it denies `tel:` even when a dialler exists.
      await Linking.openURL(url);
    },
    async openWebPage(url) {
      if (!/^https?:\/\//i.test(url)) throw new Error(`url must use HTTP or HTTPS: ${url}`);
      await WebBrowser.openBrowserAsync(url, {
        toolbarColor: colors.background,
        controlsColor: colors.accent,
      });
    },
    openAppSettings: () => Linking.openSettings(),
  };
}
