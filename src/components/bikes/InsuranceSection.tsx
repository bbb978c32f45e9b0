import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListGroup } from '@/components/common/ListGroup';
import { Section } from '@/components/common/Section';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useToday';
import type { Insurance } from '@/logic/bike';
import { getInsuranceStatus } from '@/logic/insurance';

import { CallInsurerButton } from './CallInsurerButton';
import { DetailRow } from './DetailRow';

type Props = { insurance: Insurance; onEdit(): void };

export function InsuranceSection({ insurance, onEdit }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const status = getInsuranceStatus(insurance, useToday());
  const { insurer, policyNo, claimsPhone, validUntil } = insurance;

  return (
    <Section title={t('bikes.sections.insurance')}>
      {status === 'none' ? (
        <Card>
          <AppText tone="secondary">{t('bikes.detail.noInsurance')}</AppText>
          <Button label={t('bikes.detail.addInsurance')} variant="soft" onPress={onEdit} />
        </Card>
      ) : (
        <ListGroup>
          <DetailRow label={t('bikes.fields.insurer')} value={insurer} />
          <DetailRow label={t('bikes.fields.policyNo')} value={policyNo} isCopyable />
          <DetailRow label={t('bikes.fields.claimsPhone')} value={claimsPhone} isCopyable />
          <DetailRow
            label={t('bikes.fields.validUntil')}
            value={validUntil && formatCalendarDate(validUntil)}
          />
        </ListGroup>
      )}
      {claimsPhone ? <CallInsurerButton claimsPhone={claimsPhone} variant="outline" /> : null}
    </Section>
  );
}
