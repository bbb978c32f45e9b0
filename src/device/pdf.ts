import type { Pdf } from '@/services/pdf';

export function createDevicePdf(): Pdf {
  return {};
}
