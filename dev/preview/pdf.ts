import { Platform } from 'react-native';

import { createDevicePdf } from '@/device/pdf';

import { createFakePdf, type FakePdf } from '../fakes/pdf';

/** In a browser, opens the document's HTML in a new tab, from which it can be printed. */
export function createPreviewPdf(): FakePdf {
  const pdf = createFakePdf();
  const recordDocument = pdf.share;
  pdf.share = async (document) => {
    await recordDocument(document);
    if (Platform.OS !== 'web') return createDevicePdf().share(document);
    window.open(URL.createObjectURL(new Blob([document.html], { type: 'text/html' })));
  };
  return pdf;
}
