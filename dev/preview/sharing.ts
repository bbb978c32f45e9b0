import { Platform } from 'react-native';

import { createDeviceSharing } from '@/device/sharing';
import type { TextFile } from '@/services/sharing';

import { createFakeSharing, type FakeSharing } from '../fakes/sharing';
import { downloadBlob } from './downloadBlob';

function downloadTextFile({ fileName, mimeType, text }: TextFile): void {
  downloadBlob(fileName, new Blob([text], { type: mimeType }));
}

/** Downloads the file in a browser, and opens the real share sheet on a phone. */
export function createPreviewSharing(): FakeSharing {
  const sharing = createFakeSharing();
  const recordTextFile = sharing.shareTextFile;
  const deliverTextFile =
    Platform.OS === 'web' ? downloadTextFile : createDeviceSharing().shareTextFile;
  sharing.shareTextFile = (file) => recordTextFile(file).then(() => deliverTextFile(file));
  return sharing;
}
