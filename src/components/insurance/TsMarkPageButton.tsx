import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { TS_MARK_URL } from '@/data/insuranceVideos';
import { useLinks } from '@/hooks/useLinks';

export function TsMarkPageButton(): ReactElement {
  const { t } = useTranslation();
  const { openWebPage } = useLinks();
  return (
    <Button
      variant="outline"
      icon="open-outline"
      label={t('insurance.tsMarkPage')}
      onPress={() => openWebPage(TS_MARK_URL)}
    />
  );
}
