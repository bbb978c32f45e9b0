import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/IconButton';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { NoShops } from '@/components/shops/NoShops';
import { MunicipalityButton } from '@/components/shops/MunicipalityButton';
import { RegistryFooter } from '@/components/shops/RegistryFooter';
import { ShopResults } from '@/components/shops/ShopResults';
import { useStores } from '@/hooks/appContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShopRegistry } from '@/hooks/useShopRegistry';
import { useShopView } from '@/hooks/useShopView';
import { selectOrigin } from '@/stores/shopStore';
import { spacing } from '@/theme/tokens';

export function ShopsScreen(): ReactElement {
  const { t } = useTranslation();
  const { shops } = useStores();
  const loadStatus = useStore(shops, (state) => state.loadStatus);
  const cache = useStore(shops, (state) => state.cache);
  const hasOrigin = useStore(shops, (state) => selectOrigin(state) !== null);
  const isOnline = useIsOnline();
  const registry = useShopRegistry();
  const view = useShopView();

  function renderContent(): ReactElement {
    if (cache) return <ShopResults shops={cache.shops} view={view} registry={registry} />;
    if (loadStatus === 'failed') return <NoShops reason="unreadableCache" onRetry={shops.load} />;
    if (loadStatus === 'loaded') {
      if (!registry.isConfigured) return <NoShops reason="notConfigured" />;
      // Reconnecting starts a request by itself.
      if (!isOnline) return <NoShops reason="unreachable" />;
      if (registry.failure) return <NoShops reason={registry.failure} onRetry={registry.refresh} />;
    }
    return <LoadingState message={t('shops.loading')} />;
  }

  const header = (
    <View style={styles.header}>
      <MunicipalityButton />
      {cache && hasOrigin && view.canToggle && (
        <IconButton
          variant="accent"
          icon={view.isMapShown ? 'list' : 'map'}
          accessibilityLabel={view.isMapShown ? t('shops.showList') : t('shops.showMap')}
          onPress={view.toggle}
        />
      )}
    </View>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <View style={styles.content}>{renderContent()}</View>
      <RegistryFooter fetchedAt={cache?.fetchedAt ?? null} registry={registry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1 },
});
