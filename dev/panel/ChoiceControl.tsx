import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, spacing } from '@/theme/tokens';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  /** Omit for a row of actions. */
  selectedValue?: Value;
  onSelect(value: Value): void;
};

/** One labelled row of the control panel. */
export function ChoiceControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View style={styles.control}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <View style={styles.choices}>
        {values.map((value) => (
          <Touchable
            key={value}
            aria-label={`${label}: ${value}`}
            onPress={() => onSelect(value)}
            style={[styles.choice, value === selectedValue && styles.selected]}
          >
            <AppText variant="label">{value}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
