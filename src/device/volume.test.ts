import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { createDeviceVolume } from './volume';

jest.mock('react-native-volume-manager', () => ({
  VolumeManager: { getVolume: async () => ({ volume: 0.25, ring: 1 }), setVolume: jest.fn() },
}));

describe('device volume', () => {
  it('reads the media volume', async () => {
    await expect(createDeviceVolume().getLevel()).resolves.toBe(0.25);
  });

  it('sets the volume, with the system indicator on iOS only', async () => {
    await createDeviceVolume().setLevel(1);

    expect(VolumeManager.setVolume).toHaveBeenCalledWith(1, { showUI: Platform.OS === 'ios' });
  });
});
