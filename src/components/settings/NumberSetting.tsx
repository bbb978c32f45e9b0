import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Field } from '@/components/common/Field';
import { useStores } from '@/hooks/appContext';
import { parseNumberInRange } from '@/logic/numberInput';
import type { NumberRange } from '@/logic/settings';
import { spacing } from '@/theme/tokens';

type Props = {
  name: 'refSpeedKmh' | 'weightKg';
  label: string;
  unit: string;
  hint: string;
  range: NumberRange;
};

/** Saves as the rider types, so that leaving the screen loses nothing. */
export function NumberSetting({ name, label, unit, hint, range }: Props): ReactElement {
  const { t } = useTranslation();
  const { settings } = useStores();
  const [valueBeforeEdit, setValueBeforeEdit] = useState(settings.getState()[name]);
  // Null outside an edit, so that the field follows a restored backup.
  const [draftText, setDraftText] = useState<string | null>(null);
  const value = useStore(settings, (state) => state[name]);
  const isInvalid = draftText !== null && parseNumberInRange(draftText, range) === null;

  function changeText(text: string): void {
    const fallbackValue = draftText === null ? value : valueBeforeEdit;
    setValueBeforeEdit(fallbackValue);
    setDraftText(text);
    // Typing "50" passes through "5", which must not stay saved once the text is out of range.
    void settings.update({ [name]: parseNumberInRange(text, range) ?? fallbackValue });
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={isInvalid ? t('settings.outOfRange', range) : undefined}
      value={draftText ?? String(value)}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={changeText}
      onBlur={() => !isInvalid && setDraftText(null)}
      accessory={
        <AppText tone="secondary" style={styles.unit}>
          {unit}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: spacing.md },
});
