import type { Links } from '@/services/links';

export type FakeLinks = Links & {
  openedUrls: string[];
  openedWebPages: string[];
  appSettingsOpenCount: number;
  /** While true, `openUrl` and `openWebPage` reject. */
  isFailing: boolean;
};

export function createFakeLinks(): FakeLinks {
  async function recordUrl(log: string[], url: string): Promise<void> {
    if (links.isFailing) throw new Error(`No app can open ${url}`);
    log.push(url);
  }

  const links: FakeLinks = {
    openedUrls: [],
    openedWebPages: [],
    appSettingsOpenCount: 0,
    isFailing: false,
    openUrl: (url) => recordUrl(links.openedUrls, url),
    openWebPage: (url) => recordUrl(links.openedWebPages, url),
    openAppSettings: async () => void (links.appSettingsOpenCount += 1),
  };
  return links;
}
