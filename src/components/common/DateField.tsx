import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/appContext';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLanguage } from '@/hooks/useLanguage';
import { toWallClock } from '@/logic/time';
import type { DatePickerMode } from '@/services/datePicker';
import { spacing, touchTarget } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  mode?: DatePickerMode;
  /** A wall-clock string: YYYY-MM-DD, or YYYY-MM-DDTHH:mm in `dateTime` mode. */
  value: string | null;
  onChange(value: string | null): void;
  /** The last selectable day, as YYYY-MM-DD. */
  maximumDate?: string;
  hint?: string;
  error?: string;
};

const VALUE_LENGTHS = { date: 'YYYY-MM-DD'.length, dateTime: 'YYYY-MM-DDTHH:mm'.length };

export function DateField(props: Props): ReactElement {
  const { label, mode = 'date', value, onChange, maximumDate, hint, error } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock, datePicker } = useServices();
  const { formatCalendarDate } = useDateFormat();
  // What the picker shows while `value` is null. The picker is open while this is not null.
  const [defaultValue, setDefaultValue] = useState<string | null>(null);
  const isOpen = defaultValue !== null;

  // The Z suffix keeps the phone's time zone out of the parsing.
  const valueText = value
    ? formatCalendarDate(mode === 'date' ? value : `${value}Z`, mode)
    : t('bikes.dateField.notSet');

  function openPicker(): void {
    Keyboard.dismiss();
    const now = toWallClock(clock.now(), clock.getUtcOffsetMinutes(clock.now()));
    setDefaultValue(now.toISOString().slice(0, VALUE_LENGTHS[mode]));
  }

  function closePicker(): void {
    setDefaultValue(null);
  }

  function confirmValue(): void {
    if (!value) onChange(defaultValue);
    closePicker();
  }

  function clearValue(): void {
    onChange(null);
    closePicker();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} isActive={isOpen}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          aria-expanded={isOpen}
          onPress={isOpen ? closePicker : openPicker}
          style={styles.value}
        >
          <Icon name="calendar-outline" tone="accent" />
          <AppText
            variant={value ? 'bodyStrong' : 'body'}
            tone={value ? 'default' : 'secondary'}
            style={styles.valueText}
          >
            {valueText}
          </AppText>
        </Touchable>
        {value ? (
          <Touchable
            aria-label={t('bikes.dateField.clear', { label })}
            onPress={clearValue}
            style={styles.clearButton}
          >
            <Icon name="close-circle" tone="secondary" />
          </Touchable>
        ) : null}
      </View>
      {isOpen && (
        <>
          <datePicker.Picker
            mode={mode}
            label={label}
            language={language}
            value={value ?? defaultValue}
            maximumDate={maximumDate}
            onChange={onChange}
            onClose={closePicker}
          />
          {datePicker.isInline && (
            <Button label={t('bikes.dateField.done')} variant="text" onPress={confirmValue} />
          )}
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  value: {
    flex: 1,
    minHeight: touchTarget.regular,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  valueText: { flex: 1 },
  clearButton: { width: touchTarget.regular, alignItems: 'center', justifyContent: 'center' },
});
