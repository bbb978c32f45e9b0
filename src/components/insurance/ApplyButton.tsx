import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useServices } from '@/hooks/appContext';
import { navigateToTab } from '@/hooks/navigation';
import { useLinks } from '@/hooks/useLinks';

/** Leads to the insurer's application page or, when none is configured, to the TS mark shops. */
export function ApplyButton(): ReactElement {
  const { t } = useTranslation();
  const { insuranceApplicationUrl } = useServices().config;
  const { openWebPage } = useLinks();

  if (insuranceApplicationUrl) {
    return (
      <Button
        icon="open-outline"
        label={t('insurance.apply')}
        onPress={() => openWebPage(insuranceApplicationUrl)}
      />
    );
  }
  return (
    <Button
      icon="storefront"
      label={t('insurance.findShop')}
      onPress={() => navigateToTab('/shops')}
    />
  );
}
