import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { Touchable } from '@/components/common/Touchable';
import { useLinks } from '@/hooks/useLinks';
import { useShopFormat } from '@/hooks/useShopFormat';
import { createRouteUrl } from '@/logic/mapsUrl';
import type { NearbyShop } from '@/logic/nearestShops';
import { normalizePhoneNumber } from '@/logic/phoneNumber';
import { spacing, touchTarget } from '@/theme/tokens';

type Props = NearbyShop & { onClose?(): void };

export function ShopCard({ shop, distanceM, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { dial, openUrl } = useLinks();
  const { formatDistance } = useShopFormat();
  const { name, address, hours } = shop;
  // Text that is not one valid number is shown, but not dialled.
  const phoneNumber = normalizePhoneNumber(shop.phone);

  return (
    <Card variant="pastel">
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText selectable role="heading" variant="heading" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" tone="accent">
            {formatDistance(distanceM)}
          </AppText>
        </View>
        {onClose && (
          <Touchable aria-label={t('common.close')} onPress={onClose} style={styles.closeButton}>
            <Icon name="close" size={22} tone="secondary" />
          </Touchable>
        )}
      </View>
      <View style={styles.details}>
        {address ? <Note icon="location-outline" text={address} /> : null}
        <Note icon="time-outline" text={hours || t('shops.card.noHours')} />
        <Note icon="call-outline" text={(phoneNumber ?? shop.phone) || t('shops.card.noPhone')} />
      </View>
      <View style={styles.actions}>
        {phoneNumber ? (
          <Button
            icon="call"
            label={t('shops.card.call')}
            accessibilityLabel={t('shops.card.callLabel', { name })}
            onPress={() => dial(phoneNumber)}
            style={styles.action}
          />
        ) : null}
        <Button
          variant="outline"
          icon="navigate"
          label={t('shops.card.route')}
          accessibilityLabel={t('shops.card.routeLabel', { name })}
          onPress={() => openUrl(createRouteUrl(shop, Platform))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // The distance wraps below a name that needs the whole width.
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
  closeButton: {
    width: touchTarget.regular,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
    // The target extends into the card's padding, so that it does not make the row taller.
    margin: -spacing.md,
    marginLeft: -spacing.sm,
  },
  details: { gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
