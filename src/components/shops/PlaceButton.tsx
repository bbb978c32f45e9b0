import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useStores } from '@/hooks/appContext';
import { useShopFormat } from '@/hooks/useShopFormat';
import { selectOriginPlace } from '@/stores/shopStore';
import { spacing } from '@/theme/tokens';

import { searchPillStyle } from './searchPillStyle';

/** Shows the searched place, and opens the place search. */
export function PlaceButton(): ReactElement {
  const { t } = useTranslation();
  const { formatPlace } = useShopFormat();
  const place = useStore(useStores().shops, selectOriginPlace);
  const placeName = place && formatPlace(place);

  return (
    <Touchable
      aria-label={
        placeName ? t('shops.search.changePlace', { place: placeName }) : t('shops.search.title')
      }
      onPress={() => router.navigate('/shops/search')}
      style={searchPillStyle}
    >
      <Icon name="search" tone="secondary" />
      <AppText
        variant={placeName ? 'bodyStrong' : 'body'}
        tone={placeName ? 'default' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.label}
      >
        {placeName ?? t('shops.search.placeholder')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, marginRight: spacing.lg },
});
