import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwake } from '@/hooks/useKeepAwake';

import { BackupFrame } from './BackupFrame';

type Props = { title: string; fraction: number; onCancel?: () => void };

export function ProgressStep({ title, fraction, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const percent = Math.floor(fraction * 100);
  useKeepAwake('backup');
  useAnnouncement(title);

  return (
    <BackupFrame
      footer={onCancel && <Button label={t('common.cancel')} variant="soft" onPress={onCancel} />}
    >
      <EmptyState pose="mechanic" title={title} message={t('backup.progress.hint')}>
        <ProgressBar value={percent} max={100} accessibilityLabel={title} />
        <AppText aria-hidden variant="figure" isCentered>
          {percent}%
        </AppText>
      </EmptyState>
    </BackupFrame>
  );
}
