import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { MascotPose } from '@/components/common/MascotFace';
import { MascotSpeech } from '@/components/common/MascotSpeech';
import { getSafetyTip } from '@/data/safetyTips';
import { useAdvice } from '@/hooks/useAdvice';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import type { Advice } from '@/logic/advice';
import { spacing } from '@/theme/tokens';

type Speech = { message: string; pose: MascotPose; href: Href };

function useSpeech(advice: Advice): Speech {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const language = useLanguage();

  switch (advice.kind) {
    case 'incident':
      return {
        message: t(`check.advice.incident.${advice.incident.kind}`),
        pose: 'worried',
        href: `/incidents/${advice.incident.id}`,
      };
    case 'fault':
      return {
        message: advice.isUnsafe
          ? t('check.advice.unsafeFault')
          : t('check.advice.fault', { count: advice.faultCount }),
        pose: advice.isUnsafe ? 'worried' : 'mechanic',
        href: `/checks/${advice.checkId}`,
      };
    case 'insurance':
      return {
        message: advice.isExpired
          ? t('check.advice.insuranceExpired')
          : t('check.advice.insuranceExpiring', {
              date: formatCalendarDate(advice.validUntil, 'monthDay'),
            }),
        pose: advice.isExpired ? 'worried' : 'thinking',
        href: `/bike/${advice.bikeId}`,
      };
    case 'firstCheck':
      return { message: t('check.advice.firstCheck'), pose: 'waving', href: '/check' };
    case 'overdueCheck':
      return {
        message: t('check.advice.overdueCheck', { dayCount: advice.dayCount }),
        pose: 'mechanic',
        href: '/check',
      };
    case 'tip':
      return { message: getSafetyTip(advice.dayIndex)[language], pose: 'waving', href: '/learn' };
  }
}

/** The mascot's speech bubble on Ride home. Pressing it opens what it speaks of. */
export function HomeAdvice(): ReactElement {
  const { message, pose, href } = useSpeech(useAdvice());
  return (
    <MascotSpeech pose={pose} onPress={() => router.navigate(href)}>
      <View style={styles.row}>
        <AppText style={styles.message}>{message}</AppText>
        <Icon name="chevron-forward" size={16} tone="accent" />
      </View>
    </MascotSpeech>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  message: { flex: 1, fontWeight: '700' },
});
