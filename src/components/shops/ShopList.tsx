import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { LIST_WINDOW } from '@/components/common/listWindow';
import { Note } from '@/components/common/Note';
import { useLanguage } from '@/hooks/useLanguage';
import type { MapIssue } from '@/hooks/useShopView';
import type { Municipality } from '@/logic/municipality';
import { MAX_LISTED_SHOP_COUNT, type NearbyShop } from '@/logic/nearestShops';
import { colors, spacing } from '@/theme/tokens';

import { ShopCard } from './ShopCard';
import { ShopRow } from './ShopRow';

type Props = {
  nearestShops: readonly NearbyShop[];
  /** Null when the distances are from the rider. */
  municipality: Municipality | null;
  selectedShopId: string | null;
  mapIssue: MapIssue | null;
  onSelectShop(shopId: string): void;
  onRefresh(): Promise<unknown>;
};

/** The selected shop, or else the nearest, is expanded into its card. */
export function ShopList({
  nearestShops,
  municipality,
  selectedShopId,
  mapIssue,
  onSelectShop,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  // An automatic refresh must not show the control, which would shift the list.
  const [isPulled, setIsPulled] = useState(false);
  const expandedShop =
    nearestShops.find(({ shop }) => shop.id === selectedShopId) ?? nearestShops[0];

  async function refreshOnPull(): Promise<void> {
    setIsPulled(true);
    await onRefresh();
    setIsPulled(false);
  }

  const header = (
    <View style={styles.group}>
      {mapIssue && (
        <Banner
          tone="secondary"
          icon="map-outline"
          title={t(`shops.mapIssues.${mapIssue}.title`)}
          message={t(`shops.mapIssues.${mapIssue}.message`)}
        />
      )}
      <AppText role="heading" variant="heading">
        {municipality
          ? t('shops.list.nearMunicipality', { name: municipality.name[language] })
          : t('shops.list.nearRider')}
      </AppText>
    </View>
  );

  const footer = (
    <View style={[styles.group, styles.footer]}>
      {nearestShops.length === MAX_LISTED_SHOP_COUNT && (
        <Note icon="list" text={t('shops.list.limitNote', { limit: MAX_LISTED_SHOP_COUNT })} />
      )}
      <Note icon="walk-outline" text={t('shops.list.distanceNote')} />
      <Note text={t('safety.notes.shops')} />
    </View>
  );

  return (
    <FlatList
      testID="shop-list"
      data={nearestShops}
      {...LIST_WINDOW}
      extraData={expandedShop}
      keyExtractor={({ shop }) => shop.id}
      renderItem={({ item }) =>
        item === expandedShop ? (
          <ShopCard {...item} />
        ) : (
          <ShopRow {...item} caption={item.shop.address} onPress={({ id }) => onSelectShop(id)} />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={refreshOnPull}
          tintColor={colors.accent}
          colors={[colors.primary]}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  group: { gap: spacing.md },
  footer: { marginTop: spacing.sm },
});
