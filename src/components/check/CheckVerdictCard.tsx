import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { MascotSpeech } from '@/components/common/MascotSpeech';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCheckBikeName } from '@/hooks/useCheckBikeName';
import { useDateFormat } from '@/hooks/useDateFormat';
import { CHECK_ITEM_COUNT, type CheckSession, type CheckSummary } from '@/logic/check';

const POSES = {
  repair: 'mechanic',
  repaired: 'waving',
  partial: 'thinking',
  ok: 'cheering',
} as const;

type Props = { check: CheckSession; summary: CheckSummary };

export function CheckVerdictCard({ check, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const bikeName = useCheckBikeName(check);
  const messages = {
    repair: t('check.saved.verdict.repair', { count: summary.openFaults.length }),
    repaired: t('check.saved.verdict.repaired'),
    partial: t('check.saved.verdict.partial', { count: CHECK_ITEM_COUNT - summary.okCount }),
    ok: t('check.saved.verdict.ok'),
  };
  useAnnouncement(messages[summary.verdict]);

  return (
    <MascotSpeech pose={POSES[summary.verdict]}>
      <AppText variant="bodyStrong">{messages[summary.verdict]}</AppText>
      <AppText variant="caption" tone="secondary">
        {bikeName ? `${bikeName}\n` : ''}
        {formatInstant(check.date, 'dateTime')}
      </AppText>
    </MascotSpeech>
  );
}
