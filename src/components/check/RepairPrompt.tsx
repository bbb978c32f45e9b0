import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { navigateToTab } from '@/hooks/navigation';
import { useCheckItemTitles } from '@/hooks/useCheckItemTitles';
import { type CheckResult, isUnsafeToRide } from '@/logic/check';

type Props = {
  faults: readonly CheckResult[];
  /** Further buttons, shown under the one that leads to Shops. */
  children?: ReactNode;
};

export function RepairPrompt({ faults, children }: Props): ReactElement {
  const { t } = useTranslation();
  const parts = useCheckItemTitles().joinTitles(faults);
  const isUnsafe = isUnsafeToRide(faults);

  return (
    <Banner
      tone={isUnsafe ? 'danger' : 'caution'}
      icon={isUnsafe ? 'warning' : 'build'}
      title={t(isUnsafe ? 'check.repair.unsafeTitle' : 'check.repair.title')}
      message={t(isUnsafe ? 'check.repair.unsafeMessage' : 'check.repair.message', { parts })}
    >
      <Button
        variant="white"
        icon="map"
        label={t('check.repair.findShop')}
        onPress={() => navigateToTab('/shops')}
      />
      {children}
    </Banner>
  );
}
