import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { Position } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

import { formatAccuracy, formatCoordinates } from './formatIncident';

type Props = {
  title: string;
  position: Position;
  /** An icon button. */
  children: ReactNode;
};

export function PositionCard({ title, position, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.text}>
        <AppText variant="label" tone="secondary">
          {title}
        </AppText>
        <View style={styles.coordinates}>
          {formatCoordinates(position, t).map((coordinate) => (
            <AppText
              key={coordinate}
              variant="title"
              maxFontSizeMultiplier={1.5}
              style={styles.coordinate}
            >
              {coordinate}
            </AppText>
          ))}
        </View>
        <AppText variant="caption" tone="secondary">
          {t('incidents.position.recordedAt', {
            accuracy: formatAccuracy(position, t),
            time: formatInstant(position.recordedAt, 'time'),
          })}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1 },
  coordinates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  coordinate: { fontVariant: ['tabular-nums'] },
});
