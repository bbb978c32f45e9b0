import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RegistryState } from '@/hooks/useShopRegistry';
import { colors, spacing } from '@/theme/tokens';

type Props = { fetchedAt: string | null; registry: RegistryState };

type Status = 'offline' | 'refreshing' | 'refreshFailed' | 'updated';

function getStatus(isOnline: boolean, { isRefreshing, failure }: RegistryState): Status {
  if (!isOnline) return 'offline';
  if (isRefreshing) return 'refreshing';
  return failure ? 'refreshFailed' : 'updated';
}

/** The accuracy caution and, once there are shops, their date. */
export function RegistryFooter({ fetchedAt, registry }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useDateFormat();
  const isOnline = useIsOnline();
  const status = getStatus(isOnline, registry);
  const statusText =
    fetchedAt && t(`shops.footer.${status}`, { date: formatInstant(fetchedAt, 'date') });
  useAnnouncement(status === 'refreshFailed' ? statusText : null);

  return (
    <View style={styles.footer}>
      <View accessible style={styles.text}>
        <AppText
          variant="caption"
          tone="secondary"
          isCentered={!fetchedAt}
          maxFontSizeMultiplier={1.3}
        >
          {t('shops.footer.accuracy')}
        </AppText>
        {statusText && (
          <AppText
            variant="label"
            tone={status === 'offline' || status === 'refreshFailed' ? 'caution' : 'default'}
            maxFontSizeMultiplier={1.3}
          >
            {statusText}
          </AppText>
        )}
      </View>
      {fetchedAt && registry.isConfigured && (
        <IconButton
          icon="refresh"
          accessibilityLabel={t('shops.refresh')}
          isDisabled={!isOnline || registry.isRefreshing}
          onPress={registry.refresh}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
});
