import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceContext } from '@/hooks/useToneColor';
import { radius, spacing } from '@/theme/tokens';
import { statusBackgrounds, type StatusTone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  title: string;
  message?: string;
  tone?: StatusTone;
  icon?: IconName;
  /** Buttons, shown under the text. */
  children?: ReactNode;
};

export function Banner({
  title,
  message,
  tone = 'caution',
  icon = 'alert-circle',
  children,
}: Props): ReactElement {
  return (
    <SurfaceContext value="dark">
      <View style={[styles.banner, { backgroundColor: statusBackgrounds.dark[tone] }]}>
        <View role="alert" accessible style={styles.row}>
          <Icon name={icon} size={22} tone={tone} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{title}</AppText>
            {message ? <AppText variant="caption">{message}</AppText> : null}
          </View>
        </View>
        {children}
      </View>
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
