import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { text: string; icon?: IconName };

/** Small print beside a feature, such as one of the safety notes. */
export function Note({ text, icon = 'information-circle-outline' }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} tone="secondary" />
      <AppText variant="caption" tone="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
