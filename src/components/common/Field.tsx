import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, spacing, touchTarget } from '@/theme/tokens';

import { FieldFrame } from './FieldFrame';

type Props = Omit<TextInputProps, 'style'> & {
  label: string;
  hint?: string;
  error?: string;
  /** Shown inside the box after the text: a unit or an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
};

export function Field({
  label,
  hint,
  error,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isActive={isFocused}>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.placeholder}
          selectionColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.regular,
    padding: spacing.md,
    color: colors.text,
    fontSize: 16,
    fontWeight: '600',
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
