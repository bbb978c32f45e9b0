import { useTranslation } from 'react-i18next';

import { useServices, useStores } from './appContext';

type LinkActions = {
  /** Opens the dialler with exactly the digits and symbols of `phoneNumber`. */
  dial(phoneNumber: string): Promise<void>;
  /** Hands `url` to another app. */
  openUrl(url: string): Promise<void>;
  /** Opens `url` in the in-app browser. */
  openWebPage(url: string): Promise<void>;
};

/** Returns actions that leave the app. Each tells the rider when it fails, and never rejects. */
export function useLinks(): LinkActions {
  const { links, network } = useServices();
  const { alarm, dialogs } = useStores();
  const { t } = useTranslation();

  function showLinkFailure(url: string): Promise<void> {
    return dialogs.inform({
      title: t('common.linkFailed.title'),
      message: t('common.linkFailed.message', { url }),
    });
  }

  return {
    dial(phoneNumber) {
      // The siren would drown out the call.
      void alarm.stop();
      const dialString = phoneNumber.replace(/[^\d+#*]/g, '');
      // An unescaped "#" would start the URL's fragment.
      return links.openUrl(`tel:${dialString.replaceAll('#', '%23')}`).catch(() =>
        dialogs.inform({
          title: t('common.dialFailed.title', { number: phoneNumber }),
          message: t('common.dialFailed.message'),
          hasMascot: false,
        }),
      );
    },
    openUrl: (url) => links.openUrl(url).catch(() => showLinkFailure(url)),
    openWebPage(url) {
      if (network.isOnline()) return links.openWebPage(url).catch(() => showLinkFailure(url));
      return dialogs.inform({
        title: t('common.webPageOffline.title'),
        message: t('common.webPageOffline.message'),
      });
    },
  };
}
