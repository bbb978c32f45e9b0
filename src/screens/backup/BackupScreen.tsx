import { noop } from 'es-toolkit/function';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BackupOverview } from '@/components/backup/BackupOverview';
import { ExportSteps } from '@/components/backup/ExportSteps';
import { PreviewStep } from '@/components/backup/PreviewStep';
import { ProgressStep } from '@/components/backup/ProgressStep';
import { RestoredStep } from '@/components/backup/RestoredStep';
import { RestoreFailureStep } from '@/components/backup/RestoreFailureStep';
import { useStores } from '@/hooks/appContext';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { backupExport, backupRestore } = useStores();
  const exportState = useStore(backupExport);
  const restoreState = useStore(backupRestore);

  useEffect(() => backupExport.reset, [backupExport]);
  useEffect(() => backupRestore.reset, [backupRestore]);
  // Staying on this screen keeps the rider from starting a ride during the restore.
  usePreventRemove(restoreState.status === 'restoring', noop);

  if (exportState.status !== 'idle') return <ExportSteps state={exportState} />;

  switch (restoreState.status) {
    case 'idle':
    case 'picking':
      return <BackupOverview />;
    case 'verifying':
    case 'restoring':
      return (
        <ProgressStep
          title={t(`backup.progress.${restoreState.status}`)}
          fraction={restoreState.fraction}
          onCancel={restoreState.status === 'verifying' ? backupRestore.reset : undefined}
        />
      );
    case 'preview': {
      const { backup, phone } = restoreState;
      return <PreviewStep createdAt={backup.createdAt} backup={backup.inventory} phone={phone} />;
    }
    case 'restored':
      return <RestoredStep plan={restoreState.plan} />;
    case 'failed':
      return <RestoreFailureStep failure={restoreState.failure} />;
  }
}
