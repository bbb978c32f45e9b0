import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Touchable } from '@/components/common/Touchable';
import { HeadlampReminder } from '@/components/light/HeadlampReminder';
import { navigateBack } from '@/hooks/navigation';
import { useFlashing } from '@/hooks/useFlashing';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useMaxBrightness } from '@/hooks/useMaxBrightness';
import { SurfaceContext } from '@/hooks/useToneColor';
import { colors, spacing } from '@/theme/tokens';

const MODES = ['steady', 'flashing'] as const;

type Mode = (typeof MODES)[number];

export function LightScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<Mode>('steady');
  const isLit = useFlashing(isFocused && mode === 'flashing');
  useMaxBrightness();
  useKeepAwake('light');

  return (
    <SurfaceContext value={isLit ? 'light' : 'dark'}>
      <View testID="light" style={[styles.screen, !isLit && styles.unlit]}>
        {isFocused && <StatusBar hidden />}
        <Touchable aria-label={t('light.close')} onPress={navigateBack} style={styles.closeTarget}>
          <Icon name="flashlight-outline" size={40} tone="secondary" />
          <AppText variant="heading" tone="secondary" isCentered maxFontSizeMultiplier={1.4}>
            {t('light.close')}
          </AppText>
        </Touchable>
        <View style={[styles.reminder, { top: insets.top + spacing.lg }]}>
          <HeadlampReminder />
        </View>
        <View style={[styles.controls, { paddingBottom: insets.bottom + spacing.md }]}>
          <Note text={t('safety.notes.armband')} />
          <SegmentedControl<Mode>
            accessibilityLabel={t('light.mode')}
            options={MODES.map((value) => ({ value, label: t(`light.modes.${value}`) }))}
            selectedValue={mode}
            onSelect={setMode}
          />
        </View>
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  unlit: { backgroundColor: colors.black },
  closeTarget: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  reminder: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
