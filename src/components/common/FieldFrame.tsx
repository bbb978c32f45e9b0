import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

type Props = {
  label: string;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  error?: string;
  /** Highlights the box while its control is focused or open. */
  isActive: boolean;
  children: ReactNode;
};

/** The label, the box and the message around a form control. */
export function FieldFrame({ label, hint, error, isActive, children }: Props): ReactElement {
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <View style={[styles.box, isActive && styles.active, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      {error || hint ? (
        <AppText variant="caption" tone={error ? 'caution' : 'secondary'}>
          {error || hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.caution },
});
