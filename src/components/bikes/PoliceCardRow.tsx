import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { translateBilingually } from '@/i18n/bilingual';
import type { bikes } from '@/i18n/en/bikes';
import { colors, spacing } from '@/theme/tokens';

import { CopyButton } from './CopyButton';

type Props = {
  field: keyof typeof bikes.fields;
  value: string;
  /** Enlarges `value` and adds a copy button. */
  isNumber?: boolean;
  /** Shown under `value`. */
  children?: ReactNode;
};

/** One value with its label in both languages. An empty `value` reads "Not recorded". */
export function PoliceCardRow({ field, value, isNumber = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const labelKey = `bikes.fields.${field}` as const;
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="label" tone="secondary" style={styles.label}>
          {translateBilingually(t, labelKey)}
        </AppText>
        {isNumber && value ? (
          <View style={styles.copyButton}>
            <CopyButton label={t(labelKey)} text={value} />
          </View>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant={isNumber ? 'figure' : 'title'}
          maxFontSizeMultiplier={1.4}
          style={isNumber && styles.number}
        >
          {value}
        </AppText>
      ) : (
        <AppText variant="bodyStrong" tone="secondary">
          {translateBilingually(t, 'bikes.notRecorded')}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.pastelTrack,
  },
  heading: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  // The 48 pt target extends beyond the label's line, so that the value keeps the full width.
  copyButton: { marginVertical: -spacing.md },
  number: { color: colors.black, letterSpacing: 1 },
});
