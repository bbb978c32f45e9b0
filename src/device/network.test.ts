import NetInfo from '@react-native-community/netinfo';

import { createDeviceNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off the reachability poll of a third-party server', () => {
  createDeviceNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const network = createDeviceNetwork();

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(network.isOnline()).toBe(expected);
});
