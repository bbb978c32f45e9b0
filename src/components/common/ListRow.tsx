import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: string;
  titleTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  titleTone,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
