import type { Pdf, PdfDocument } from '@/services/pdf';

export type FakePdf = Pdf & {
  sharedDocuments: PdfDocument[];
  /** While true, `share` rejects. */
  isFailing: boolean;
};

export function createFakePdf(): FakePdf {
  const pdf: FakePdf = {
    sharedDocuments: [],
    isFailing: false,
    async share(document) {
      if (pdf.isFailing) throw new Error(`Failed to render ${document.fileName}`);
      pdf.sharedDocuments.push(document);
    },
  };
  return pdf;
}
