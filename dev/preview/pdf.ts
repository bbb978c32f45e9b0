import { createFakePdf, type FakePdf } from '../fakes/pdf';

export function createPreviewPdf(): FakePdf {
  return createFakePdf();
}
