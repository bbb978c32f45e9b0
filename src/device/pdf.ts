import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type Pdf, PDF_MARGIN_PT } from '@/services/pdf';

const A4_SIZE_PT = { width: 595, height: 842 };
const MARGINS_PT = {
  top: PDF_MARGIN_PT,
  right: PDF_MARGIN_PT,
  bottom: PDF_MARGIN_PT,
  left: PDF_MARGIN_PT,
};

export function createDevicePdf(): Pdf {
  return {
    async share({ fileName, html }) {
      const { uri } = await printToFileAsync({ html, ...A4_SIZE_PT, margins: MARGINS_PT });
      // expo-print names the file with a UUID, which the recipient would see.
      const namedFile = new File(Paths.cache, fileName);
      await new File(uri).move(namedFile, { overwrite: true });
      await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
  };
}
