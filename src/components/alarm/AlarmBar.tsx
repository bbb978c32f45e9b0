import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useStores } from '@/hooks/appContext';
import type { AlarmStatus } from '@/stores/alarmStore';
import { colors, spacing, touchTarget } from '@/theme/tokens';

type Props = { status: Exclude<AlarmStatus, 'off'> };

export function AlarmBar({ status }: Props): ReactElement {
  const { t } = useTranslation();
  const { alarm } = useStores();
  const insets = useSafeAreaInsets();
  const statusText = t(`alarm.status.${status}`);

  return (
    <View style={[styles.bar, { paddingTop: insets.top + spacing.sm }]}>
      <Touchable
        aria-label={statusText}
        accessibilityHint={t('alarm.openHint')}
        onPress={() => router.navigate('/alarm')}
        style={styles.link}
      >
        <Icon name={status === 'sounding' ? 'megaphone' : 'volume-mute'} size={22} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.status}>
          {statusText}
        </AppText>
        <Icon name="chevron-forward" size={16} />
      </Touchable>
      <Button
        variant="white"
        icon="stop"
        label={t('alarm.stopShort')}
        accessibilityLabel={t('alarm.stop')}
        onPress={alarm.stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.danger,
  },
  link: {
    flex: 1,
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  status: { flexShrink: 1, marginLeft: spacing.xs },
});
