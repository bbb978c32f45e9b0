import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StatusPill } from '@/components/common/StatusPill';
import { useCheckBikeName } from '@/hooks/useCheckBikeName';
import { useDateFormat } from '@/hooks/useDateFormat';
import { CHECK_ITEM_COUNT, type CheckSession, type CheckSummary } from '@/logic/check';
import { spacing } from '@/theme/tokens';

const PILLS = {
  repair: { icon: 'build', tone: 'caution' },
  repaired: { icon: 'checkmark-done', tone: 'ok' },
  partial: { icon: 'ellipsis-horizontal-circle', tone: 'ok' },
  ok: { icon: 'checkmark', tone: 'ok' },
} as const;

type Props = { check: CheckSession; summary: CheckSummary; caption?: string };

export function SavedCheckCard({ check, summary, caption }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const bikeName = useCheckBikeName(check);
  const subtitle = caption ?? bikeName;
  const labels = {
    repair: t('check.saved.faultCount', { count: summary.openFaults.length }),
    repaired: t('check.status.repaired'),
    partial: t('check.saved.okCount', { okCount: summary.okCount, itemCount: CHECK_ITEM_COUNT }),
    ok: t('check.saved.allOk'),
  };

  return (
    <Card onPress={() => router.navigate(`/checks/${check.id}`)} style={styles.card}>
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{formatInstant(check.date, 'date')}</AppText>
          {subtitle ? (
            <AppText variant="caption" tone="secondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <StatusPill label={labels[summary.verdict]} {...PILLS[summary.verdict]} />
      </View>
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
