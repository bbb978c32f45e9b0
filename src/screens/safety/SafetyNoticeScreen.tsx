import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CheckMark } from '@/components/common/CheckMark';
import { ListRow } from '@/components/common/ListRow';
import { Mascot } from '@/components/common/Mascot';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Touchable } from '@/components/common/Touchable';
import { useStores } from '@/hooks/appContext';
import { spacing, touchTarget } from '@/theme/tokens';

/** On a shorter screen, the full-size mascot would push the last warning out of view. */
const MIN_FULL_HERO_HEIGHT = 720;

const WARNINGS = [
  { key: 'noOperation', icon: 'phone-portrait' },
  { key: 'headlamp', icon: 'flashlight' },
  { key: 'armband', icon: 'fitness' },
] as const;

export function SafetyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const [isFirstLaunch] = useState(() => !settings.getState().noticeAccepted);
  const [isUnderstood, setIsUnderstood] = useState(false);
  const isCompact = useSafeAreaFrame().height < MIN_FULL_HERO_HEIGHT;

  async function acceptNotice(): Promise<void> {
    if (await settings.update({ noticeAccepted: true })) router.replace('/');
  }

  const footer = (
    <>
      <Touchable
        role="checkbox"
        aria-checked={isUnderstood}
        aria-label={t('safety.understand')}
        onPress={() => setIsUnderstood(!isUnderstood)}
        style={styles.consent}
      >
        <CheckMark isChecked={isUnderstood} />
        <AppText variant="bodyStrong" style={styles.consentLabel}>
          {t('safety.understand')}
        </AppText>
      </Touchable>
      <Button label={t('safety.continue')} isDisabled={!isUnderstood} onPress={acceptNotice} />
    </>
  );

  return (
    <Screen
      header={!isFirstLaunch && <ScreenHeader title={t('safety.title')} />}
      footer={isFirstLaunch && footer}
    >
      <View style={[styles.hero, isCompact && styles.compactHero]}>
        <Mascot size={isCompact ? 48 : 132} />
        <AppText role="heading" variant={isCompact ? 'title' : 'display'} isCentered>
          {t('safety.headline')}
        </AppText>
      </View>
      {WARNINGS.map(({ key, icon }) => (
        <Card key={key} style={styles.warning}>
          <ListRow
            leading={<RoundIcon name={icon} />}
            title={t(`safety.warnings.${key}.title`)}
            subtitle={t(`safety.warnings.${key}.body`)}
          />
        </Card>
      ))}
      <Button
        label={t('safety.moreNotes')}
        variant="text"
        onPress={() => router.navigate('/safety/notes')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.sm },
  compactHero: { flexDirection: 'row', justifyContent: 'center' },
  warning: { paddingVertical: spacing.xs },
  consent: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  consentLabel: { flex: 1 },
});
