import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../components/TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error'
> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  // The message of a schema's own refinement is written for developers.
  const errorText =
    fieldState.error?.type === 'custom' ? t('form.invalid') : fieldState.error?.message;
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={errorText}
    />
  );
}
