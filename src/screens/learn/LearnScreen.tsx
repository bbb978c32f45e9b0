import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { GuideTile } from '@/components/learn/GuideTile';
import { QuizCard } from '@/components/quiz/QuizCard';
import { useStores } from '@/hooks/appContext';
import { colors, spacing } from '@/theme/tokens';

/** Older open incidents appear only in the incident list. */
const MAX_LISTED_INCIDENT_COUNT = 2;

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const incidents = useStore(useStores().incidents, (state) => state.records);
  const openIncidents = incidents.filter((incident) => !incident.closed);

  return (
    <Screen header={<ScreenHeader isTab title={t('common.tabs.learn')} />}>
      <QuizCard />
      <Section title={t('learn.guides.title')}>
        <View style={styles.tiles}>
          <GuideTile kind="accident" />
          <GuideTile kind="theft" />
        </View>
        {openIncidents.slice(0, MAX_LISTED_INCIDENT_COUNT).map((incident) => (
          <IncidentCard key={incident.id} incident={incident} />
        ))}
        <ListGroup>
          <ListRow
            title={t('incidents.list.title')}
            subtitle={
              incidents.length > 0
                ? t('learn.recordCount', { count: incidents.length })
                : t('learn.noRecords')
            }
            leading={<RoundIcon name="folder-open" backgroundColor={colors.border} />}
            onPress={() => router.navigate('/incidents')}
          />
        </ListGroup>
      </Section>
      <Section title={t('learn.reference')}>
        <ListGroup>
          <ListRow
            title={t('learn.rules.title')}
            subtitle={t('learn.rules.summary')}
            leading={<RoundIcon name="book" />}
            onPress={() => router.navigate('/rules')}
          />
          <ListRow
            title={t('learn.insurance.title')}
            subtitle={t('learn.insurance.summary')}
            leading={<RoundIcon name="shield-checkmark" />}
            onPress={() => router.navigate('/insurance')}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
