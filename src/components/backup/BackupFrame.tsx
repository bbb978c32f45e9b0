import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

type Props = { children: ReactNode; footer?: ReactNode };

/** The frame that every step of a backup or a restore shares. */
export function BackupFrame({ children, footer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('backup.title')} />} footer={footer}>
      {children}
    </Screen>
  );
}
