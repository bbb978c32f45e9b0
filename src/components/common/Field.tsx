import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radius, spacing, touchTarget } from '@/theme/tokens';

import { AppText } from './AppText';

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
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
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
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.caution },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.regular,
    padding: spacing.md,
    color: colors.text,
    fontSize: 16,
    fontWeight: '600',
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
