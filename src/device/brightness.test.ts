import { Platform } from 'react-native';

import { createDeviceBrightness } from './brightness';

let mockLevel;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockLevel,
  setBrightnessAsync: async (level) => void (mockLevel = level),
  restoreSystemBrightnessAsync: async () => void (mockLevel = 'system'),
}));

function getRestoredLevel(savedLevel) {
  return Platform.OS === 'android' ? 'system' : savedLevel;
}

beforeEach(() => {
  mockLevel = 0.3;
});

describe('device brightness', () => {
  it('maximizes the level', async () => {
    await createDeviceBrightness().maximize();

    expect(mockLevel).toBe(1);
  });

  it('restores the system setting on Android and the saved level on iOS', async () => {
    const brightness = createDeviceBrightness();
    await brightness.maximize();

    await brightness.restore();

    expect(mockLevel).toBe(getRestoredLevel(0.3));
  });

  it('keeps the first saved level when maximized twice', async () => {
    const brightness = createDeviceBrightness();
    await brightness.maximize();
    await brightness.maximize();

    await brightness.restore();

    expect(mockLevel).toBe(getRestoredLevel(0.3));
  });

  it('leaves a level that the rider chose after the restore', async () => {
    const brightness = createDeviceBrightness();
    await brightness.maximize();
    await brightness.restore();
    mockLevel = 0.6;

    await brightness.restore();

    expect(mockLevel).toBe(0.6);
  });
});
