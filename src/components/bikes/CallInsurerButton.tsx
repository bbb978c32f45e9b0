import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useLinks } from '@/hooks/useLinks';

type Props = { claimsPhone: string; variant?: 'primary' | 'outline' };

export function CallInsurerButton({ claimsPhone, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { dial } = useLinks();
  return (
    <Button
      label={t('bikes.callInsurer')}
      icon="call"
      variant={variant}
      onPress={() => dial(claimsPhone)}
    />
  );
}
