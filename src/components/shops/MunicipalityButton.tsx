import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { searchPillStyle } from '@/components/common/searchPillStyle';
import { Touchable } from '@/components/common/Touchable';
import { useStores } from '@/hooks/appContext';
import { useShopFormat } from '@/hooks/useShopFormat';
import { selectOriginMunicipality } from '@/stores/shopStore';
import { spacing } from '@/theme/tokens';

/** Shows the searched municipality, and opens the municipality search. */
export function MunicipalityButton(): ReactElement {
  const { t } = useTranslation();
  const { formatMunicipality } = useShopFormat();
  const municipality = useStore(useStores().shops, selectOriginMunicipality);
  const municipalityName = municipality && formatMunicipality(municipality);

  return (
    <Touchable
      aria-label={
        municipalityName
          ? t('shops.search.changeMunicipality', { municipality: municipalityName })
          : t('shops.search.title')
      }
      onPress={() => router.navigate('/shops/search')}
      style={[searchPillStyle, styles.button]}
    >
      <Icon name="search" tone="secondary" />
      <AppText
        variant={municipalityName ? 'bodyStrong' : 'body'}
        tone={municipalityName ? 'default' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {municipalityName ?? t('shops.search.placeholder')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  label: { flex: 1, marginRight: spacing.lg },
});
