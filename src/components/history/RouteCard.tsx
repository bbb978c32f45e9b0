import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LoadingState } from '@/components/common/LoadingState';
import type { Ride, TrackPoint } from '@/logic/ride';
import { computeRouteGeometry } from '@/logic/routeGeometry';
import { spacing } from '@/theme/tokens';

import { RouteDrawing } from './RouteDrawing';

type Props = { ride: Ride; trackQuery: UseQueryResult<TrackPoint[] | null> };

/** The ride's route, or the reason why there is none. */
export function RouteCard({ ride, trackQuery }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: track, isPending, isError, refetch } = trackQuery;
  const geometry = useMemo(() => track && computeRouteGeometry(ride, track), [ride, track]);

  if (geometry) return <RouteDrawing geometry={geometry} distanceM={ride.distanceM} />;

  if (isPending) {
    return (
      <Card variant="sunken" style={styles.card}>
        <LoadingState message={t('history.route.loading')} />
      </Card>
    );
  }

  const absenceReason = track ? 'empty' : 'missing';
  const reason = isError ? 'failed' : absenceReason;
  return (
    <Card variant="sunken" style={styles.card}>
      <Icon name="map-outline" size={36} tone="secondary" />
      <AppText variant="bodyStrong" isCentered>
        {t(`history.route.${reason}.title`)}
      </AppText>
      <AppText variant="caption" tone="secondary" isCentered>
        {t(`history.route.${reason}.message`)}
      </AppText>
      {isError && (
        <Button
          variant="outline"
          label={t('common.retry')}
          onPress={refetch}
          style={styles.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 240, alignItems: 'center', justifyContent: 'center' },
  retry: { paddingHorizontal: spacing.xxl },
});
