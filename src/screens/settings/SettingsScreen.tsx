import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { DataSection } from '@/components/settings/DataSection';
import { NumberSetting } from '@/components/settings/NumberSetting';
import { WarningSection } from '@/components/settings/WarningSection';
import { useStores } from '@/hooks/appContext';
import { REFERENCE_SPEED_RANGE_KMH, WEIGHT_RANGE_KG } from '@/logic/settings';
import { spacing } from '@/theme/tokens';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const selectedLanguage = useStore(settings, (state) => state.language);
  // Each language is named in itself, so that it can be found from the other.
  const languageOptions = [
    { value: 'system', label: t('settings.systemLanguage') },
    { value: 'ja', label: '日本語' },
    { value: 'en', label: 'English' },
  ] as const;

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Section title={t('settings.sections.riding')}>
        <Card style={styles.fields}>
          <NumberSetting
            name="refSpeedKmh"
            label={t('ride.referenceSpeed.label')}
            unit="km/h"
            hint={t('safety.notes.referenceSpeed')}
            range={REFERENCE_SPEED_RANGE_KMH}
          />
          <NumberSetting
            name="weightKg"
            label={t('settings.weight')}
            unit="kg"
            hint={t('settings.weightHint')}
            range={WEIGHT_RANGE_KG}
          />
        </Card>
      </Section>
      <WarningSection />
      <Section title={t('settings.sections.language')}>
        <SegmentedControl
          accessibilityLabel={t('settings.sections.language')}
          options={languageOptions}
          selectedValue={selectedLanguage}
          onSelect={(language) => settings.update({ language })}
        />
      </Section>
      <DataSection />
      <Section title={t('settings.sections.about')}>
        <ListGroup>
          <ListRow
            title={t('safety.title')}
            leading={<Icon name="shield-checkmark" size={22} tone="accent" />}
            onPress={() => router.navigate('/safety')}
          />
          <ListRow
            title={t('settings.aboutApp')}
            leading={<Icon name="information-circle" size={22} tone="accent" />}
            onPress={() => router.navigate('/about')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
