import { useTranslation } from 'react-i18next';

import { CHECK_ITEMS } from '@/data/checkItems';
import { type CheckResult, getBikePart } from '@/logic/check';

import { useLanguage } from './useLanguage';

type CheckItemTitles = {
  getTitle(itemId: number): string;
  joinTitles(results: readonly CheckResult[]): string;
};

export function useCheckItemTitles(): CheckItemTitles {
  const { t } = useTranslation();
  const language = useLanguage();
  const getTitle = (itemId: number): string => CHECK_ITEMS[getBikePart(itemId)].title[language];
  return {
    getTitle,
    joinTitles: (results) =>
      results.map(({ itemId }) => getTitle(itemId)).join(t('check.listSeparator')),
  };
}
