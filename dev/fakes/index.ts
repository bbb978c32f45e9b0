import type { Config } from '@/services/config';

import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBackupFiles, type FakeBackupFiles } from './backupFiles';
import { createFakeBrightness, type FakeBrightness } from './brightness';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeDatePicker, type FakeDatePicker } from './datePicker';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeKeepAwake, type FakeKeepAwake } from './keepAwake';
import { createFakeKeyValueStore, type FakeKeyValueStore } from './keyValueStore';
import { createFakeLifecycle, type FakeLifecycle } from './lifecycle';
import { createFakeLinks, type FakeLinks } from './links';
import { createFakeLocale, type FakeLocale } from './locale';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakePdf, type FakePdf } from './pdf';
import { createFakePhotos, type FakePhotos } from './photos';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeShopMap, type FakeShopMap } from './shopMap';
import { createFakeShopRegistry, type FakeShopRegistry } from './shopRegistry';
import { createFakeThermal, type FakeThermal } from './thermal';
import { createFakeVibration, type FakeVibration } from './vibration';
import { createFakeVideo, type FakeVideo } from './video';
import { createFakeVolume, type FakeVolume } from './volume';

export type FakeServices = {
  config: Config;
  clock: FakeClock;
  keyValueStore: FakeKeyValueStore;
  locale: FakeLocale;
  lifecycle: FakeLifecycle;
  network: FakeNetwork;
  links: FakeLinks;
  keepAwake: FakeKeepAwake;
  haptics: FakeHaptics;
  location: FakeLocation;
  thermal: FakeThermal;
  audio: FakeAudio;
  vibration: FakeVibration;
  sharing: FakeSharing;
  volume: FakeVolume;
  brightness: FakeBrightness;
  photos: FakePhotos;
  clipboard: FakeClipboard;
  datePicker: FakeDatePicker;
  pdf: FakePdf;
  shopRegistry: FakeShopRegistry;
  shopMap: FakeShopMap;
  video: FakeVideo;
  backupFiles: FakeBackupFiles;
};

/** Returns in-memory services that run in Node, for tests, the replay command and benchmarks. */
export function createFakeServices(): FakeServices {
  const clock = createFakeClock();
  return {
    config: {
      mapboxToken: 'pk.test',
      shopRegistryUrl: 'https://registry.example/shops',
      videoBaseUrl: 'https://videos.example',
      insuranceApplicationUrl: 'https://insurer.example/apply',
    },
    clock,
    keyValueStore: createFakeKeyValueStore(),
    locale: createFakeLocale(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    links: createFakeLinks(),
    keepAwake: createFakeKeepAwake(),
    haptics: createFakeHaptics(),
    location: createFakeLocation(clock),
    thermal: createFakeThermal(),
    audio: createFakeAudio(),
    vibration: createFakeVibration(),
    sharing: createFakeSharing(),
    volume: createFakeVolume(),
    brightness: createFakeBrightness(),
    photos: createFakePhotos(),
    clipboard: createFakeClipboard(),
    datePicker: createFakeDatePicker(),
    pdf: createFakePdf(),
    shopRegistry: createFakeShopRegistry(),
    shopMap: createFakeShopMap(),
    video: createFakeVideo(),
    backupFiles: createFakeBackupFiles(),
  };
}

/** Returns the services of the same phone after its process ended, with no listener attached. */
export function createRelaunchedServices(services: FakeServices): FakeServices {
  const network = createFakeNetwork();
  network.setOnline(services.network.isOnline());
  return {
    ...services,
    network,
    lifecycle: createFakeLifecycle(),
    audio: createFakeAudio(),
    vibration: createFakeVibration(),
    keepAwake: createFakeKeepAwake(),
  };
}
