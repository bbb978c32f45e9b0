import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { RoundIcon } from '@/components/common/RoundIcon';
import { useLanguage } from '@/hooks/useLanguage';
import { useShopFormat } from '@/hooks/useShopFormat';
import type { Municipality } from '@/logic/municipality';
import { colors } from '@/theme/tokens';

type Props = {
  municipality: Municipality;
  isLastMunicipality?: boolean;
  onSelect(municipality: Municipality): void;
};

export function MunicipalityRow({
  municipality,
  isLastMunicipality = false,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatMunicipality } = useShopFormat();
  const language = useLanguage();
  const { name, prefectureName } = municipality;
  // One prefecture can have two municipalities with one English name, such as 府中市 and 府中町.
  const details = language === 'ja' ? prefectureName.ja : `${prefectureName.en} · ${name.ja}`;

  return (
    <ListRow
      title={isLastMunicipality ? formatMunicipality(municipality) : name[language]}
      subtitle={isLastMunicipality ? t('shops.search.lastMunicipality') : details}
      leading={
        <RoundIcon
          name={isLastMunicipality ? 'time' : 'location'}
          backgroundColor={colors.border}
          color={colors.accent}
        />
      }
      onPress={() => onSelect(municipality)}
    />
  );
}
