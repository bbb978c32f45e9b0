import type { Services } from '@/services';

import { createDeviceAudio } from './audio';
import { createDeviceBackupFiles } from './backupFiles';
import { createDeviceBrightness } from './brightness';
import { createDeviceClipboard } from './clipboard';
import { createDeviceClock } from './clock';
import { readConfig } from './config';
import { createDeviceDatePicker } from './datePicker';
import { createDeviceHaptics } from './haptics';
import { createDeviceKeepAwake } from './keepAwake';
import { createDeviceKeyValueStore } from './keyValueStore';
import { createDeviceLifecycle } from './lifecycle';
import { createDeviceLinks } from './links';
import { createDeviceLocale } from './locale';
import { createDeviceLocation } from './location';
import { createDeviceNetwork } from './network';
import { createDevicePdf } from './pdf';
import { createDevicePhotos } from './photos';
import { createDeviceSharing } from './sharing';
import { createDeviceShopMap } from './shopMap';
import { createDeviceShopRegistry } from './shopRegistry';
import { createDeviceThermal } from './thermal';
import { createDeviceVibration } from './vibration';
import { createDeviceVideo } from './video';
import { createDeviceVolume } from './volume';

export function createDeviceServices(): Services {
  const config = readConfig();
  const lifecycle = createDeviceLifecycle();
  return {
    config,
    clock: createDeviceClock(),
    keyValueStore: createDeviceKeyValueStore(),
    locale: createDeviceLocale(),
    lifecycle,
    network: createDeviceNetwork(),
    links: createDeviceLinks(),
    keepAwake: createDeviceKeepAwake(),
    haptics: createDeviceHaptics(),
    location: createDeviceLocation(lifecycle),
    thermal: createDeviceThermal(),
    audio: createDeviceAudio(),
    vibration: createDeviceVibration(),
    sharing: createDeviceSharing(),
    volume: createDeviceVolume(),
    brightness: createDeviceBrightness(),
    photos: createDevicePhotos(),
    clipboard: createDeviceClipboard(),
    datePicker: createDeviceDatePicker(),
    pdf: createDevicePdf(),
    shopRegistry: createDeviceShopRegistry(config),
    shopMap: createDeviceShopMap(config),
    video: createDeviceVideo(),
    backupFiles: createDeviceBackupFiles(),
  };
}
