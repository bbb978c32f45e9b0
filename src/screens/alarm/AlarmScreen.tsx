import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AlarmButton } from '@/components/alarm/AlarmButton';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useLinks } from '@/hooks/useLinks';
import { colors, spacing } from '@/theme/tokens';

const POLICE_NUMBER = '110';

export function AlarmScreen(): ReactElement {
  const { t } = useTranslation();
  const { alarm } = useStores();
  const { dial } = useLinks();
  const status = useStore(alarm, (state) => state.status);
  const isOn = status !== 'off';
  const statusText = t(`alarm.status.${status}`);
  const hint = t(`alarm.hints.${status}`);
  useKeepAwake('alarm');
  useAnnouncement(status === 'vibrationOnly' ? hint : null);

  function callPolice(): void {
    alarm.stop();
    void dial(POLICE_NUMBER);
  }

  return (
    <Screen
      backgroundColor={isOn ? colors.danger : colors.background}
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
            onPress={callPolice}
          />
        </>
      }
    >
      {status === 'vibrationOnly' ? (
        <Banner icon="volume-mute" title={statusText} message={hint} />
      ) : (
        <View style={styles.status}>
          <AppText role="heading" variant="display" isCentered maxFontSizeMultiplier={1.4}>
            {statusText}
          </AppText>
          <AppText isCentered>{hint}</AppText>
        </View>
      )}
      <Card>
        <Note icon="headset-outline" text={t('alarm.headphones')} />
        <Note text={t('safety.notes.armband')} />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
});
