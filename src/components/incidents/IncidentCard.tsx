import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { GUIDES } from '@/data/guides';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { getGuideProgress } from '@/logic/guide';
import type { Incident } from '@/logic/incident';
import { spacing } from '@/theme/tokens';

import { GuideProgressBar } from './GuideProgressBar';
import { IncidentIcon } from './IncidentIcon';

type Props = { incident: Incident };

/** A link to an incident. An open incident also shows its progress and its next step. */
export function IncidentCard({ incident }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatInstant } = useDateFormat();
  const { nextStep, ...counts } = getGuideProgress(GUIDES[incident.kind], incident.stepsDone);
  const title = [t(`incidents.kind.${incident.kind}`), incident.bike?.nickname]
    .filter(Boolean)
    .join(' · ');
  const createdAt = formatInstant(incident.createdAt, 'dateTime');

  return (
    <Card
      accessibilityLabel={[title, createdAt, t('incidents.progress.summary', counts)].join(', ')}
      onPress={() => router.navigate(`/incidents/${incident.id}`)}
    >
      <View style={styles.row}>
        <IncidentIcon kind={incident.kind} isMuted={incident.closed} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" tone="secondary">
            {createdAt}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} tone="secondary" />
      </View>
      {!incident.closed && (
        <>
          <GuideProgressBar incident={incident} />
          <AppText variant="label" tone="accent">
            {nextStep
              ? t('incidents.progress.next', { step: nextStep.title[language] })
              : t('incidents.progress.complete')}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
