import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext } from '@/hooks/useToneColor';
import { radius, spacing } from '@/theme/tokens';
import { statusBackgrounds, type StatusTone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { label: string; icon: IconName; tone: StatusTone; isLarge?: boolean };

export function StatusPill({ label, icon, tone, isLarge = false }: Props): ReactElement {
  const backgroundColor = statusBackgrounds[use(SurfaceContext)][tone];
  return (
    // The outer row keeps the pill at its content's width in both a column and a row.
    <View style={styles.container}>
      <View style={[styles.pill, isLarge && styles.large, { backgroundColor }]}>
        <Icon name={icon} size={isLarge ? 18 : 14} tone={tone} />
        <AppText variant={isLarge ? 'bodyStrong' : 'label'} tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', flexShrink: 1 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  large: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm - 2 },
  label: { flexShrink: 1 },
});
