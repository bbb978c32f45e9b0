import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createDeviceKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it('releases only the tag that it is given', () => {
  const keepAwake = createDeviceKeepAwake();
  keepAwake.activate('ride');
  keepAwake.activate('light');

  keepAwake.deactivate('light');

  expect([activateKeepAwakeAsync.mock.calls, deactivateKeepAwake.mock.calls]).toEqual([
    [['ride'], ['light']],
    [['light']],
  ]);
});
