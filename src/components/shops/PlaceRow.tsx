import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RoundIcon } from '@/components/common/RoundIcon';
import { useLanguage } from '@/hooks/useLanguage';
import { useShopFormat } from '@/hooks/useShopFormat';
import type { Municipality } from '@/logic/municipality';
import { colors } from '@/theme/tokens';

type Props = { place: Municipality; isLastPlace?: boolean; onSelect(place: Municipality): void };

export function PlaceRow({ place, isLastPlace = false, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPlace } = useShopFormat();
  const language = useLanguage();
  const { name, prefectureName } = place;
  // One prefecture can have two places with one English name, such as 府中市 and 府中町.
  const details = language === 'ja' ? prefectureName.ja : `${prefectureName.en} · ${name.ja}`;

  return (
    <ListRow
      title={isLastPlace ? formatPlace(place) : name[language]}
      subtitle={isLastPlace ? t('shops.search.lastPlace') : details}
      leading={
        <RoundIcon
          name={isLastPlace ? 'time' : 'location'}
          backgroundColor={colors.border}
          color={colors.accent}
        />
      }
      onPress={() => onSelect(place)}
    />
  );
}
