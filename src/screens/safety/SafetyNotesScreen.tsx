import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { spacing } from '@/theme/tokens';

const GROUPS = [
  {
    key: 'riding',
    notes: [
      { key: 'referenceSpeed', icon: 'speedometer' },
      { key: 'temperature', icon: 'thermometer' },
    ],
  },
  {
    key: 'records',
    notes: [
      { key: 'overheating', icon: 'flame' },
      { key: 'interruptions', icon: 'call' },
      { key: 'location', icon: 'navigate' },
      { key: 'phoneModel', icon: 'phone-portrait' },
      { key: 'storage', icon: 'server' },
    ],
  },
  {
    key: 'online',
    notes: [
      { key: 'shops', icon: 'storefront' },
      { key: 'videos', icon: 'play-circle' },
    ],
  },
] as const;

export function SafetyNotesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('safety.moreNotes')} />}>
      {GROUPS.map((group) => (
        <Section key={group.key} title={t(`safety.groups.${group.key}`)}>
          <ListGroup>
            {group.notes.map(({ key, icon }) => (
              <View key={key} style={styles.note}>
                <Icon name={icon} size={22} tone="accent" />
                <AppText style={styles.text}>{t(`safety.notes.${key}`)}</AppText>
              </View>
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
