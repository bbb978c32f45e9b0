import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/theme/tokens';

import { PulseRing } from './PulseRing';

const MAX_RING_SIZE = 360;
/** The largest share of the window's height that the button takes. */
const MAX_HEIGHT_RATIO = 0.4;
/** The diameter of the solid disc, as a share of the ring around it. */
const DISC_RATIO = 0.86;
/** On a smaller disc, the Japanese label would wrap in the display type size. */
const MIN_DISPLAY_TYPE_DISC_SIZE = 260;

type Props = { isOn: boolean; onPress(): void };

/** The whole width of the screen is the touch target, not only the disc. */
export function AlarmButton({ isOn, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const ringSize = Math.min(width - 2 * spacing.lg, height * MAX_HEIGHT_RATIO, MAX_RING_SIZE);
  const discSize = ringSize * DISC_RATIO;
  const label = t(isOn ? 'alarm.stop' : 'alarm.start');
  const color = isOn ? colors.dangerDark : colors.white;

  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.ring, isOn && styles.ringOn, { width: ringSize, height: ringSize }]}>
        {isOn && <PulseRing startScale={DISC_RATIO} />}
        <View style={[styles.disc, isOn && styles.discOn, { width: discSize, height: discSize }]}>
          <Icon name={isOn ? 'stop' : 'megaphone'} size={discSize / 3} color={color} />
          <AppText
            variant={discSize > MIN_DISPLAY_TYPE_DISC_SIZE ? 'display' : 'title'}
            isCentered
            maxFontSizeMultiplier={1.2}
            style={{ color }}
          >
            {label}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', marginBottom: spacing.sm },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.dangerSurface,
  },
  ringOn: { backgroundColor: colors.dangerDark },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  discOn: { backgroundColor: colors.white },
});
