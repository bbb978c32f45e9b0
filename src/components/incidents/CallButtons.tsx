import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useLinks } from '@/hooks/useLinks';
import { EMERGENCY_NUMBERS, type EmergencyService } from '@/logic/emergencyNumbers';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

const PALETTES: Record<EmergencyService, { backgroundColor: string; color: string }> = {
  ambulance: { backgroundColor: colors.danger, color: colors.white },
  police: { backgroundColor: colors.white, color: colors.rideBackground },
  policeAdvice: { backgroundColor: colors.border, color: colors.white },
};

type Props = { services: readonly EmergencyService[] };

export function CallButtons({ services }: Props): ReactElement {
  const { t } = useTranslation();
  const { dial } = useLinks();
  return (
    <View style={styles.row}>
      {services.map((service) => {
        const { backgroundColor, color } = PALETTES[service];
        const number = EMERGENCY_NUMBERS[service];
        const name = t(`incidents.call.${service}`);
        return (
          <Touchable
            key={service}
            aria-label={t('incidents.call.label', { number, name })}
            onPress={() => void dial(number)}
            style={[styles.button, { backgroundColor }]}
          >
            <View style={styles.number}>
              <Icon name="call" color={color} />
              <AppText variant="figure" maxFontSizeMultiplier={1.3} style={{ color }}>
                {number}
              </AppText>
            </View>
            <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={1.3} style={{ color }}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    minHeight: touchTarget.large,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  number: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
