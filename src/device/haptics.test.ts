import { notificationAsync, selectionAsync } from 'expo-haptics';

import { createDeviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('plays selection feedback', () => {
  createDeviceHaptics().play('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it.each(['success', 'error'])('plays %s as notification feedback', (feedback) => {
  createDeviceHaptics().play(feedback);

  expect(notificationAsync.mock.calls).toEqual([[feedback]]);
});

it('handles the rejection from a phone without a haptic engine', () => {
  const rejection = Promise.reject(new Error('No haptic engine'));
  jest.spyOn(rejection, 'catch');
  selectionAsync.mockReturnValueOnce(rejection);

  createDeviceHaptics().play('selection');

  expect(rejection.catch).toHaveBeenCalled();
});
