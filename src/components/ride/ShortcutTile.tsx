import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';
import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

type Props = { icon: IconName; label: string; onPress(): void; iconTone?: Tone };

export function ShortcutTile({ icon, label, onPress, iconTone = 'accent' }: Props): ReactElement {
  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} tone={iconTone} />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
});
