import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { Field } from '@/components/common/Field';
import {
  type BikeFormError,
  type BikeFormValues,
  type BikeTextFieldName,
  MAX_LENGTHS,
} from '@/logic/bikeForm';

/** Far above every field's limit. It keeps an accidental paste from making the draft unreadable. */
const MAX_INPUT_LENGTH = 1000;

type Props = Omit<TextInputProps, 'style'> & {
  name: BikeTextFieldName;
  label: string;
  hint?: string;
  /** The field that the return key focuses. Without it, the key closes the keyboard. */
  nextName?: BikeTextFieldName;
};

export function BikeTextField({ name, nextName, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { setFocus } = useFormContext<BikeFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<BikeFormValues, BikeTextFieldName>({ name });
  const errorKey = error?.message as BikeFormError | undefined;

  return (
    <Field
      ref={ref}
      value={value}
      maxLength={MAX_INPUT_LENGTH}
      error={errorKey && t(`bikes.form.errors.${errorKey}`, { maxLength: MAX_LENGTHS[name] })}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...fieldProps}
    />
  );
}
