import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AlarmButton } from '@/components/alarm/AlarmButton';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLinks } from '@/hooks/useLinks';
import { EMERGENCY_NUMBERS } from '@/logic/emergencyNumbers';
import type { AlarmStatus } from '@/stores/alarmStore';
import { colors, spacing } from '@/theme/tokens';

const BACKGROUND_COLORS: Record<AlarmStatus, string> = {
  off: colors.background,
  sounding: colors.danger,
  vibrationOnly: colors.dangerSurface,
};

export function AlarmScreen(): ReactElement {
  const { t } = useTranslation();
  const { alarm } = useStores();
  const { dial } = useLinks();
  const status = useStore(alarm, (state) => state.status);
  const isOn = status !== 'off';
  const hasSoundFailed = status === 'vibrationOnly';
  const hint = t(`alarm.hints.${status}`);
  useKeepAwake('alarm');
  useAnnouncement(hasSoundFailed ? hint : null);

  return (
    <Screen
      backgroundColor={BACKGROUND_COLORS[status]}
      header={<ScreenHeader title={t('alarm.title')} />}
      // In the footer the button never moves, and a sliding tap cannot turn into a scroll.
      footer={
        <>
          <AlarmButton isOn={isOn} onPress={alarm.toggle} />
          <Button
            isLarge
            variant={isOn ? 'whiteOutline' : 'white'}
            icon="call"
            label={t('alarm.call')}
            accessibilityLabel={t('alarm.callLabel')}
            onPress={() => dial(EMERGENCY_NUMBERS.police)}
          />
        </>
      }
    >
      <View style={styles.status}>
        <AppText
          role="heading"
          variant="display"
          tone={hasSoundFailed ? 'caution' : 'default'}
          isCentered
          maxFontSizeMultiplier={1.4}
        >
          {t(`alarm.status.${status}`)}
        </AppText>
        <AppText isCentered>{hint}</AppText>
      </View>
      <Card style={styles.note}>
        <Note icon="headset-outline" text={t('alarm.headphones')} />
      </Card>
      <Card style={styles.note}>
        <Note text={t('safety.notes.armband')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
  note: { paddingVertical: spacing.sm },
});
