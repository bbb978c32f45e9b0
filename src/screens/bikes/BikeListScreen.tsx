import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';

export function BikeListScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<ScreenHeader isTab title={t('common.tabs.bikes')} />}>{null}</Screen>;
}
