import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useStores } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { formatByteCount } from '@/i18n/formatByteCount';
import { MAX_BACKUP_BYTES } from '@/logic/backup';
import type { RestoreFailure } from '@/stores/backup/restoreStore';

import { ResultStep } from './ResultStep';

type Props = { failure: RestoreFailure };

export function RestoreFailureStep({ failure }: Props): ReactElement {
  const { t } = useTranslation();
  const { pickFile, reset } = useStores().backupRestore;
  const isCommitted = failure === 'reload';
  const limit = formatByteCount(MAX_BACKUP_BYTES);
  const nextStepButton =
    failure === 'rideInProgress' ? (
      <Button label={t('common.notFound.action')} onPress={() => navigateToTab('/')} />
    ) : (
      <Button label={t('backup.restore.pickAgain')} onPress={pickFile} />
    );

  return (
    <ResultStep
      outcome="error"
      title={t(`backup.restore.failures.${failure}.title`)}
      message={t(`backup.restore.failures.${failure}.message`, { limit })}
      footer={
        <>
          {!isCommitted && nextStepButton}
          <Button label={t('common.close')} variant="text" onPress={reset} />
        </>
      }
    >
      {!isCommitted && (
        <Banner tone="ok" icon="shield-checkmark" title={t('backup.restore.unchanged')} />
      )}
    </ResultStep>
  );
}
