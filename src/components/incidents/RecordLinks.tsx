import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { RoundIcon } from '@/components/common/RoundIcon';
import { Section } from '@/components/common/Section';
import type { Incident } from '@/logic/incident';

import { SharePdfButton } from './SharePdfButton';

type Props = { incident: Incident };

export function RecordLinks({ incident }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('incidents.record.title')}>
      <ListGroup>
        <ListRow
          title={t('incidents.record.details')}
          subtitle={t(`incidents.record.detailsSummary.${incident.kind}`)}
          leading={<RoundIcon name="create" />}
          onPress={() => router.navigate(`/incidents/${incident.id}/details`)}
        />
        <ListRow
          title={t('bikes.policeCard.title')}
          subtitle={t('incidents.record.policeCardSummary')}
          leading={<RoundIcon name="id-card" />}
          onPress={() => router.navigate(`/incidents/${incident.id}/police-card`)}
        />
      </ListGroup>
      <SharePdfButton incident={incident} />
    </Section>
  );
}
