import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { StatusPill } from '@/components/common/StatusPill';
import { Touchable } from '@/components/common/Touchable';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatDuration, formatKm } from '@/i18n/format';
import type { Ride } from '@/logic/ride';
import { colors, radius, spacing } from '@/theme/tokens';

type Props = { ride: Ride; onPress(): void; onDelete(): void };

export function RideRow({ ride, onPress, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();

  const day = formatInstant(ride.startedAt, 'weekdayMonthDay', ride.utcOffsetMinutes);
  const time = formatInstant(ride.startedAt, 'time', ride.utcOffsetMinutes);
  const distance = t('history.distance', { km: formatKm(ride.distanceM) });
  const duration = formatDuration(ride.durationSec);
  const warningCount = ride.overspeedEvents.length;
  const warnings =
    warningCount > 0 ? t('history.warningCount', { count: warningCount }) : t('history.noWarnings');
  const flags = ride.status === 'interrupted' ? [t('history.interrupted')] : [];

  return (
    // The opaque backing hides the swipe button while the pressed row is translucent.
    <View style={styles.backing}>
      <Touchable
        aria-label={[`${day} ${time}`, distance, duration, warnings, ...flags].join(', ')}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={() => onDelete()}
        onLongPress={() => onDelete()}
        onPress={() => onPress()}
        style={styles.row}
      >
        <View style={styles.details}>
          <AppText variant="label" tone="secondary">
            {`${day} ${time}`}
          </AppText>
          <View style={styles.figures}>
            <AppText variant="title" style={styles.figure}>
              {distance}
            </AppText>
            <AppText variant="bodyStrong" tone="secondary" style={styles.figure}>
              {duration}
            </AppText>
          </View>
        </View>
        <View style={styles.statuses}>
          <StatusPill
            icon={warningCount > 0 ? 'warning' : 'checkmark'}
            tone={warningCount > 0 ? 'danger' : 'ok'}
            label={warnings}
          />
          {flags.map((flag) => (
            <StatusPill key={flag} icon="alert-circle" tone="caution" label={flag} />
          ))}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  backing: { backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  details: { flexShrink: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  figure: { fontVariant: ['tabular-nums'] },
  statuses: { alignItems: 'flex-end', gap: spacing.xs },
});
