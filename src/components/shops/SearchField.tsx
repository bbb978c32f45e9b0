import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, touchTarget } from '@/theme/tokens';

import { searchPillStyle } from './searchPillStyle';

const MAX_QUERY_LENGTH = 100;

type Props = { query: string; onChange(query: string): void; onSubmit(): void };

export function SearchField({ query, onChange, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[searchPillStyle, styles.pill]}>
      <Icon name="search" tone="accent" />
      <TextInput
        aria-label={t('shops.search.placeholder')}
        autoFocus
        autoCapitalize="none"
        spellCheck={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.6}
        placeholder={t('shops.search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        value={query}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {query !== '' && (
        <Touchable
          aria-label={t('shops.search.clear')}
          onPress={() => onChange('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" tone="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: colors.accent },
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
