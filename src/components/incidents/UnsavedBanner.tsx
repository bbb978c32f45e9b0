import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useStores } from '@/hooks/appContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type Props = { isCompact?: boolean };

/** Reports a failed incident write without covering the screen as a dialog would. */
export function UnsavedBanner({ isCompact = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { incidents } = useStores();
  const hasWriteFailed = useStore(incidents, (state) => state.hasWriteFailed);
  const title = t('incidents.record.unsavedTitle');
  useAnnouncement(hasWriteFailed ? title : null);

  if (!hasWriteFailed) return null;
  return (
    <Banner title={title} message={isCompact ? undefined : t('incidents.record.unsavedMessage')}>
      <Button
        variant="whiteOutline"
        label={t('common.retry')}
        onPress={() => void incidents.flush()}
      />
    </Banner>
  );
}
