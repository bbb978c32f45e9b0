import { createDeviceLinks } from '@/device/links';

import { createFakeLinks, type FakeLinks } from '../fakes/links';

/** Opens web pages for real. Only logs calls and app links, so the preview cannot dial 110. */
export function createPreviewLinks(): FakeLinks {
  const links = createFakeLinks();
  const recordWebPage = links.openWebPage;
  links.openWebPage = (url) => recordWebPage(url).then(() => createDeviceLinks().openWebPage(url));
  return links;
}
