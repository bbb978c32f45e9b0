import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { IncidentCard } from '@/components/incidents/IncidentCard';
import { UnsavedBanner } from '@/components/incidents/UnsavedBanner';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';

export function IncidentListScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useStore(useStores().incidents, (state) => state.records);
  const groups = [
    { title: t('incidents.list.open'), incidents: records.filter(({ closed }) => !closed) },
    { title: t('incidents.list.closed'), incidents: records.filter(({ closed }) => closed) },
  ].filter(({ incidents }) => incidents.length > 0);

  return (
    <Screen header={<ScreenHeader title={t('incidents.list.title')} />}>
      <UnsavedBanner />
      {groups.map(({ title, incidents }) => (
        <Section key={title} title={title}>
          {incidents.map((incident) => (
            <IncidentCard key={incident.id} incident={incident} />
          ))}
        </Section>
      ))}
      {records.length === 0 && (
        <EmptyState
          title={t('incidents.list.emptyTitle')}
          message={t('incidents.list.emptyMessage')}
        >
          <Button
            variant="outline"
            label={t('incidents.list.emptyAction')}
            onPress={() => navigateToTab('/learn')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
