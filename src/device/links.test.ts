import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

import { createDeviceLinks } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: async () => false }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const links = createDeviceLinks();

it('opens a tel: URL that canOpenURL would deny', async () => {
  await links.openUrl('tel:110');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:110');
});

it('rejects a web page that is not HTTP', async () => {
  await expect(links.openWebPage('insurer.example')).rejects.toThrow('HTTP');
});

it('rejects when no browser is installed', async () => {
  WebBrowser.openBrowserAsync.mockRejectedValue(new Error('No matching browser activity'));

  await expect(links.openWebPage('https://insurer.example')).rejects.toThrow('No matching');
});
