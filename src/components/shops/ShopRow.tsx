import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RoundIcon } from '@/components/common/RoundIcon';
import { useShopFormat } from '@/hooks/useShopFormat';
import type { NearbyShop } from '@/logic/nearestShops';
import type { Shop } from '@/logic/shop';
import { spacing } from '@/theme/tokens';

type Props = NearbyShop & { caption: string; onPress(shop: Shop): void };

/** A shop in brief. Pressing it leads to its `ShopCard`. */
export function ShopRow({ shop, distanceM, caption, onPress }: Props): ReactElement {
  const { formatDistance } = useShopFormat();
  return (
    <Card onPress={() => onPress(shop)} style={styles.row}>
      <RoundIcon name="construct" size={36} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {shop.name}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
      <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.3} style={styles.distance}>
        {formatDistance(distanceM)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
  distance: { fontVariant: ['tabular-nums'] },
});
