import { getLocales } from 'expo-localization';

import type { Locale } from '@/services/locale';

export function createDeviceLocale(): Locale {
  return { getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []) };
}
