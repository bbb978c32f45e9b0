import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useStores } from '@/hooks/appContext';
import { useToday } from '@/hooks/useToday';
import { formatKm } from '@/i18n/format';
import { computeWeekTotals } from '@/logic/rideTotals';
import { spacing } from '@/theme/tokens';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const rides = useStore(useStores().rideHistory, (state) => state.rides);
  const today = useToday();
  const { distanceM, rideCount } = useMemo(() => computeWeekTotals(rides, today), [rides, today]);

  return (
    <View style={styles.row}>
      <View accessible style={styles.week}>
        <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.4}>
          {t('ride.thisWeek')}
        </AppText>
        <View style={styles.totals}>
          <View style={styles.total}>
            <Icon name="bicycle" size={22} tone="accent" />
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {t('ride.weekDistance', { distance: formatKm(distanceM) })}
            </AppText>
          </View>
          <View style={styles.total}>
            <Icon name="calendar" tone="ok" />
            <AppText variant="heading" maxFontSizeMultiplier={1.4}>
              {t('ride.weekRides', { count: rideCount })}
            </AppText>
          </View>
        </View>
      </View>
      <IconButton
        icon="settings-sharp"
        variant="accent"
        accessibilityLabel={t('settings.title')}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  week: { flex: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  total: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
});
