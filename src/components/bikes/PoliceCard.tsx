import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatDate } from '@/i18n/format';
import { type BikeDetails, formatMakerAndModel } from '@/logic/bike';
import { formatBilingualColour } from '@/logic/bikeColour';
import { toWallClock } from '@/logic/time';
import { spacing } from '@/theme/tokens';

import { InsurancePill } from './InsurancePill';
import { PoliceCardRow } from './PoliceCardRow';

type Props = {
  bike: BikeDetails;
  /** Shows only the name, the description and the two identifying numbers. */
  isCompact?: boolean;
};

function formatJapaneseDate(calendarDate: string): string {
  return formatDate(toWallClock(calendarDate, 0), 'date', 'ja');
}

/** A bike's details in large type, labelled in Japanese and English whatever the app's language. */
export function PoliceCard({ bike, isCompact = false }: Props): ReactElement {
  const { purchaseDate, insurance } = bike;
  const { insurer, policyNo, claimsPhone, validUntil } = insurance;
  const description = [formatMakerAndModel(bike), formatBilingualColour(bike.colour)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card variant="white" style={styles.card}>
      <View>
        <AppText role="heading" variant="figure" maxFontSizeMultiplier={1.3}>
          {bike.nickname}
        </AppText>
        {description ? (
          <AppText variant="heading" maxFontSizeMultiplier={1.5}>
            {description}
          </AppText>
        ) : null}
      </View>
      <PoliceCardRow field="antiTheftRegNo" value={bike.antiTheftRegNo} isNumber />
      <PoliceCardRow field="frameNo" value={bike.frameNo} isNumber />
      {!isCompact && (
        <>
          {purchaseDate ? (
            <PoliceCardRow field="purchaseDate" value={formatJapaneseDate(purchaseDate)} />
          ) : null}
          {insurer ? <PoliceCardRow field="insurer" value={insurer} /> : null}
          {policyNo ? <PoliceCardRow field="policyNo" value={policyNo} isNumber /> : null}
          {claimsPhone ? <PoliceCardRow field="claimsPhone" value={claimsPhone} isNumber /> : null}
          {validUntil ? (
            <PoliceCardRow field="validUntil" value={formatJapaneseDate(validUntil)}>
              <InsurancePill insurance={insurance} isBilingual />
            </PoliceCardRow>
          ) : null}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
