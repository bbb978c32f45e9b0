import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { spacing } from '@/theme/tokens';

import { CopyButton } from './CopyButton';

type Props = { label: string; value: string | null; isCopyable?: boolean };

/** A labelled value in a `ListGroup`. An empty `value` reads "Not recorded". */
export function DetailRow({ label, value, isCopyable = false }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="label" tone="secondary">
          {label}
        </AppText>
        <AppText
          variant={value ? 'heading' : 'body'}
          tone={value ? 'default' : 'secondary'}
          maxFontSizeMultiplier={1.6}
        >
          {value || t('bikes.notRecorded')}
        </AppText>
      </View>
      {isCopyable && value ? <CopyButton label={label} text={value} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1, gap: 2 },
});
