import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LicenseRow } from '@/components/about/LicenseRow';
import { AppText } from '@/components/common/AppText';
import { ListGroup } from '@/components/common/ListGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { getPackageLicenses } from '@/data/licenses';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('about.licenses.title')} />}>
      <AppText tone="secondary">{t('about.licenses.introduction')}</AppText>
      <ListGroup>
        {getPackageLicenses().map((packageLicense) => (
          <LicenseRow key={packageLicense.name} packageLicense={packageLicense} />
        ))}
      </ListGroup>
    </Screen>
  );
}
