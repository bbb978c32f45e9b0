import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { useServices, useStores } from '@/hooks/appContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import { useSearchNearRider } from '@/hooks/useRiderLocation';
import type { Coordinates } from '@/logic/geo';
import type { NearbyShop } from '@/logic/nearestShops';
import type { Shop } from '@/logic/shop';
import { colors, radius, spacing } from '@/theme/tokens';

import { ShopCard } from './ShopCard';
import { ShopRow } from './ShopRow';

/** Mapbox reports no load error on Android, so a timeout detects the failure. */
const MAP_LOAD_TIMEOUT_MS = 10_000;
const CARD_ENTRY_DURATION_MS = 180;

type Props = {
  shops: readonly Shop[];
  origin: Coordinates;
  nearestShop: NearbyShop | null;
  selectedShop: NearbyShop | null;
  onSelectShop(shopId: string | null): void;
  onTimeout(): void;
};

export function ShopMapPanel({
  shops,
  origin,
  nearestShop,
  selectedShop,
  onSelectShop,
  onTimeout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shopMap } = useServices();
  const riderPosition = useStore(useStores().shops, (state) => state.riderPosition);
  const searchNearRider = useSearchNearRider();
  const [isLoaded, setIsLoaded] = useState(false);
  const [sheetHeight, setSheetHeight] = useState(0);
  // The map opens on a shop selected in the list, and stays there until `origin` changes.
  const [initial] = useState({ origin, center: selectedShop?.shop ?? origin });
  useAnnouncement(selectedShop?.shop.name ?? null);
  useAndroidBack(selectedShop && (() => onSelectShop(null)));

  // A map on a hidden tab may not load, so the timeout runs only while this tab is focused.
  useFocusEffect(
    useCallback(() => {
      if (isLoaded) return undefined;
      const timer = setTimeout(onTimeout, MAP_LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }, [isLoaded, onTimeout]),
  );

  return (
    <View style={styles.panel}>
      <shopMap.View
        shops={shops}
        center={origin === initial.origin ? initial.center : origin}
        riderPosition={riderPosition}
        selectedShop={selectedShop?.shop ?? null}
        coveredHeight={sheetHeight}
        language={language}
        onSelectShop={onSelectShop}
        onLoad={() => setIsLoaded(true)}
      />
      {!isLoaded && (
        <ActivityIndicator aria-hidden size="large" color={colors.accent} style={styles.spinner} />
      )}
      <View style={styles.locateButton}>
        <IconButton
          variant="raised"
          icon="locate"
          accessibilityLabel={t('shops.useMyLocation')}
          onPress={searchNearRider}
        />
      </View>
      <Animated.View
        key={selectedShop?.shop.id}
        entering={FadeInDown.duration(CARD_ENTRY_DURATION_MS)}
        onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
        style={styles.sheet}
      >
        <ScrollView bounces={false}>
          {selectedShop && <ShopCard {...selectedShop} onClose={() => onSelectShop(null)} />}
          {!selectedShop && nearestShop && (
            <ShopRow
              {...nearestShop}
              caption={t('shops.nearest')}
              onPress={({ id }) => onSelectShop(id)}
            />
          )}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.sunken },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  locateButton: { position: 'absolute', top: spacing.md, right: spacing.lg },
  sheet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    // Large text must not cover the map's attribution, which is at the top.
    maxHeight: '80%',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
