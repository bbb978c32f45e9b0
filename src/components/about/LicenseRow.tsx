import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import type { PackageLicense } from '@/data/licenses';
import { spacing, touchTarget } from '@/theme/tokens';

type Props = { packageLicense: PackageLicense };

/** A package's name, which expands to its licence text. */
export function LicenseRow({ packageLicense }: Props): ReactElement {
  const { name, license, text } = packageLicense;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <View style={styles.summary}>
          <AppText>{name}</AppText>
          <AppText variant="caption" tone="secondary">
            {license}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
      </Touchable>
      {isExpanded && (
        <AppText selectable variant="caption" tone="secondary" style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1 },
  text: { paddingBottom: spacing.lg },
});
