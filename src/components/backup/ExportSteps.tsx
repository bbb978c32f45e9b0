import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useStores } from '@/hooks/appContext';
import { formatByteCount } from '@/i18n/formatByteCount';
import { MAX_BACKUP_BYTES } from '@/logic/backup';
import type { ExportState } from '@/stores/backup/exportStore';

import { ItemGrid } from './ItemGrid';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

type Props = { state: Exclude<ExportState, { status: 'idle' }> };

export function ExportSteps({ state }: Props): ReactElement {
  const { t } = useTranslation();
  const { start, shareAgain, reset } = useStores().backupExport;

  if (state.status === 'writing') {
    return (
      <ProgressStep
        title={t('backup.progress.writing')}
        fraction={state.fraction}
        onCancel={reset}
      />
    );
  }

  if (state.status === 'failed') {
    const limit = formatByteCount(MAX_BACKUP_BYTES);
    return (
      <ResultStep
        outcome="error"
        title={t(`backup.export.failures.${state.failure}.title`)}
        message={t(`backup.export.failures.${state.failure}.message`, { limit })}
        footer={
          <>
            <Button label={t('common.retry')} onPress={start} />
            <Button label={t('common.close')} variant="text" onPress={reset} />
          </>
        }
      />
    );
  }

  const { fileName, byteCount, counts } = state.file;
  return (
    <ResultStep
      outcome="success"
      title={t('backup.export.ready')}
      message={t('backup.export.readyMessage')}
      footer={
        <>
          <Button label={t('backup.done')} onPress={reset} />
          <Button
            label={t('backup.export.shareAgain')}
            icon="share-outline"
            variant="outline"
            isLoading={state.status === 'sharing'}
            onPress={shareAgain}
          />
        </>
      }
    >
      <Card variant="pastel">
        <AppText variant="label">{fileName}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatByteCount(byteCount)}
        </AppText>
        <ItemGrid counts={counts} />
      </Card>
    </ResultStep>
  );
}
