import { createDeviceLifecycle } from '@/device/lifecycle';
import { createDeviceLocale } from '@/device/locale';
import type { Services } from '@/services';

import { createFakeServices, type FakeServices } from '../fakes';
import { createFakeLocation } from '../fakes/location';
import { createPreviewAudio } from './audio';
import { createPreviewBackupFiles } from './backupFiles';
import { createPreviewClipboard } from './clipboard';
import { createPreviewClock, type PreviewClock } from './clock';
import { createPreviewConfig } from './config';
import { createPreviewDatePicker } from './datePicker';
import { createPreviewKeyValueStore } from './keyValueStore';
import { createPreviewLinks } from './links';
import { createPreviewPdf } from './pdf';
import { createPreviewPhotos } from './photos';
import { createPreviewSharing } from './sharing';
import { createPreviewShopMap } from './shopMap';
import { createPreviewShopRegistry } from './shopRegistry';
import { createPreviewVideo } from './video';

type RealServiceName = 'lifecycle' | 'locale';

export type PreviewServices = Omit<FakeServices, RealServiceName | 'clock'> &
  Pick<Services, RealServiceName> & { clock: PreviewClock };

/** Returns stand-ins that a person can operate, and real adapters where those work everywhere. */
export function createPreviewServices(): PreviewServices {
  const config = createPreviewConfig();
  const clock = createPreviewClock();
  return {
    ...createFakeServices(),
    config,
    clock,
    lifecycle: createDeviceLifecycle(),
    locale: createDeviceLocale(),
    location: createFakeLocation(clock),
    keyValueStore: createPreviewKeyValueStore(),
    links: createPreviewLinks(),
    audio: createPreviewAudio(),
    photos: createPreviewPhotos(),
    clipboard: createPreviewClipboard(),
    datePicker: createPreviewDatePicker(),
    pdf: createPreviewPdf(),
    sharing: createPreviewSharing(),
    shopRegistry: createPreviewShopRegistry(config),
    shopMap: createPreviewShopMap(config),
    video: createPreviewVideo(),
    backupFiles: createPreviewBackupFiles(),
  };
}
