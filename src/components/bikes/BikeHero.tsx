import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Photo } from '@/components/photos/Photo';
import { useDateFormat } from '@/hooks/useDateFormat';
import { type Bike, formatMakerAndModel } from '@/logic/bike';
import { colors, radius, spacing } from '@/theme/tokens';

import { BikeDrawing } from './BikeDrawing';
import { InsurancePill } from './InsurancePill';

type Props = { bike: Bike };

export function BikeHero({ bike }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const [photoName] = bike.photoNames;
  const description = [formatMakerAndModel(bike), bike.colour].filter(Boolean).join(' · ');

  return (
    <Card variant="pastel" style={styles.card}>
      {photoName ? (
        <Photo name={photoName} style={styles.photo} />
      ) : (
        <View style={styles.drawing}>
          <BikeDrawing colour={bike.colour} width={176} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {bike.nickname}
        </AppText>
        {description ? <AppText>{description}</AppText> : null}
        {bike.purchaseDate ? (
          <AppText variant="caption" tone="secondary">
            {t('bikes.detail.purchasedOn', { date: formatCalendarDate(bike.purchaseDate) })}
          </AppText>
        ) : null}
        <InsurancePill insurance={bike.insurance} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  photo: { aspectRatio: 16 / 9, borderRadius: radius.sm },
  drawing: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.sm,
    backgroundColor: colors.tabPill,
  },
  text: { gap: spacing.xs, paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
