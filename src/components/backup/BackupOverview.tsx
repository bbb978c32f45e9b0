import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MascotSpeech } from '@/components/common/MascotSpeech';
import { useStores } from '@/hooks/appContext';
import { getReferencedPhotoNames } from '@/logic/backup';

import { BackupFrame } from './BackupFrame';
import { ItemGrid } from './ItemGrid';

export function BackupOverview(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const isPicking = useStore(stores.backupRestore, (state) => state.status === 'picking');
  const bikes = useStore(stores.bikes, (state) => state.records);
  const incidents = useStore(stores.incidents, (state) => state.records);
  const counts = {
    rides: useStore(stores.rideHistory, (state) => state.rides.length),
    bikes: bikes.length,
    checks: useStore(stores.checks, (state) => state.records.length),
    quizResults: useStore(stores.quiz, (state) => state.records.length),
    incidents: incidents.length,
    photos: getReferencedPhotoNames({ bikes, incidents }).length,
  };

  const footer = (
    <>
      <Button
        label={t('backup.export.action')}
        icon="share-outline"
        isDisabled={isPicking}
        onPress={stores.backupExport.start}
      />
      <Button
        label={t('backup.restore.action')}
        icon="download-outline"
        variant="outline"
        isLoading={isPicking}
        onPress={stores.backupRestore.pickFile}
      />
    </>
  );

  return (
    <BackupFrame footer={footer}>
      <MascotSpeech pose="waving" mascotSize={88}>
        <AppText variant="bodyStrong">{t('backup.intro')}</AppText>
      </MascotSpeech>
      <Banner
        icon="map"
        title={t('backup.routesWarning.title')}
        message={t('backup.routesWarning.message')}
      />
      <Card variant="pastel">
        <AppText role="heading" variant="bodyStrong">
          {t('backup.contents')}
        </AppText>
        <ItemGrid counts={counts} />
      </Card>
    </BackupFrame>
  );
}
