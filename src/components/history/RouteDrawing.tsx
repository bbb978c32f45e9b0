import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatKm } from '@/i18n/format';
import { ROUTE_VIEW_BOX, type RouteGeometry } from '@/logic/routeGeometry';
import { colors, radius, spacing } from '@/theme/tokens';

import { LegendItem } from './LegendItem';

type Props = { geometry: RouteGeometry; distanceM: number };

const { width, height } = ROUTE_VIEW_BOX;
const MARKER_SIZE = 12;

/** The route with no map behind it, so that it needs no connection. */
export function RouteDrawing({ geometry, distanceM }: Props): ReactElement {
  const { t } = useTranslation();
  const { routePath, overspeedPath, start, finish, scaleBar } = geometry;
  const scaleLabel =
    scaleBar.distanceM < 1000
      ? t('history.route.scaleMetres', { metres: scaleBar.distanceM })
      : t('history.distance', { km: formatKm(scaleBar.distanceM, 0) });

  return (
    <Card variant="sunken" style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t('history.route.description', { km: formatKm(distanceM) })}
        style={styles.drawing}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={routePath} stroke={colors.accent} strokeWidth={3.5} />
            <Path d={overspeedPath} stroke={colors.dangerBright} strokeWidth={8} />
          </G>
          <G stroke={colors.white} strokeWidth={2}>
            <Circle cx={start.x} cy={start.y} r={MARKER_SIZE / 2 + 1} fill={colors.ok} />
            <Rect
              x={finish.x - MARKER_SIZE / 2}
              y={finish.y - MARKER_SIZE / 2}
              width={MARKER_SIZE}
              height={MARKER_SIZE}
              rx={3}
              fill={colors.primary}
            />
          </G>
        </Svg>
      </View>
      <View aria-hidden style={styles.scale}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.5}>
          {scaleLabel}
        </AppText>
        <View style={[styles.scaleBar, { width: `${(100 * scaleBar.width) / width}%` }]} />
      </View>
      <View aria-hidden style={styles.legend}>
        <LegendItem label={t('history.route.start')} swatchStyle={styles.startSwatch} />
        <LegendItem label={t('history.route.finish')} swatchStyle={styles.finishSwatch} />
        {overspeedPath !== '' && (
          <LegendItem label={t('history.route.overspeed')} swatchStyle={styles.overspeedSwatch} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.md },
  drawing: { aspectRatio: width / height },
  // As wide as the drawing, so that the bar's percentage width is to scale.
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  scaleBar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSecondary },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  startSwatch: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.ok },
  finishSwatch: { width: 10, height: 10, borderRadius: 2, backgroundColor: colors.primary },
  overspeedSwatch: {
    width: 18,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.dangerBright,
  },
});
