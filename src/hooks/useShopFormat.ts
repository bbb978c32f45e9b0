import { useTranslation } from 'react-i18next';

import { formatKm } from '@/i18n/format';
import type { Municipality } from '@/logic/municipality';

import { useLanguage } from './useLanguage';

type ShopFormat = {
  /** Formats as 350 m, 1.2 km or 48 km. */
  formatDistance(distanceM: number): string;
  /** Includes the prefecture, because some names occur more than once. */
  formatMunicipality(municipality: Municipality): string;
};

export function useShopFormat(): ShopFormat {
  const { t } = useTranslation();
  const language = useLanguage();

  return {
    formatDistance(distanceM) {
      const roundedM = Math.round(distanceM / 10) * 10;
      if (roundedM < 1000) return t('shops.metres', { distance: roundedM });
      return t('shops.kilometres', { distance: formatKm(distanceM, roundedM < 10_000 ? 1 : 0) });
    },
    formatMunicipality: ({ name, prefectureName }) =>
      t('shops.municipalityName', { name: name[language], prefecture: prefectureName[language] }),
  };
}
