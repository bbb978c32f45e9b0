import { sum } from 'es-toolkit/math';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { useStores } from '@/hooks/appContext';
import { formatByteCount } from '@/i18n/formatByteCount';
import { STORAGE_KINDS } from '@/logic/storageUsage';
import { storageColors } from '@/theme/storageColors';
import { colors, radius, spacing } from '@/theme/tokens';

export function StorageCard(): ReactElement {
  const { t } = useTranslation();
  const { storageUsage, rideHistory } = useStores();
  const { usage, hasFailed } = useStore(storageUsage);
  const rideCount = useStore(rideHistory, (state) => state.rides.length);
  const isFocused = useIsFocused();

  // Deleting the rides is the only change that can happen while Settings stays focused.
  useEffect(() => {
    if (isFocused) void storageUsage.refresh();
  }, [storageUsage, isFocused, rideCount]);

  if (hasFailed) {
    return (
      <Banner title={t('backup.storage.failed')}>
        <Button label={t('common.retry')} variant="whiteOutline" onPress={storageUsage.refresh} />
      </Banner>
    );
  }

  const totalByteCount = usage ? sum(Object.values(usage)) : 0;
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <AppText variant="bodyStrong" style={styles.label}>
          {t('backup.storage.title')}
        </AppText>
        <AppText variant="bodyStrong">
          {usage ? formatByteCount(totalByteCount) : t('backup.storage.measuring')}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {usage &&
          STORAGE_KINDS.filter((kind) => usage[kind] > 0).map((kind) => (
            <View
              key={kind}
              style={[
                styles.segment,
                { flexGrow: usage[kind], backgroundColor: storageColors[kind] },
              ]}
            />
          ))}
      </View>
      {STORAGE_KINDS.map((kind) => (
        <View key={kind} accessible style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: storageColors[kind] }]} />
          <AppText style={styles.label}>{t(`backup.storage.kinds.${kind}`)}</AppText>
          {usage && <AppText tone="secondary">{formatByteCount(usage[kind])}</AppText>}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 12,
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  segment: { minWidth: 4 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
