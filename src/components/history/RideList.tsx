import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import { AppText } from '@/components/common/AppText';
import { LIST_WINDOW } from '@/components/common/listWindow';
import { Note } from '@/components/common/Note';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useRideActions } from '@/hooks/useRideActions';
import { formatKm } from '@/i18n/format';
import type { Ride } from '@/logic/ride';
import { groupRidesByMonth } from '@/logic/rideTotals';
import { spacing } from '@/theme/tokens';

import { RideRow } from './RideRow';
import { SWIPE_BUTTON_WIDTH, SwipeDeleteButton } from './SwipeDeleteButton';

type Props = {
  rides: readonly Ride[];
  /** Scrolls with the list, above its first month. */
  children: ReactNode;
};

/** The library's default of 2 pt turns a slightly unsteady tap into a swipe. */
const SWIPE_THRESHOLD = 10;

/** A virtualised list of rides by month, with swipe to delete. */
export function RideList({ rides, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { deleteRide } = useRideActions();
  const months = useMemo(() => groupRidesByMonth(rides), [rides]);
  const listRef = useRef<SwipeListView<Ride>>(null);
  // Releasing a mouse after a swipe also counts as a press, which must not open the ride.
  const swipingRideId = useRef<string | null>(null);

  function endSwipe(): void {
    swipingRideId.current = null;
  }

  function openRide(ride: Ride): void {
    if (swipingRideId.current === ride.id) return;
    listRef.current?.closeAllOpenRows();
    router.navigate(`/rides/${ride.id}`);
  }

  function requestDeletion(ride: Ride): void {
    listRef.current?.closeAllOpenRows();
    void deleteRide(ride);
  }

  return (
    <SwipeListView<Ride>
      ref={listRef}
      useSectionList
      sections={months.map((month) => ({ ...month, key: month.firstDay, data: month.rides }))}
      keyExtractor={(ride: Ride) => ride.id}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Note text={t('history.deletion.hint')} />
        </View>
      }
      renderSectionHeader={({ section }) => (
        <View style={styles.monthHeader}>
          <AppText role="heading" variant="heading">
            {formatCalendarDate(section.firstDay, 'yearMonth')}
          </AppText>
          <AppText variant="label" tone="secondary">
            {t('history.distance', { km: formatKm(section.distanceM) })}
          </AppText>
        </View>
      )}
      renderItem={({ item: ride }) => (
        <RideRow
          ride={ride}
          onPress={() => openRide(ride)}
          onDelete={() => requestDeletion(ride)}
        />
      )}
      renderHiddenItem={({ item: ride }) => (
        <SwipeDeleteButton onPress={() => requestDeletion(ride)} />
      )}
      swipeGestureBegan={(rideId) => void (swipingRideId.current = rideId)}
      onRowDidOpen={endSwipe}
      onRowDidClose={endSwipe}
      shouldItemUpdate={(currentRide, nextRide) => currentRide !== nextRide}
      closeOnRowPress={false}
      disableRightSwipe
      rightOpenValue={-(SWIPE_BUTTON_WIDTH + spacing.sm)}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      // The library measures a row only once, which fails when its text wraps differently later.
      disableHiddenLayoutCalculation
      {...LIST_WINDOW}
      stickySectionHeadersEnabled={false}
      swipeRowStyle={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  monthHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  row: { marginBottom: spacing.sm },
});
