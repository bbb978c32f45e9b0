import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, TextInput, View, type ViewStyle } from 'react-native';

import { colors, touchTarget } from '@/theme/tokens';

import { Icon } from './Icon';
import { searchPillStyle } from './searchPillStyle';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

type Props = {
  query: string;
  accessibilityLabel: string;
  /** The accessibility label of the button that empties the field. */
  clearLabel: string;
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange(query: string): void;
  onSubmit?(): void;
};

export function SearchField({
  query,
  accessibilityLabel,
  clearLabel,
  placeholder,
  autoFocus,
  style,
  onChange,
  onSubmit,
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[searchPillStyle, isFocused && styles.focused, style]}>
      <Icon name="search" tone={isFocused ? 'accent' : 'secondary'} />
      <TextInput
        aria-label={accessibilityLabel}
        autoFocus={autoFocus}
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable aria-label={clearLabel} onPress={() => onChange('')} style={styles.clearButton}>
          <Icon name="close-circle" tone="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.regular,
    color: colors.text,
    fontSize: 16,
    fontWeight: '600',
    // The pill draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: touchTarget.regular,
    height: touchTarget.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
