import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '@/components/common/StatusPill';
import { useToday } from '@/hooks/useToday';
import { translateBilingually } from '@/i18n/bilingual';
import type { Insurance } from '@/logic/bike';
import { getInsuranceStatus } from '@/logic/insurance';

const APPEARANCES = {
  none: { tone: 'secondary', icon: 'shield-outline' },
  noExpiryDate: { tone: 'secondary', icon: 'shield-half' },
  valid: { tone: 'ok', icon: 'shield-checkmark' },
  expiresSoon: { tone: 'caution', icon: 'time' },
  expired: { tone: 'danger', icon: 'alert-circle' },
} as const;

type Props = { insurance: Insurance; isBilingual?: boolean };

export function InsurancePill({ insurance, isBilingual = false }: Props): ReactElement {
  const { t } = useTranslation();
  const status = getInsuranceStatus(insurance, useToday());
  const key = `bikes.insuranceStatus.${status}` as const;
  const label = isBilingual ? translateBilingually(t, key) : t(key);
  return <StatusPill label={label} {...APPEARANCES[status]} />;
}
