import type { Pdf } from '@/services/pdf';

export type FakePdf = Pdf;

export function createFakePdf(): FakePdf {
  return {};
}
