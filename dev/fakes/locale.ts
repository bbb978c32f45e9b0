import type { Locale } from '@/services/locale';

export type FakeLocale = Locale & { languageCodes: string[] };

export function createFakeLocale(): FakeLocale {
  const locale: FakeLocale = {
    languageCodes: ['en'],
    getLanguageCodes: () => locale.languageCodes,
  };
  return locale;
}
