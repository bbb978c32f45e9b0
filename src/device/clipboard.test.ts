import { setStringAsync } from 'expo-clipboard';

import { createDeviceClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('copyText puts the text on the system clipboard', async () => {
  await createDeviceClipboard().copyText('B4K123456');
  expect(setStringAsync).toHaveBeenCalledWith('B4K123456');
});
