import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props<Value> = {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            aria-label={label}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              isCentered
              maxFontSizeMultiplier={1.5}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    minHeight: touchTarget.regular,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.tabPill },
  label: { color: colors.textSecondary, fontWeight: '700' },
  selectedLabel: { color: colors.pastelText },
});
