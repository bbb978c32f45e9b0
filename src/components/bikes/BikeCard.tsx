import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { type Bike, formatMakerAndModel } from '@/logic/bike';
import { spacing } from '@/theme/tokens';

import { BikeThumbnail } from './BikeThumbnail';
import { InsurancePill } from './InsurancePill';

type Props = { bike: Bike };

export function BikeCard({ bike }: Props): ReactElement {
  const { t } = useTranslation();
  const makerAndModel = formatMakerAndModel(bike);
  return (
    <Card variant="pastel" style={styles.card}>
      <Touchable onPress={() => router.navigate(`/bike/${bike.id}`)} style={styles.summary}>
        <BikeThumbnail bike={bike} size={72} />
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {bike.nickname}
          </AppText>
          {makerAndModel ? (
            <AppText variant="caption" tone="secondary">
              {makerAndModel}
            </AppText>
          ) : null}
          <InsurancePill insurance={bike.insurance} />
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </Touchable>
      <Button
        label={t('bikes.policeCard.title')}
        accessibilityLabel={t('bikes.policeCard.openFor', { nickname: bike.nickname })}
        icon="id-card-outline"
        variant="outline"
        onPress={() => router.navigate(`/bike/${bike.id}/police-card`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
