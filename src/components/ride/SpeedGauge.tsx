import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { useStores } from '@/hooks/appContext';
import { colors } from '@/theme/tokens';

// A 270-degree arc of radius 44 in a 100 x 88 view box. The reference speed is at its top.
const ARC_PATH = 'M18.9 82.1A44 44 0 1 1 81.1 82.1';
const ARC_LENGTH = 1.5 * Math.PI * 44;
const HEIGHT_RATIO = 0.88;

function getArcColor(speedKmh: number, refSpeedKmh: number, isOverspeed: boolean): string {
  if (isOverspeed) return colors.dangerBright;
  return speedKmh > refSpeedKmh ? colors.caution : colors.ok;
}

export function SpeedGauge(): ReactElement {
  const { t } = useTranslation();
  const { rideRecorder } = useStores();
  const speedKmh = useStore(rideRecorder, (state) => state.readout.speedKmh);
  const refSpeedKmh = useStore(rideRecorder, (state) => state.readout.refSpeedKmh);
  const isOverspeed = useStore(rideRecorder, (state) => state.readout.isOverspeed);
  const [width, setWidth] = useState(240);

  const speed = speedKmh === null ? null : Math.round(speedKmh);
  const filledLength = Math.min(1, (speedKmh ?? 0) / (2 * refSpeedKmh)) * ARC_LENGTH;
  const referenceLabel = t('ride.reference', { speed: refSpeedKmh });
  const speedLabel = speed === null ? t('ride.speedUnknown') : t('ride.speedValue', { speed });

  return (
    <View
      accessible
      role="img"
      aria-label={`${speedLabel}, ${referenceLabel}`}
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height / HEIGHT_RATIO))
      }
    >
      <View style={styles.layer}>
        <Svg width={width} height={width * HEIGHT_RATIO} viewBox="0 0 100 88">
          <Path
            d={ARC_PATH}
            fill="none"
            stroke={colors.card}
            strokeWidth={6}
            strokeLinecap="round"
          />
          {speedKmh ? (
            <Path
              d={ARC_PATH}
              fill="none"
              stroke={getArcColor(speedKmh, refSpeedKmh, isOverspeed)}
              strokeWidth={6}
              strokeLinecap="round"
              strokeDasharray={[filledLength, ARC_LENGTH]}
            />
          ) : null}
          <Path d="M50 2v10" stroke={colors.white} strokeWidth={1.6} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={[styles.layer, { paddingTop: width * 0.24 }]}>
        <AppText
          variant="figure"
          tone={speed === null ? 'secondary' : 'default'}
          allowFontScaling={false}
          style={{ fontSize: width * 0.4, lineHeight: width * 0.44 }}
        >
          {speed ?? '–'}
        </AppText>
        <AppText
          variant="title"
          tone="secondary"
          allowFontScaling={false}
          style={{ fontSize: Math.max(13, width * 0.06), lineHeight: Math.max(16, width * 0.1) }}
        >
          km/h
        </AppText>
        <AppText
          variant="label"
          tone="secondary"
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, width * 0.045), lineHeight: Math.max(16, width * 0.1) }}
        >
          {referenceLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 128 },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
