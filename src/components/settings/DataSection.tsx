import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { ListGroup } from '@/components/common/ListGroup';
import { ListRow } from '@/components/common/ListRow';
import { Note } from '@/components/common/Note';
import { Section } from '@/components/common/Section';
import { useStores } from '@/hooks/appContext';

import { StorageCard } from './StorageCard';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const { rideHistory, dialogs } = useStores();
  const rideCount = useStore(rideHistory, (state) => state.rides.length);

  async function deleteAllRides(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('settings.deleteRides.title', { count: rideCount }),
      message: t('settings.deleteRides.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('settings.deleteRides.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await rideHistory.removeAll();
  }

  return (
    <Section title={t('settings.sections.data')}>
      <ListGroup>
        <ListRow
          title={t('backup.title')}
          subtitle={t('backup.summary')}
          leading={<Icon name="archive" size={22} tone="accent" />}
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          title={t('backup.privacy.title')}
          subtitle={t('backup.privacy.summary')}
          leading={<Icon name="lock-closed" size={22} tone="accent" />}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </ListGroup>
      <StorageCard />
      <Note text={t('safety.notes.storage')} />
      <Button
        label={t('settings.deleteRides.action')}
        icon="trash"
        variant="dangerText"
        isDisabled={rideCount === 0}
        onPress={deleteAllRides}
      />
    </Section>
  );
}
