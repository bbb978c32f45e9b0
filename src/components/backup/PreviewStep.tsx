import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormat } from '@/hooks/useDateFormat';
import { countItems, type Inventory } from '@/logic/backup';
import { getDefaultChoices, isPlanEmpty, planRestore } from '@/logic/restorePlan';

import { BackupFrame } from './BackupFrame';
import { PreviewList } from './PreviewList';
import { RestoreOptions } from './RestoreOptions';

type Props = { createdAt: string; backup: Inventory; phone: Inventory };

export function PreviewStep({ createdAt, backup, phone }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const { backupRestore, dialogs } = useStores();
  const [choices, setChoices] = useState(() => getDefaultChoices(phone));
  const plan = planRestore(phone, backup, choices);
  const fullPlan = planRestore(phone, backup, {
    shouldReplaceSettings: true,
    shouldEvictRides: true,
  });
  const isUpToDate = isPlanEmpty(plan) && plan.skippedRideCount === 0;
  const creationTime = formatInstant(createdAt, 'dateTime');
  useAnnouncement(`${t('backup.restore.createdAt')} ${creationTime}`);

  async function confirmEviction(): Promise<boolean> {
    const [newestEvictedRide] = plan.evictedRides;
    if (!newestEvictedRide) return true;
    const { startedAt, utcOffsetMinutes } = newestEvictedRide;
    return dialogs.confirm({
      title: t('backup.restore.cap.confirmTitle', { count: plan.evictedRides.length }),
      message: t('backup.restore.cap.confirmMessage', {
        date: formatInstant(startedAt, 'date', utcOffsetMinutes),
      }),
      confirmLabel: t('backup.restore.cap.confirm'),
      isDestructive: true,
    });
  }

  async function restoreBackup(): Promise<void> {
    if (await confirmEviction()) await backupRestore.restore(choices);
  }

  const footer = isPlanEmpty(plan) ? (
    <Button label={t('common.close')} variant="soft" onPress={backupRestore.reset} />
  ) : (
    <>
      <Button label={t('backup.restore.confirm')} onPress={restoreBackup} />
      <Button label={t('common.cancel')} variant="text" onPress={backupRestore.reset} />
    </>
  );

  return (
    <BackupFrame footer={footer}>
      <Card variant="pastel">
        <AppText variant="label" tone="secondary">
          {t('backup.restore.createdAt')}
        </AppText>
        <AppText variant="title">{creationTime}</AppText>
        <AppText variant="caption">{t('backup.restore.mergeNote')}</AppText>
      </Card>
      {isUpToDate && (
        <Banner
          tone="ok"
          icon="checkmark-circle"
          title={t('backup.restore.upToDate.title')}
          message={t('backup.restore.upToDate.message')}
        />
      )}
      <RestoreOptions plan={plan} fullPlan={fullPlan} choices={choices} onChange={setChoices} />
      <Section title={t('backup.restore.contents')}>
        <PreviewList fileCounts={countItems(backup)} newCounts={countItems(plan.additions)} />
      </Section>
    </BackupFrame>
  );
}
