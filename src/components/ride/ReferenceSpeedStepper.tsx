import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { useServices, useStores } from '@/hooks/appContext';
import { REFERENCE_SPEED_RANGE_KMH } from '@/logic/settings';
import { spacing } from '@/theme/tokens';

export function ReferenceSpeedStepper(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { settings } = useStores();
  const speed = useStore(settings, (state) => state.refSpeedKmh);
  const { min, max } = REFERENCE_SPEED_RANGE_KMH;

  function changeSpeed(stepKmh: number): void {
    const refSpeedKmh = clamp(Math.round(speed) + stepKmh, min, max);
    haptics.play('selection');
    AccessibilityInfo.announceForAccessibility(t('ride.speedValue', { speed: refSpeedKmh }));
    void settings.update({ refSpeedKmh });
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.value}>
        <AppText variant="label" tone="secondary">
          {t('ride.referenceSpeed.label')}
        </AppText>
        <AppText variant="title">{t('ride.speedValue', { speed })}</AppText>
      </View>
      <IconButton
        icon="remove"
        variant="raised"
        accessibilityLabel={t('ride.referenceSpeed.decrease')}
        isDisabled={speed <= min}
        onPress={() => changeSpeed(-1)}
      />
      <IconButton
        icon="add"
        variant="raised"
        accessibilityLabel={t('ride.referenceSpeed.increase')}
        isDisabled={speed >= max}
        onPress={() => changeSpeed(1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  value: { flex: 1 },
});
