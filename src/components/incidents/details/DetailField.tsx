import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/common/Field';
import { normalizePhoneNumber } from '@/logic/phoneNumber';

const DEFAULT_MAX_LENGTH = 200;

type Props = ComponentProps<typeof Field> & { value: string };

/**
 * A text field about other people and places, so it offers no autofill of the rider's own data.
 * `autoCorrect` stays on: turning it off asks Android to hide suggestions, which kanji input needs.
 */
export function DetailField({
  maxLength = DEFAULT_MAX_LENGTH,
  error,
  ...fieldProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const isFull = fieldProps.value.length >= maxLength;
  return (
    <Field
      autoComplete="off"
      maxLength={maxLength}
      error={isFull ? t('incidents.details.lengthLimit', { maxLength }) : error}
      {...fieldProps}
    />
  );
}

/** Warns about an invalid number once editing ends. The text is kept as typed either way. */
export function PhoneField(props: Props): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = props.value.trim() !== '' && normalizePhoneNumber(props.value) === null;
  return (
    <DetailField
      keyboardType="phone-pad"
      error={isInvalid && !isFocused ? t('incidents.details.invalidPhone') : undefined}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      {...props}
    />
  );
}
