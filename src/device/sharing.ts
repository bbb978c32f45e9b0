import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/sharing';

export function createDeviceSharing(): Sharing {
  return {
    async shareTextFile({ fileName, mimeType, uti, text }) {
      // The OS clears the cache. On Android the receiving app can read the file after shareAsync
      // resolves, so it is not deleted here.
      const file = new File(Paths.cache, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType, UTI: uti });
    },
  };
}
