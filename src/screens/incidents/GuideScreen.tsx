import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { CallButtons } from '@/components/incidents/CallButtons';
import { CurrentPosition } from '@/components/incidents/CurrentPosition';
import { GuideProgressBar } from '@/components/incidents/GuideProgressBar';
import { IncidentActions } from '@/components/incidents/IncidentActions';
import { IncidentBike } from '@/components/incidents/IncidentBike';
import { PoliceCalls } from '@/components/incidents/PoliceCalls';
import { RecordLinks } from '@/components/incidents/RecordLinks';
import { StepList } from '@/components/incidents/StepList';
import { UnsavedBanner } from '@/components/incidents/UnsavedBanner';
import { useServices, useStores } from '@/hooks/appContext';
import { useRouteIncident } from '@/hooks/useRouteIncident';
import { isIncidentOngoing } from '@/logic/incident';
import { NotFoundScreen } from '@/screens/app/NotFoundScreen';
import { spacing } from '@/theme/tokens';

export function GuideScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { incidents } = useStores();
  const incident = useRouteIncident();
  if (!incident) return <NotFoundScreen />;

  const isAccident = incident.kind === 'accident';
  const header = (
    <View style={styles.header}>
      <ScreenHeader title={t(`incidents.guideTitle.${incident.kind}`)} />
      {isAccident && !incident.closed && <CallButtons services={['ambulance', 'police']} />}
      <GuideProgressBar incident={incident} />
    </View>
  );

  return (
    <Screen header={header}>
      {/* Later on the rider is elsewhere, and a new fix would replace the accident's position. */}
      {isAccident && isIncidentOngoing(incident, clock.now()) && (
        <CurrentPosition accident={incident} />
      )}
      {incident.closed && (
        <Banner
          tone="ok"
          icon="checkmark-circle"
          title={t('incidents.record.closedTitle')}
          message={t('incidents.record.closedMessage')}
        >
          <Button
            variant="whiteOutline"
            label={t('incidents.record.reopen')}
            onPress={() => incidents.update(incident, { closed: false })}
          />
        </Banner>
      )}
      <UnsavedBanner />
      {!isAccident && <IncidentBike incident={incident} isCompact />}
      <StepList incident={incident} />
      <RecordLinks incident={incident} />
      {isAccident && <IncidentBike incident={incident} isCompact />}
      <PoliceCalls kind={incident.kind} />
      <IncidentActions incident={incident} />
      <Note text={t('incidents.record.disclaimer')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
