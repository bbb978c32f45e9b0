import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { formatDuration } from '@/i18n/format';
import type { Ride, TrackPoint } from '@/logic/ride';
import { computeSpeedChartGeometry, SPEED_CHART_VIEW_BOX } from '@/logic/speedChartGeometry';
import { colors, spacing, typography } from '@/theme/tokens';

import { LegendItem } from './LegendItem';

type Props = { ride: Ride; track: readonly TrackPoint[] };

const { width, height } = SPEED_CHART_VIEW_BOX;
const AXIS_WIDTH = 24;

function getTickStyle(y: number): ViewStyle {
  return { ...styles.tick, top: `${(100 * y) / height}%` };
}

/** Speed over time against the reference speed. Renders nothing for a track that spans no time. */
export function SpeedChart({ ride, track }: Props): ReactElement | null {
  const { t } = useTranslation();
  const geometry = useMemo(() => computeSpeedChartGeometry(ride, track), [ride, track]);
  if (!geometry) return null;

  const { linePath, areaPath, referenceY, axisMax, eventPeaks } = geometry;
  const overspeedTime = {
    minutes: Math.floor(ride.overspeedSec / 60),
    seconds: ride.overspeedSec % 60,
  };
  const description = t('history.speed.description', {
    average: ride.avgKmh.toFixed(1),
    maximum: ride.maxKmh.toFixed(1),
  });

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('history.speed.title')}
        </AppText>
        <LegendItem
          label={t('history.speed.reference', { kmh: ride.refSpeedKmh })}
          swatchStyle={styles.referenceSwatch}
        />
      </View>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <View style={styles.plot}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Line x2={width} y1={axisMax.y} y2={axisMax.y} stroke={colors.border} />
            <Path d={areaPath} fill={colors.accent} fillOpacity={0.2} />
            <Path
              d={linePath}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Line
              x2={width}
              y1={referenceY}
              y2={referenceY}
              stroke={colors.dangerLight}
              strokeWidth={1.5}
              strokeDasharray="5 4"
            />
            {eventPeaks.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.dangerBright} />
            ))}
          </Svg>
          <View style={getTickStyle(axisMax.y)}>
            <AppText variant="caption" tone="secondary" allowFontScaling={false}>
              {axisMax.kmh}
            </AppText>
          </View>
          <View style={getTickStyle(referenceY)}>
            <AppText variant="label" tone="danger" allowFontScaling={false}>
              {Math.round(ride.refSpeedKmh)}
            </AppText>
          </View>
        </View>
        <View style={styles.timeAxis}>
          {[0, 0.5, 1].map((fraction) => (
            <AppText key={fraction} variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
              {formatDuration(fraction * ride.durationSec)}
            </AppText>
          ))}
        </View>
      </View>
      <AppText variant="caption">
        {ride.overspeedSec > 0
          ? t(
              `history.speed.${overspeedTime.minutes > 0 ? 'above' : 'aboveUnderMinute'}`,
              overspeedTime,
            )
          : t('history.speed.within')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  referenceSwatch: { width: 16, height: 2, backgroundColor: colors.dangerLight },
  chart: { gap: spacing.xs, marginTop: spacing.xs, paddingLeft: AXIS_WIDTH },
  plot: { aspectRatio: width / height },
  tick: { position: 'absolute', left: -AXIS_WIDTH, marginTop: -typography.label.lineHeight / 2 },
  timeAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
